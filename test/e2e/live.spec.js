import {expect, test} from './support/fixtures';
import {getButton} from './support/locators';

/** Returns the labels of the buttons and meters whose boxes intersect `pane`. Runs in the page. */
function getOverlappedLabels(pane) {
  const paneBox = pane.getBoundingClientRect();
  const isOverlapped = box =>
    box.left < paneBox.right &&
    box.right > paneBox.left &&
    box.top < paneBox.bottom &&
    box.bottom > paneBox.top;
  return [...document.querySelectorAll('[role=button], [role=switch], [role=meter]')]
    .filter(control => !pane.contains(control) && isOverlapped(control.getBoundingClientRect()))
    .map(control => control.ariaLabel);
}

test('a return feed dropped on the controls moves clear of them, also after rotation', async ({
  openPhone,
  sampleProfiles: {duplex},
}) => {
  const page = await openPhone({profiles: [duplex]});
  await getButton(page, duplex.name).click();
  const pane = page.getByTestId('return-pane');

  await getButton(page, 'Enlarge the studio').hover();
  await page.mouse.down();
  await page.mouse.move(60, 770, {steps: 8});
  await page.mouse.up();
  await expect.poll(async () => (await pane.boundingBox()).x).toBe(12);
  await expect.poll(() => pane.evaluate(getOverlappedLabels)).toEqual([]);

  await page.setViewportSize({width: 844, height: 390});
  await expect(pane).toBeInViewport({ratio: 1});
  await expect.poll(() => pane.evaluate(getOverlappedLabels)).toEqual([]);
});
