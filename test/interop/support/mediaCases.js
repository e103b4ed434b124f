import {
  H264_1080P60,
  H264_480P15,
  H264_720P30,
  HEVC_1080P60,
  HEVC_480P15,
  HEVC_720P30,
} from './clips';
import {PASSPHRASE} from './endpoints';
import {ffmpeg} from './peers/ffmpeg';
import {gstreamer} from './peers/gstreamer';

const PLAIN = {cipher: 'plain', encryption: {}};

const encryptWith = pbKeyLen => ({
  cipher: `AES-${pbKeyLen * 8}`,
  encryption: {passphrase: PASSPHRASE, pbKeyLen},
});

// A covering set: each peer meets both codecs and both sample rates, plain and encrypted, and each
// codec appears at each size.

/** `callMode` is the app's. */
export const DIRECT_CASES = [
  {peer: ffmpeg, clip: H264_1080P60, callMode: 'caller', ...PLAIN},
  {peer: ffmpeg, clip: HEVC_480P15, callMode: 'listener', ...encryptWith(16)},
  {peer: gstreamer, clip: H264_480P15, callMode: 'listener', ...PLAIN},
  {peer: gstreamer, clip: HEVC_1080P60, callMode: 'caller', ...encryptWith(24)},
];

export const MEDIAMTX_CASES = [
  {clip: H264_720P30, ...encryptWith(32)},
  {clip: HEVC_720P30, ...PLAIN},
];

/** A call that timed out while ffmpeg was starting could use up the only one that it accepts. */
export async function startListenerFirst(appCallMode, {startApp, startPeer}) {
  return appCallMode === 'listener'
    ? {stream: await startApp(), peerProcess: await startPeer()}
    : {peerProcess: await startPeer(), stream: await startApp()};
}
