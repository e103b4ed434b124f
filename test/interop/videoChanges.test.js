import {CORE_NAMES} from '../../dev/engine/startHost';
import {H264_480P15, H264_480P30, H264_720P30, HEVC_480P15} from './support/clips';
import {createEndpoints} from './support/endpoints';
import {ffmpeg} from './support/peers/ffmpeg';
import {startMediaMtx} from './support/peers/mediamtx';
import {startMonitor} from './support/peers/srtLiveTransmit';
import {decodeTrack, expectPeerToRecord, getHashes} from './support/recordings';
import {setUpApp} from './support/setUpApp';
import {waitUntil} from '../waitUntil';

const MAX_GAP_US = 2_000_000;

function getTimestampStepsUs(frames) {
  return frames.slice(1).map((frame, index) => frame.timestampUs - frames[index].timestampUs);
}

describe.each(CORE_NAMES)('%s core', core => {
  const app = setUpApp(core);

  async function startMonitoredStream(clip) {
    // A reconnection discards the receiver's latency buffer, which adds to the gap.
    const {appEndpoint, peerEndpoint} = await createEndpoints({latencyMs: 400});
    const monitor = await startMonitor(peerEndpoint);
    const outbound = await app.startSending(appEndpoint, clip);
    const waitForFrameOf = expectedClip =>
      waitUntil(() => app.getGopIndexes(monitor.videoFrames.slice(-1), expectedClip)[0] >= 0);
    await waitForFrameOf(clip);

    return {
      monitor,

      /** Resolves once the receiver has a frame of `nextClip`. */
      async changeVideo(nextClip) {
        await outbound.changeVideo(nextClip);
        await waitForFrameOf(nextClip);
      },
    };
  }

  test.each([
    {field: 'resolution', clip: H264_480P30, nextClip: H264_720P30},
    {field: 'fps', clip: H264_480P30, nextClip: H264_480P15},
    {field: 'codec', clip: H264_480P15, nextClip: HEVC_480P15},
  ])('a change of $field resumes on a keyframe after 2 s or less', async ({clip, nextClip}) => {
    const {monitor, changeVideo} = await startMonitoredStream(clip);

    await changeVideo(nextClip);

    const gopIndexes = app.getGopIndexes(monitor.videoFrames, nextClip);
    expect(gopIndexes.find(index => index >= 0)).toBe(0);
    expect(Math.max(...getTimestampStepsUs(monitor.videoFrames))).toBeLessThanOrEqual(MAX_GAP_US);
  });

  test('field scenario: five encoder restarts keep one connection and rising timestamps', async () => {
    const {monitor, changeVideo} = await startMonitoredStream(H264_480P15);

    for (const clip of [H264_480P30, H264_720P30, H264_480P15, H264_720P30, H264_480P30]) {
      await changeVideo(clip);
    }

    expect(monitor.getAcceptedCount()).toBe(1);
    expect(Math.min(...getTimestampStepsUs(monitor.videoFrames))).toBeGreaterThan(0);
  });

  test('field scenario: H.264, then HEVC, to MediaMTX decodes for a reader', async () => {
    const server = await startMediaMtx();
    const outbound = await app.startSending(server.publishEndpoint, H264_480P15);
    await server.waitForPublisher('h264');
    await expectPeerToRecord(await ffmpeg.startRecorder(server.readEndpoint), H264_480P15);

    await outbound.changeVideo(HEVC_480P15);

    await server.waitForPublisher('hevc');
    const reader = await ffmpeg.startRecorder(server.readEndpoint);
    expect(await reader.waitForExit()).toMatchObject({exitCode: 0, stderr: ''});
    const {fps} = HEVC_480P15.video;
    expect(getHashes(await decodeTrack(reader.filePath, 'video', fps))).toEqual(
      getHashes(await decodeTrack(HEVC_480P15.filePath, 'video', fps)),
    );
    // The audio encoder does not restart, so the first clip's audio continues.
    const [, ...audioHashes] = getHashes(await decodeTrack(reader.filePath, 'audio', 100));
    expect(getHashes(await decodeTrack(H264_480P15.filePath, 'audio'))).toEqual(
      expect.arrayContaining(audioHashes),
    );
  });
});
