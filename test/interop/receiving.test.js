import {CORE_NAMES} from '../../dev/engine/startHost';
import {H264_720P30, HEVC_480P15} from './support/clips';
import {createEndpoints} from './support/endpoints';
import {DIRECT_CASES, MEDIAMTX_CASES, startListenerFirst} from './support/mediaCases';
import {ffmpeg} from './support/peers/ffmpeg';
import {startMediaMtx} from './support/peers/mediamtx';
import {expectExcerptOfClip, expectPeerToRecord} from './support/recordings';
import {setUpApp} from './support/setUpApp';

describe.each(CORE_NAMES)('%s core', core => {
  const app = setUpApp(core);

  test.each(DIRECT_CASES)(
    'receives $clip.name from $peer.name as $callMode, $cipher',
    async ({peer, clip, callMode, encryption}) => {
      const {appEndpoint, peerEndpoint} = await createEndpoints({callMode, ...encryption});

      const {stream} = await startListenerFirst(callMode, {
        startApp: () => app.startReceiving(appEndpoint),
        startPeer: () => peer.startSender(peerEndpoint, {clip}),
      });

      await expectExcerptOfClip(await stream.finishRecording(), clip);
    },
  );

  test.each(MEDIAMTX_CASES)(
    'receives $clip.name from MediaMTX, $cipher',
    async ({clip, encryption}) => {
      const server = await startMediaMtx(encryption);
      await ffmpeg.startSender(server.publishEndpoint, {clip});
      await server.waitForPublisher(clip.video.codec);

      const inbound = app.startReceiving(server.readEndpoint);

      await expectExcerptOfClip(await inbound.finishRecording(), clip);
    },
  );

  test('one process sends and receives at once', async () => {
    const outboundEndpoints = await createEndpoints();
    const returnEndpoints = await createEndpoints();
    const recorder = await ffmpeg.startRecorder(outboundEndpoints.peerEndpoint);
    await ffmpeg.startSender(returnEndpoints.peerEndpoint, {clip: HEVC_480P15});

    await app.startSending(outboundEndpoints.appEndpoint, H264_720P30);
    const inbound = app.startReceiving(returnEndpoints.appEndpoint);

    await expectExcerptOfClip(await inbound.finishRecording(), HEVC_480P15);
    await expectPeerToRecord(recorder, H264_720P30);
  });
});
