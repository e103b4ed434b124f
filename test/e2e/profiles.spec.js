import {expect, test} from './support/fixtures';
import {getButton, getTextbox} from './support/locators';
import {swipeLeft} from './support/swipeLeft';

test('swiping a row and pressing Duplicate adds a copy', async ({
  openPhone,
  sampleProfiles: {streamer},
}) => {
  const page = await openPhone({profiles: [streamer]});

  await swipeLeft(getButton(page, streamer.name));
  await getButton(page, 'Duplicate').click();

  await expect(getButton(page, `${streamer.name} copy`)).toBeVisible();
});

test('a double tap that opens a sheet does not dismiss it', async ({openPhone}) => {
  const page = await openPhone();

  await getButton(page, 'Import a link or QR code').dblclick();
  await getTextbox(page, 'SRT link').click();

  await expect(getTextbox(page, 'SRT link')).toBeFocused();
});
