import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';

import {test} from '@playwright/test';

import {waitForStableLayout} from './waitForStableLayout';
import {writeSheet} from './writeSheet';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');

const PORTRAIT_VARIANTS = [
  {width: 390, height: 844, colorScheme: 'dark'},
  {width: 390, height: 844, colorScheme: 'light'},
  {width: 320, height: 568, colorScheme: 'light'},
  {width: 320, height: 568, colorScheme: 'dark'},
];
/** The screens that rotate are always dark. */
const LANDSCAPE_VARIANTS = [
  {width: 844, height: 390, colorScheme: 'dark'},
  {width: 568, height: 320, colorScheme: 'dark'},
];
const [DEFAULT_VARIANT] = PORTRAIT_VARIANTS;

const STATE_SHEET_WIDTH = 1500;
const OVERVIEW_SHEET_WIDTH = 1672;
const OVERVIEW_IMAGE_WIDTH = 260;

const capturedAreas = new Set();

function getImagePath(area, stateName, {width, height, colorScheme}) {
  return path.join(OUTPUT_DIRECTORY, area, stateName, `${width}x${height}-${colorScheme}.png`);
}

async function applyVariant(page, {width, height, colorScheme}) {
  await page.setViewportSize({width, height});
  await page.emulateMedia({colorScheme});
}

/**
 * Writes the state in each size and theme to screenshots/AREA/NAME/, and side by side to
 * screenshots/AREA/NAME.png. AREA is the name of the spec file. `landscape` adds the rotated
 * sizes. `prepare` runs before each image, for a state that does not last.
 */
export async function captureState(page, stateName, {landscape = false, prepare} = {}) {
  const area = path.basename(test.info().file, '.spec.js');
  const initialSize = page.viewportSize();
  const figures = [];

  for (const variant of [...PORTRAIT_VARIANTS, ...(landscape ? LANDSCAPE_VARIANTS : [])]) {
    const {width, height, colorScheme} = variant;
    const imagePath = getImagePath(area, stateName, variant);
    await applyVariant(page, variant);
    await prepare?.();
    await waitForStableLayout(page);
    await page.screenshot({path: imagePath});
    figures.push({caption: `${width}×${height} ${colorScheme}`, imagePath, width});
  }
  await applyVariant(page, {...DEFAULT_VARIANT, ...initialSize});

  const sheetPath = path.join(OUTPUT_DIRECTORY, area, `${stateName}.png`);
  await writeSheet(page.context().browser(), {sheetPath, sheetWidth: STATE_SHEET_WIDTH, figures});
  capturedAreas.add(area);
}

/** Writes screenshots/AREA.png, with every state on disk, for each area that this worker captured. */
export async function writeOverviewSheets(browser) {
  for (const area of capturedAreas) {
    const figures = readdirSync(path.join(OUTPUT_DIRECTORY, area), {recursive: true})
      .sort()
      .map(stateName => ({
        caption: stateName,
        imagePath: getImagePath(area, stateName, DEFAULT_VARIANT),
        width: OVERVIEW_IMAGE_WIDTH,
      }))
      .filter(({imagePath}) => existsSync(imagePath));
    const sheetPath = path.join(OUTPUT_DIRECTORY, `${area}.png`);
    await writeSheet(browser, {sheetPath, sheetWidth: OVERVIEW_SHEET_WIDTH, figures});
  }
}
