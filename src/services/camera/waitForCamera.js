export const CAMERA_TIMEOUT_MS = 1500;

/**
 * Waits for `confirmation`, but resolves after CAMERA_TIMEOUT_MS without it. A camera confirms a
 * request with a frame, so an interrupted camera never does, and neither does a lens that has no
 * need to move.
 */
export function waitForCamera(confirmation) {
  let timer;
  const timeout = new Promise(resolve => {
    timer = setTimeout(resolve, CAMERA_TIMEOUT_MS);
  });
  return Promise.race([confirmation, timeout]).finally(() => clearTimeout(timer));
}
