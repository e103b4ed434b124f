export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Returns the origins under which a browser reaches `port` on this computer. */
export function getLoopbackOrigins(port) {
  return [`http://localhost:${port}`, `http://${LOOPBACK_ADDRESS}:${port}`];
}
