import {createDemuxer} from '../../../../dev/mpegts/createDemuxer';
import {PACKET_BYTE_COUNT, VIDEO_CODECS} from '../../../../dev/mpegts/format';
import {formatSrtUrl} from '../endpoints';
import {startPeerProcess} from '../processes';

function formatUrl(endpoint) {
  return formatSrtUrl(endpoint, endpoint.callMode === 'listener' && {adapter: endpoint.host});
}

/**
 * Receives with libsrt's own tool, which listens again when its caller leaves. `videoFrames` grows
 * by `{codec, data, timestampUs}` for each whole frame, whether or not it can be decoded.
 */
export async function startMonitor(endpoint) {
  const videoFrames = [];
  let byteCount = 0;
  let partialPacket = Buffer.alloc(0);

  const demuxer = createDemuxer(frame => {
    if (VIDEO_CODECS.includes(frame.codec)) {
      videoFrames.push(frame);
    }
  });

  function demuxChunk(chunk) {
    const bytes = Buffer.concat([partialPacket, chunk]);
    byteCount += chunk.length;
    partialPacket = bytes.subarray(bytes.length - (bytes.length % PACKET_BYTE_COUNT));
    demuxer.pushBytes(bytes);
  }

  const monitor = await startPeerProcess('srt-live-transmit', [formatUrl(endpoint), 'file://con'], {
    endpoint,
    onStdout: demuxChunk,
  });

  return {
    videoFrames,
    interrupt: monitor.interrupt,
    getByteCount: () => byteCount,
    getAcceptedCount: () => monitor.output.stderr.match(/Accepted SRT source/g)?.length ?? 0,
  };
}

/** Forwards bytes unchanged between two listeners, and discards them while nobody reads. */
export async function startRelay(inputEndpoint, outputEndpoint) {
  const urls = [inputEndpoint, outputEndpoint].map(formatUrl);
  await startPeerProcess('srt-live-transmit', urls, {endpoint: outputEndpoint});
}
