import {CORE_NAMES} from '../../dev/engine/startHost';
import {H264_480P15} from './support/clips';
import {createEndpoints} from './support/endpoints';
import {startMediaMtx} from './support/peers/mediamtx';
import {startMonitor} from './support/peers/srtLiveTransmit';
import {setUpApp} from './support/setUpApp';
import {waitUntil} from '../waitUntil';

describe.each(CORE_NAMES)('%s core', core => {
  const app = setUpApp(core);

  /** Calls the app and leaves after the first frame. Resolves to that frame's GOP index. */
  async function receiveFirstFrame(peerEndpoint) {
    const monitor = await startMonitor(peerEndpoint);
    await waitUntil(() => monitor.videoFrames.length > 0);
    await monitor.interrupt();
    return app.getGopIndexes(monitor.videoFrames, H264_480P15)[0];
  }

  test('acceptance check 3: Go Live reaches Live within 3 s, with a bitrate above 0', async () => {
    const {appEndpoint, peerEndpoint} = await createEndpoints();
    await startMonitor(peerEndpoint);

    const outbound = await app.startSending(appEndpoint, H264_480P15);
    const connectingAt = Date.now();

    await waitUntil(() => outbound.getTelemetry().latest?.sendKbps > 0);
    expect(outbound.states).toEqual(['connecting', 'live']);
    expect(outbound.getRun().startedAt - connectingAt).toBeLessThan(3000);
  });

  test('field scenario: MediaMTX routes by the stream ID #!::r=live/a,m=request', async () => {
    const server = await startMediaMtx();
    const publishEndpoint = {...server.publishEndpoint, streamId: '#!::r=live/a,m=publish'};
    await app.startSending(publishEndpoint, H264_480P15);
    await server.waitForPublisher('h264');

    const inbound = app.startReceiving({
      ...server.readEndpoint,
      streamId: '#!::r=live/a,m=request',
    });

    await inbound.waitForState('live');
    expect(inbound.videoUnits[0]).toMatchObject({codec: 'h264', width: 854, height: 480});
  });

  test('field scenario: telemetry has the 2000 ms that the listener imposes, not 120', async () => {
    const {appEndpoint, peerEndpoint} = await createEndpoints({latencyMs: 120});
    await startMonitor({...peerEndpoint, latencyMs: 2000});

    const outbound = await app.startSending(appEndpoint, H264_480P15);

    await waitUntil(() => outbound.getTelemetry().latest);
    expect(outbound.getTelemetry().latest.latencyMs).toBe(2000);
  });

  test('field scenario: a caller that leaves and returns three times starts on a keyframe', async () => {
    const {appEndpoint, peerEndpoint} = await createEndpoints({callMode: 'listener'});
    const outbound = await app.startSending(appEndpoint, H264_480P15);
    const firstGopIndexes = [];

    for (let callIndex = 0; callIndex < 4; callIndex += 1) {
      firstGopIndexes.push(await receiveFirstFrame(peerEndpoint));
      await waitUntil(() => outbound.getRun().isWaitingForCaller);
    }

    expect(firstGopIndexes).toEqual([0, 0, 0, 0]);
  });

  test('field scenario: a listener that is stopped while Live binds its port again', async () => {
    const {appEndpoint, peerEndpoint} = await createEndpoints({callMode: 'listener'});
    const outbound = await app.startSending(appEndpoint, H264_480P15);
    await startMonitor(peerEndpoint);
    await outbound.waitForState('live');

    outbound.stop();
    outbound.start();

    await outbound.waitForState('live');
    expect(outbound.states).toEqual(['connecting', 'live', 'idle', 'connecting', 'live']);
  });
});
