import {formatSrtUrl} from '../endpoints';
import {createTemporaryPath, startPeerProcess} from '../processes';
import {AAC_FRAME_SAMPLE_COUNT, RECORDING_DURATION_SEC} from '../recordings';

const VIDEO_PARSERS = {h264: 'h264parse', hevc: 'h265parse'};

/** One track never blocks the demuxer while the muxer waits for the other. */
const UNBOUNDED_QUEUE = 'queue max-size-buffers=0 max-size-bytes=0 max-size-time=0';

/** Prints the demuxer's warnings, which include continuity errors. */
const LOG_ENVIRONMENT = {GST_DEBUG: 'tsdemux:WARNING', GST_DEBUG_NO_COLOR: '1'};

/** Passes both tracks from `source` to `sink` through GStreamer's demuxer, parsers and muxer. */
function startRemuxer(endpoint, {source, demuxer, videoElements, audioElements, sink}) {
  const remuxer = `! ${demuxer} name=demuxer
    demuxer. ! ${UNBOUNDED_QUEUE} ! ${videoElements} ! muxer.
    demuxer. ! ${UNBOUNDED_QUEUE} ! ${audioElements} ! muxer.
    mpegtsmux name=muxer alignment=7 !`;
  const args = ['--quiet', ...source, ...remuxer.split(/\s+/), ...sink];
  return startPeerProcess('gst-launch-1.0', args, {endpoint, env: LOG_ENVIRONMENT});
}

function formatFrameLimit(framesPerSecond) {
  return `identity eos-after=${Math.ceil(RECORDING_DURATION_SEC * framesPerSecond)}`;
}

export const gstreamer = {
  name: 'GStreamer',

  /** Remuxes `RECORDING_DURATION_SEC` of a stream in the format of `clip`, then exits. */
  async startRecorder(endpoint, {clip: {video, sampleRate}}) {
    const filePath = createTemporaryPath('gstreamer.ts');
    const recorder = await startRemuxer(endpoint, {
      source: ['srtsrc', `uri=${formatSrtUrl(endpoint)}`],
      // With the PCR, a live tsdemux adjusts timestamps by arrival times, which depend on load.
      demuxer: 'tsdemux ignore-pcr=true',
      videoElements: `${VIDEO_PARSERS[video.codec]} ! ${formatFrameLimit(video.fps)}`,
      audioElements: `aacparse ! ${formatFrameLimit(sampleRate / AAC_FRAME_SAMPLE_COUNT)}`,
      sink: ['filesink', `location=${filePath}`],
    });
    return {...recorder, filePath};
  },

  /** Sends `clip` in real time. */
  startSender(endpoint, {clip}) {
    return startRemuxer(endpoint, {
      source: ['filesrc', `location=${clip.filePath}`],
      demuxer: 'tsdemux',
      videoElements: VIDEO_PARSERS[clip.video.codec],
      audioElements: 'aacparse',
      sink: ['srtsink', `uri=${formatSrtUrl(endpoint)}`],
    });
  },
};
