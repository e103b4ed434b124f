import {getButton, getStatus} from '../../test/e2e/support/locators';
import {captureState, expect, test} from './support/fixtures';

const capturePlayerState = (page, stateName, options) =>
  captureState(page, stateName, {landscape: true, ...options});

function buildFeedProfile({player}, streamId = 'read:studio') {
  return {...player, name: 'Programme out', inbound: {...player.inbound, streamId}};
}

async function openPlayer(openPhone, profiles) {
  const page = await openPhone({profiles});
  await page.getByRole('tab', {name: 'Player'}).click();
  return page;
}

async function playFeed(page, expectedState) {
  await getButton(page, 'Play Programme out').click();
  await expect(getStatus(page, expectedState)).toBeVisible();
}

test('no profiles and a bad link', async ({openPhone}) => {
  const page = await openPlayer(openPhone, []);
  await capturePlayerState(page, 'no-profiles');

  await page.getByLabel('SRT link').fill('srt://studio.example.com:70000');
  await getButton(page, 'Play').click();
  await captureState(page, 'bad-link');
});

test('playing', async ({openPhone, sampleProfiles}) => {
  const page = await openPlayer(openPhone, [buildFeedProfile(sampleProfiles)]);
  await captureState(page, 'choose-or-paste');

  await playFeed(page, 'Live');
  await getButton(page, 'Full screen').click();
  await capturePlayerState(page, 'full-screen');

  await getButton(page, 'Exit full screen').click();
  await capturePlayerState(page, 'playing');
});

test('audio only', async ({openPhone, sampleProfiles}) => {
  const page = await openPlayer(openPhone, [buildFeedProfile(sampleProfiles, 'read:studio-audio')]);
  await playFeed(page, 'Live');
  await capturePlayerState(page, 'audio-only');
});

test('connecting and reconnecting', async ({openPhone, sampleProfiles, fakeSrt}) => {
  const page = await openPlayer(openPhone, [buildFeedProfile(sampleProfiles)]);
  await playFeed(page, 'Live');
  fakeSrt.setMode('drop');
  await expect(getStatus(page, 'Reconnecting')).toBeVisible();
  await capturePlayerState(page, 'reconnecting');

  await capturePlayerState(page, 'connecting', {
    async prepare() {
      await getButton(page, 'Stop').click();
      await playFeed(page, 'Connecting');
    },
  });
});

test('error', async ({openPhone, sampleProfiles, fakeSrt}) => {
  fakeSrt.setMode('wrongPassphrase');
  const page = await openPlayer(openPhone, [buildFeedProfile(sampleProfiles)]);
  await playFeed(page, 'Error');
  await capturePlayerState(page, 'error');
});
