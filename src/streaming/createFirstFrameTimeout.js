/** Longer than the keyframe interval of any usual feed. */
const FIRST_FRAME_TIMEOUT_MS = 20000;
const POLL_INTERVAL_MS = 1000;

/** Calls `onTimeout` after a connection has delivered data for too long. Silence does not count. */
export function createFirstFrameTimeout(onTimeout) {
  let timer = null;

  const cancel = () => clearInterval(timer);

  function startPolling(connection) {
    let previousPacketCount = 0;
    let receivingMs = 0;
    return setInterval(() => {
      const packetCount = connection.getStats()?.receivedPacketCount ?? 0;
      if (packetCount > previousPacketCount) {
        previousPacketCount = packetCount;
        receivingMs += POLL_INTERVAL_MS;
      }
      if (receivingMs >= FIRST_FRAME_TIMEOUT_MS) {
        onTimeout();
      }
    }, POLL_INTERVAL_MS);
  }

  return {
    cancel,

    setConnection(connection) {
      cancel();
      timer = connection && startPolling(connection);
    },
  };
}
