import {formatSrtUrl} from '../endpoints';
import {createTemporaryPath, startPeerProcess} from '../processes';
import {RECORDING_DURATION_SEC} from '../recordings';

/** ffmpeg takes the latency in microseconds. */
function formatUrl(endpoint, urlParameters) {
  return formatSrtUrl(endpoint, {latency: endpoint.latencyMs * 1000, ...urlParameters});
}

/** Continuity and timestamp errors are warnings. */
function startFfmpeg(endpoint, args) {
  return startPeerProcess('ffmpeg', ['-v', 'warning', ...args], {endpoint});
}

export const ffmpeg = {
  name: 'ffmpeg',

  /** Remuxes `RECORDING_DURATION_SEC` of the stream into `filePath`, then exits. */
  async startRecorder(endpoint, {urlParameters} = {}) {
    const filePath = createTemporaryPath('ffmpeg.ts');
    const recorder = await startFfmpeg(endpoint, [
      // Looking for further programs would take 5 s.
      ...['-scan_all_pmts', '0', '-i', formatUrl(endpoint, urlParameters)],
      ...['-c', 'copy', '-t', String(RECORDING_DURATION_SEC), filePath],
    ]);
    return {...recorder, filePath};
  },

  /** Sends `clip` in real time. */
  startSender(endpoint, {clip, codecArguments = '-c copy'}) {
    return startFfmpeg(endpoint, [
      ...['-re', '-i', clip.filePath, ...codecArguments.split(' ')],
      ...['-f', 'mpegts', formatUrl(endpoint)],
    ]);
  },
};
