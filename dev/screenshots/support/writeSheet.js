import {readFileSync} from 'node:fs';

const SHEET_STYLE = `
  body { display: flex; flex-wrap: wrap; align-items: start; gap: 16px; margin: 16px;
         background: #55555c; color: #fff; font: 16px sans-serif; }
  figure { margin: 0; }
  img { display: block; margin-top: 6px; border-radius: 12px; }`;

function renderFigure({caption, imagePath, width}) {
  const source = `data:image/png;base64,${readFileSync(imagePath, 'base64')}`;
  return `<figure><figcaption>${caption}</figcaption><img width="${width}" src="${source}"></figure>`;
}

/** Lays out `figures` (`{caption, imagePath, width}`) in rows, as one image at `sheetPath`. */
export async function writeSheet(browser, {sheetPath, sheetWidth, figures}) {
  const page = await browser.newPage({
    viewport: {width: sheetWidth, height: 100},
    deviceScaleFactor: 1,
  });
  await page.setContent(
    `<!doctype html><style>${SHEET_STYLE}</style>${figures.map(renderFigure).join('')}`,
  );
  await page.screenshot({path: sheetPath, fullPage: true});
  await page.close();
}
