/** Drags along the top edge of `locator`, where the mouse selects no text. */
export async function swipeLeft(locator) {
  const {mouse} = locator.page();
  const {x, y, width} = await locator.boundingBox();
  await mouse.move(x + width - 10, y + 6);
  await mouse.down();
  await mouse.move(x + 40, y + 6, {steps: 10});
  await mouse.up();
}
