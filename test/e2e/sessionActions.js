import {expect} from './support/fixtures';
import {getButton, getByRole, getStatus, getText, getTextbox} from './support/locators';

export const getGuestRow = (page, guestName) => getButton(page, new RegExp(`^${guestName}`));

export function openSessionsTab(page) {
  return getByRole(page, 'tab', 'Sessions').click();
}

/** Creates a session from the profile `profileName`, and resolves to its code. */
export async function createSession(page, profileName) {
  await openSessionsTab(page);
  await getButton(page, 'New session').click();
  await getByRole(page, 'radio', profileName).click();
  await getButton(page, 'Create session').click();
  await expect(getButton(page, 'Create session')).toBeHidden();
  return page.getByLabel(/^Session code /).innerText();
}

export async function submitJoinForm(page, code, guestName) {
  await getTextbox(page, 'Session code').fill(code);
  await getTextbox(page, 'Your name').fill(guestName);
  await getButton(page, 'Join').click();
}

/** Opens a signed-out phone and joins by typed code. Resolves to its page, on Live. */
export async function joinAsGuest(openPhone, code, guestName) {
  const page = await openPhone({isSignedIn: false});
  await getButton(page, 'Join as guest').click();
  await submitJoinForm(page, code, guestName);
  await expect(getText(page, 'Remote')).toBeVisible();
  return page;
}

export async function goLive(page) {
  await getButton(page, 'Go Live').click();
  await expect(getStatus(page, 'Live')).toBeVisible();
}

/** Drags the slider `label` to `fraction` of its track and releases it. */
export async function dragSlider(page, label, fraction) {
  const slider = getByRole(page, 'slider', label);
  await slider.hover();
  const {x, y, width, height} = await slider.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width * fraction, y + height / 2, {steps: 4});
  await page.mouse.up();
}

export async function chooseSessionOption(page, optionName) {
  await getButton(page, 'Session options').click();
  await getButton(page, optionName).click();
}

export async function closeSession(page) {
  await chooseSessionOption(page, 'Close session');
  await expect(getText(page, 'Close this session?')).toBeVisible();
  await getButton(page, 'Close session').click();
}
