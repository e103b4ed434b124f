import {chooseSessionOption, submitJoinForm} from '../../test/e2e/sessionActions';
import {getButton, getText, getTextbox} from '../../test/e2e/support/locators';
import {test} from './sessionFixtures';
import {captureState, expect} from './support/fixtures';

const GUEST_NAME = 'Mara Okafor';

async function openJoin(openPhone) {
  const page = await openPhone({isSignedIn: false});
  await getButton(page, 'Join as guest').click();
  return page;
}

test('code, scanner, not found and joining', async ({openPhone, server}) => {
  const page = await openJoin(openPhone);
  await captureState(page, 'code');

  await getButton(page, 'Scan QR code').click();
  await captureState(page, 'scanner');

  await getButton(page, 'Close scanner').click();
  await submitJoinForm(page, 'K7M4QZ', GUEST_NAME);
  await expect(getText(page, 'Session not found')).toBeVisible();
  await captureState(page, 'session-not-found');

  // A route that is never answered keeps the request pending.
  await page.route(`${server.url}/sessions/join`, () => {});
  await getButton(page, 'Join').click();
  await captureState(page, 'joining');
});

test('full and locked', async ({openPhone, studio}) => {
  const page = await openJoin(openPhone);
  for (let slotNumber = 1; slotNumber <= 16; slotNumber += 1) {
    (await studio.addGuest(`Guest ${slotNumber}`)).disconnect();
  }
  await submitJoinForm(page, studio.code, GUEST_NAME);
  await expect(getText(page, 'Session full')).toBeVisible();
  await captureState(page, 'session-full');

  await chooseSessionOption(studio.page, 'Lock session');
  await expect(getText(studio.page, 'Session locked')).toBeVisible();
  await getButton(page, 'Join').click();
  await expect(getText(page, 'Session locked')).toBeVisible();
  await captureState(page, 'session-locked');
});

test('invite for another server', async ({openPhone}) => {
  const page = await openPhone({link: 'cueline://join/K7M4QX?server=https://live.example.org'});
  await getTextbox(page, 'Your name').fill(GUEST_NAME);
  await captureState(page, 'from-link');

  await getButton(page, 'Join').click();
  await captureState(page, 'other-server-confirmation');
});
