const AUTOMATED_REPAINT_INTERVAL_MS = 400;

/**
 * Returns `paint`, limited to a few calls a second under automation. An automated browser draws in
 * software, where each repaint competes with the codecs.
 */
export function throttleRepaint(paint) {
  let nextPaintAtMs = 0;

  return target => {
    if (!navigator.webdriver || performance.now() >= nextPaintAtMs) {
      nextPaintAtMs = performance.now() + AUTOMATED_REPAINT_INTERVAL_MS;
      paint(target);
    }
  };
}
