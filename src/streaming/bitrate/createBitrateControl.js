const SAMPLE_INTERVAL_MS = 20;
const DRAINED_MARGIN_MS = 100;

/** Applies the profile's bitrate, and requests a keyframe after a drop once the buffer drains. */
export function createBitrateControl(sender) {
  let targetKbps = 0;
  let timer = null;

  function setVideo(video) {
    targetKbps = video.bitrateKbps;
    sender.setVideoBitrateKbps(targetKbps);
  }

  return {
    getTargetKbps: () => targetKbps,
    reset: ({video}) => setVideo(video),
    setVideo,

    setConnection(connection) {
      clearInterval(timer);
      if (!connection) {
        return;
      }
      let dropCount = 0;
      timer = setInterval(() => {
        const stats = connection.getStats();
        if (
          stats?.sendDropPacketCount > dropCount &&
          stats.sendBufferMs < stats.rttMs + DRAINED_MARGIN_MS
        ) {
          dropCount = stats.sendDropPacketCount;
          sender.requestKeyframe();
        }
      }, SAMPLE_INTERVAL_MS);
    },
  };
}
