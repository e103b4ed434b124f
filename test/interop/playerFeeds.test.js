import {CORE_NAMES} from '../../dev/engine/startHost';
import {H264_480P15} from './support/clips';
import {createEndpoints} from './support/endpoints';
import {ffmpeg} from './support/peers/ffmpeg';
import {setUpApp} from './support/setUpApp';

describe.each(CORE_NAMES)('%s core', core => {
  const app = setUpApp(core);

  test.each([
    {
      title: 'plays a feed without audio',
      codecArguments: '-c:v copy -an',
      expectedRun: {state: 'live', hasVideo: true},
    },
    {
      title: 'plays a feed without video',
      codecArguments: '-vn -c:a copy',
      expectedRun: {state: 'live', hasVideo: false},
    },
    {
      title: 'plays the picture of a feed with MP2 audio, and names that codec',
      codecArguments: '-c:v copy -c:a mp2',
      expectedRun: {state: 'live', hasVideo: true, unsupportedAudioCodec: 'MPEG audio'},
    },
    {
      title: 'fails on MPEG-2 video, and names that codec',
      codecArguments: '-c:v mpeg2video -c:a copy',
      expectedRun: {state: 'error', lastError: 'UNSUPPORTED_CODEC', errorDetail: 'MPEG-2 video'},
    },
  ])('$title', async ({codecArguments, expectedRun}) => {
    const {appEndpoint, peerEndpoint} = await createEndpoints();
    await ffmpeg.startSender(peerEndpoint, {clip: H264_480P15, codecArguments});

    const inbound = app.startReceiving(appEndpoint);

    await inbound.waitForState(expectedRun.state);
    expect(inbound.getRun()).toMatchObject(expectedRun);
  });
});
