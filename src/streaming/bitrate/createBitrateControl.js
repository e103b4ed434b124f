import {createLinkMonitor} from './createLinkMonitor';
import {createRatePolicy} from './createRatePolicy';

/** A link that loses most of its capacity overflows a 200 ms queue within 100 ms. */
const SAMPLE_INTERVAL_MS = 20;

/** A longer step is a suspended app or a change of the system clock. */
const MAX_CLOCK_STEP_MS = 1000;

/** Skipping leaves a frame this often, so the picture keeps moving and the encoder keeps adapting. */
const MAX_FRAME_GAP_MS = 190;

const MIN_KEYFRAME_REQUEST_INTERVAL_MS = 500;

/** Spares the hardware encoder a reconfiguration on every sample. */
const BITRATE_STEP_KBPS = 50;

/**
 * Samples the connection of `sender`, and sets its bitrate and frame skipping. It requests a
 * keyframe after a drop whether or not `video.isAdaptiveBitrateEnabled`.
 */
export function createBitrateControl(sender) {
  let video = null;
  let policy = null;
  let encoderKbps = null;
  let timer = null;
  let timeMs = 0;
  let clockReadAt = 0;

  function advanceClock() {
    const now = Date.now();
    timeMs += Math.min(Math.max(0, now - clockReadAt), MAX_CLOCK_STEP_MS);
    clockReadAt = now;
  }

  function applyBitrate() {
    const steppedKbps = Math.ceil(policy.getEncoderKbps() / BITRATE_STEP_KBPS) * BITRATE_STEP_KBPS;
    const nextKbps = video.isAdaptiveBitrateEnabled
      ? Math.min(steppedKbps, video.bitrateKbps)
      : video.bitrateKbps;
    if (nextKbps !== encoderKbps) {
      encoderKbps = nextKbps;
      sender.setVideoBitrateKbps(nextKbps);
    }
  }

  function startSampling(connection) {
    const monitor = createLinkMonitor();
    let needsKeyframe = false;
    let keyframeRequestedAtMs = -Infinity;

    // A keyframe that is sent behind a backlog is likely to be dropped too.
    function repairPicture({hasDroppedPacket, isDrained}) {
      needsKeyframe ||= hasDroppedPacket;
      const isDue = timeMs - keyframeRequestedAtMs >= MIN_KEYFRAME_REQUEST_INTERVAL_MS;
      if (needsKeyframe && isDrained && isDue) {
        needsKeyframe = false;
        keyframeRequestedAtMs = timeMs;
        sender.requestKeyframe();
      }
    }

    return setInterval(() => {
      advanceClock();
      const stats = connection.getStats();
      if (!stats?.receivedAckCount) {
        return;
      }
      const link = monitor.update(stats, timeMs);
      if (video.isAdaptiveBitrateEnabled) {
        sender.setFrameSkipping(policy.update(link, timeMs), MAX_FRAME_GAP_MS);
        applyBitrate();
      }
      repairPicture(link);
    }, SAMPLE_INTERVAL_MS);
  }

  const disableFrameSkipping = () => sender.setFrameSkipping(0, 0);

  /** An encoder restart returns to the profile's bitrate, so the current one is applied again. */
  function setVideo(nextVideo) {
    video = nextVideo;
    encoderKbps = null;
    policy.setMaxBitrateKbps(video.bitrateKbps);
    disableFrameSkipping();
    applyBitrate();
  }

  return {
    setVideo,

    getTargetKbps: () =>
      video.isAdaptiveBitrateEnabled ? policy.getTargetKbps() : video.bitrateKbps,

    /** Starts a run at the profile's bitrate. */
    reset(settings) {
      policy = createRatePolicy({
        maxBitrateKbps: settings.video.bitrateKbps,
        audioBitrateKbps: settings.audio.bitrateKbps,
      });
      setVideo(settings.video);
    },

    setConnection(connection) {
      clearInterval(timer);
      disableFrameSkipping();
      timer = connection && startSampling(connection);
    },
  };
}
