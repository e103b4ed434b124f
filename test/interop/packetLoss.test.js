import {CORE_NAMES} from '../../dev/engine/startHost';
import {H264_480P30} from './support/clips';
import {startMonitor} from './support/peers/srtLiveTransmit';
import {setUpApp} from './support/setUpApp';
import {startEmulatedLink} from './support/startEmulatedLink';
import {waitUntil} from '../waitUntil';

const GOP_INDEXES = [...Array(H264_480P30.video.fps).keys()];

describe.each(CORE_NAMES)('%s core', core => {
  const app = setUpApp(core);

  function endsWithWholeGop(frames) {
    const gopIndexes = app.getGopIndexes(frames.slice(-2 * GOP_INDEXES.length), H264_480P30);
    return GOP_INDEXES.every(index => gopIndexes[gopIndexes.indexOf(0) + index] === index);
  }

  test('field scenario: 15% loss for 20 s rates the link poor, and the picture recovers', async () => {
    // The round trip leaves time for one retransmission, so some frames are lost.
    const link = await startEmulatedLink({latencyMs: 300});
    const {videoFrames} = await startMonitor(link.peerEndpoint);
    const outbound = await app.startSending(link.appEndpoint, H264_480P30);
    await outbound.waitForState('live');

    await link.impairFor(20000, {lossPct: 15, delayMs: 100});

    expect(outbound.getTelemetry().history.map(record => record.linkHealth)).toContain('poor');
    await waitUntil(() => outbound.getTelemetry().latest.linkHealth === 'good');
    await waitUntil(() => endsWithWholeGop(videoFrames));
    expect(outbound.states).toEqual(['connecting', 'live']);
  });
});
