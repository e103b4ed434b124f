import {
  closeSession,
  createSession,
  getGuestRow,
  goLive,
  joinAsGuest,
} from '../../test/e2e/sessionActions';
import {getButton, getByRole, getText} from '../../test/e2e/support/locators';
import {captureState, expect, test} from './support/fixtures';

const GUEST_NAME = 'Mara Okafor';
const NOTICE_PATTERN = /^The studio /;

const captureLive = (page, stateName, prepare) =>
  captureState(page, stateName, {landscape: true, prepare});

async function openSession(openPhone, profile, prepareOperator) {
  const operator = await openPhone({profiles: [profile]});
  const code = await createSession(operator, profile.name);
  await prepareOperator?.(operator);
  const guest = await joinAsGuest(openPhone, code, GUEST_NAME);
  await getGuestRow(operator, GUEST_NAME).click();
  return {operator, guest};
}

test('waiting for the studio, leaving and removed', async ({openPhone, sampleProfiles}) => {
  const {operator, guest} = await openSession(openPhone, sampleProfiles.duplex, page =>
    page.route('**/encrypted-passphrases', route => route.abort()),
  );
  await captureLive(guest, 'waiting-for-the-studio');

  await getButton(guest, 'Leave session').click();
  await captureLive(guest, 'leave-confirmation');

  await getButton(guest, 'Stay').click();
  await getButton(operator, 'Remove from session').click();
  await getButton(operator, 'Remove guest').click();
  await expect(getText(guest, 'Session ended')).toBeVisible();
  await captureLive(guest, 'removed');
});

test('idle and remote countdown', async ({openPhone, sampleProfiles}) => {
  const {operator, guest} = await openSession(openPhone, sampleProfiles.duplex);
  await expect(getButton(guest, 'Enlarge the studio')).toBeVisible();
  await captureLive(guest, 'remote-idle');

  await captureLive(guest, 'remote-countdown', async () => {
    // Reopening the app ends the previous image's countdown or stream.
    await guest.reload();
    await expect(getButton(guest, 'Enlarge the studio')).toBeVisible();
    await getButton(operator, 'Start stream').click();
    await expect(getButton(guest, 'Cancel')).toBeVisible();
  });
});

test('live, on air and cue', async ({openPhone, sampleProfiles}) => {
  const {operator, guest} = await openSession(openPhone, sampleProfiles.duplex);
  await goLive(guest);
  await expect(getText(guest, /^Target/)).toBeVisible();
  await captureLive(guest, 'remote-live');
  await captureLive(guest, 'command-notice', () => getButton(operator, /mute guest/i).click());

  await getByRole(operator, 'switch', 'On air').click();
  await expect(getText(guest, 'ON AIR')).toBeVisible();
  await expect(getText(guest, NOTICE_PATTERN)).toBeHidden();
  await captureLive(guest, 'on-air');

  await getButton(operator, '30 seconds').click();
  await expect(getText(guest, '30 seconds')).toBeVisible();
  await expect(getText(guest, NOTICE_PATTERN)).toBeHidden();
  await captureLive(guest, 'cue');
});

test('control taken back and session ended', async ({openPhone, sampleProfiles}) => {
  const {operator, guest} = await openSession(openPhone, sampleProfiles.duplex);
  await goLive(guest);
  await getButton(guest, 'Take back control').click();
  await captureLive(guest, 'control-taken-back');

  await getButton(operator, 'Back').click();
  await closeSession(operator);
  await expect(getText(guest, 'Session ended')).toBeVisible();
  await captureLive(guest, 'session-ended');
});
