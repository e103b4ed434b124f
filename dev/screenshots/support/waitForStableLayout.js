import {setTimeout} from 'node:timers/promises';

const POLL_INTERVAL_MS = 120;
const MAX_POLL_COUNT = 5;

function readLayout() {
  const elements = [...document.querySelectorAll('div')];
  return JSON.stringify(
    elements.map(element => [element.getBoundingClientRect(), element.style.opacity]),
  );
}

/**
 * Waits until nothing moves or fades, or gives up, because meters and spinners never stop.
 * The app animates from JavaScript, which Playwright's own `animations` option does not cover.
 */
export async function waitForStableLayout(page) {
  let previousLayout = await page.evaluate(readLayout);
  for (let pollIndex = 0; pollIndex < MAX_POLL_COUNT; pollIndex += 1) {
    await setTimeout(POLL_INTERVAL_MS);
    const layout = await page.evaluate(readLayout);
    if (layout === previousLayout) {
      return;
    }
    previousLayout = layout;
  }
}
