import {CORE_NAMES} from '../../dev/engine/startHost';
import {H264_480P15, KEYFRAME_INTERVAL_SEC} from './support/clips';
import {createEndpoints} from './support/endpoints';
import {startRelay} from './support/peers/srtLiveTransmit';
import {setUpApp} from './support/setUpApp';
import {waitUntil} from '../waitUntil';

describe.each(CORE_NAMES)('%s core', core => {
  const app = setUpApp(core);

  test('field scenario: a viewer who joins after 30 s has a picture within one keyframe interval', async () => {
    const input = await createEndpoints();
    const output = await createEndpoints();
    // Unlike MediaMTX, the relay keeps no tables or parameter sets for a new viewer.
    await startRelay(input.peerEndpoint, output.peerEndpoint);
    const outbound = await app.startSending(input.appEndpoint, H264_480P15);
    await outbound.waitForState('live');
    await waitUntil(() => Date.now() - outbound.getRun().startedAt > 30000);

    const viewer = app.startReceiving(output.appEndpoint);

    await waitUntil(() => viewer.videoUnits.length > 0 && viewer.audioUnits.length > 0);
    const pictureDelayUs = viewer.videoUnits[0].ptsUs - viewer.audioUnits[0].ptsUs;
    expect(pictureDelayUs).toBeLessThanOrEqual(KEYFRAME_INTERVAL_SEC * 1e6);
    expect(app.getGopIndexes(viewer.videoUnits, H264_480P15)[0]).toBe(0);
  });
});
