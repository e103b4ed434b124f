/** An automated browser composites in software, where each repaint competes with the codecs. */
export const REPAINT_INTERVAL_MS = navigator.webdriver ? 500 : 16;
