import {expect, test} from './support/fixtures';
import {getButton} from './support/locators';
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
