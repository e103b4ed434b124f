import {CORE_NAMES} from '../../dev/engine/startHost';
import {createEndpoints} from './support/endpoints';
import {DIRECT_CASES, MEDIAMTX_CASES, startListenerFirst} from './support/mediaCases';
import {ffmpeg} from './support/peers/ffmpeg';
import {startMediaMtx} from './support/peers/mediamtx';
import {expectPeerToRecord} from './support/recordings';
import {setUpApp} from './support/setUpApp';

describe.each(CORE_NAMES)('%s core', core => {
  const app = setUpApp(core);

  test.each(DIRECT_CASES)(
    'sends $clip.name to $peer.name as $callMode, $cipher',
    async ({peer, clip, callMode, encryption}) => {
      const {appEndpoint, peerEndpoint} = await createEndpoints({callMode, ...encryption});

      const {peerProcess} = await startListenerFirst(callMode, {
        startApp: () => app.startSending(appEndpoint, clip),
        startPeer: () => peer.startRecorder(peerEndpoint, {clip}),
      });

      await expectPeerToRecord(peerProcess, clip);
    },
  );

  test.each(MEDIAMTX_CASES)('sends $clip.name to MediaMTX, $cipher', async ({clip, encryption}) => {
    const server = await startMediaMtx(encryption);

    await app.startSending(server.publishEndpoint, clip);

    await server.waitForPublisher(clip.video.codec);
    await expectPeerToRecord(await ffmpeg.startRecorder(server.readEndpoint), clip);
  });
});
