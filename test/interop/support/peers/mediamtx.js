import fs from 'node:fs';
import {buildLoopbackEndpoint, findFreeUdpPort, LOOPBACK_ADDRESS} from '../endpoints';
import {createTemporaryPath, startProcess} from '../processes';
import {waitUntil} from '../../../waitUntil';

/** By default each of these listens on every interface. */
const DISABLED_PROTOCOLS = {rtsp: false, rtmp: false, hls: false, webrtc: false};

/** Starts MediaMTX with only SRT. A `passphrase` is required of publishers and readers alike. */
export async function startMediaMtx(encryption = {}) {
  const {passphrase} = encryption;
  const port = await findFreeUdpPort();
  const config = {
    ...DISABLED_PROTOCOLS,
    srtAddress: `${LOOPBACK_ADDRESS}:${port}`,
    paths: {all_others: {srtPublishPassphrase: passphrase, srtReadPassphrase: passphrase}},
  };
  const configPath = createTemporaryPath('mediamtx.yml');
  fs.writeFileSync(configPath, JSON.stringify(config));
  const server = startProcess('mediamtx', [configPath]);
  await server.waitForPort(port);

  return {
    publishEndpoint: buildLoopbackEndpoint({port, streamId: 'publish:feed', ...encryption}),
    readEndpoint: buildLoopbackEndpoint({port, streamId: 'read:feed', ...encryption}),

    /** MediaMTX refuses readers until it has identified the publisher's tracks. */
    waitForPublisher(codec) {
      const trackList = `2 tracks (${{h264: 'H264', hevc: 'H265'}[codec]}, MPEG-4 Audio)`;
      return waitUntil(() => server.output.stdout.includes(trackList));
    },
  };
}
