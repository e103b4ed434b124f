import {CORE_NAMES} from '../../dev/engine/startHost';
import {H264_480P15} from './support/clips';
import {ffmpeg} from './support/peers/ffmpeg';
import {startMonitor} from './support/peers/srtLiveTransmit';
import {setUpApp} from './support/setUpApp';
import {startEmulatedLink} from './support/startEmulatedLink';
import {waitUntil} from '../waitUntil';

const OUTAGE = {lossPct: 100};
const RECOVERY_STATES = ['connecting', 'live', 'reconnecting', 'live'];

/** libsrt ends a connection after this long without a packet. */
const PEER_IDLE_TIMEOUT_US = 5_000_000;

describe.each(CORE_NAMES)('%s core', core => {
  const app = setUpApp(core);

  async function startLiveStream() {
    const link = await startEmulatedLink();
    const {videoFrames} = await startMonitor(link.peerEndpoint);
    const outbound = await app.startSending(link.appEndpoint, H264_480P15);
    await waitUntil(() => videoFrames.length > 0);
    return {link, outbound, videoFrames};
  }

  test('acceptance check 5: a sender returns to Live after a 5 s outage', async () => {
    const {link, outbound, videoFrames} = await startLiveStream();

    await link.impairFor(5000, OUTAGE);

    const frameCount = videoFrames.length;
    await waitUntil(() => videoFrames.length > frameCount + H264_480P15.video.fps);
    expect(outbound.states.slice(-2)).toEqual(['reconnecting', 'live']);
  });

  test('field scenario: after a 20 s outage, video starts with a current keyframe', async () => {
    const {link, outbound, videoFrames} = await startLiveStream();
    const outageStartUs = videoFrames.at(-1).timestampUs;

    await link.impairFor(20000, OUTAGE);

    const isFromNewConnection = frame => frame.timestampUs - outageStartUs > PEER_IDLE_TIMEOUT_US;
    await waitUntil(() => videoFrames.some(isFromNewConnection));
    const firstFrame = videoFrames.find(isFromNewConnection);
    expect(outbound.states).toEqual(RECOVERY_STATES);
    expect(app.getGopIndexes([firstFrame], H264_480P15)).toEqual([0]);
    expect(firstFrame.timestampUs - outageStartUs).toBeGreaterThan(20_000_000);
  });

  test('a receiver resumes a stalled connection to ffmpeg, which accepts only one call', async () => {
    const link = await startEmulatedLink();
    await ffmpeg.startSender(link.peerEndpoint, {clip: H264_480P15});
    const inbound = app.startReceiving(link.appEndpoint);
    await inbound.waitForState('live');
    link.setConditions(OUTAGE);
    await inbound.waitForState('reconnecting');

    link.setConditions({});

    await inbound.waitForState('live');
    const frameCount = inbound.videoUnits.length;
    await waitUntil(() => inbound.videoUnits.length > frameCount);
    expect(inbound.states).toEqual(RECOVERY_STATES);
  });
});
