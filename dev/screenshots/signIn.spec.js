import {captureState, expect, test} from './support/fixtures';

const EMAIL = 'dana.reyes@example.com';

async function requestCode(page, email) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', {name: 'Send code'}).click();
}

test('e-mail entry', async ({openPhone}) => {
  const page = await openPhone({isSignedIn: false});
  await captureState(page, 'email');

  await requestCode(page, 'dana@example');
  await captureState(page, 'invalid-email');

  const pendingRoute = new Promise(resolve => page.route('**/auth/code', resolve, {times: 1}));
  await requestCode(page, EMAIL);
  await captureState(page, 'sending');

  await page.route('**/auth/code', route => route.abort());
  await (await pendingRoute).abort();
  await expect(page.getByText(/No network/)).toBeVisible();
  await captureState(page, 'no-network');

  await page.getByRole('button', {name: 'Change server'}).click();
  await captureState(page, 'change-server');
});

test('code entry', async ({openPhone}) => {
  const page = await openPhone({isSignedIn: false});
  await requestCode(page, EMAIL);
  await page.getByLabel('Sign-in code').fill('482');
  await captureState(page, 'code-entry');

  await page.getByLabel('Sign-in code').fill('482913');
  await expect(page.getByText(/wrong or has expired/)).toBeVisible();
  await captureState(page, 'wrong-code');

  await expect(async () => {
    await page.getByRole('button', {name: 'Sign in'}).click();
    expect(await page.getByRole('alert').textContent()).toMatch(/Too many attempts/);
  }).toPass({intervals: [0]});
  await captureState(page, 'rate-limited');
});
