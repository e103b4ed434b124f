import {captureState, expect, test} from './support/fixtures';

test('settings', async ({openPhone, server}) => {
  const page = await openPhone();
  await page.getByRole('tab', {name: 'Settings'}).click();
  await captureState(page, 'account-theme-defaults');

  await page.getByRole('switch', {name: 'Share diagnostics'}).click();
  await captureState(page, 'diagnostics', {
    prepare: () => page.getByText(/^Cueline \d/).evaluate(element => element.scrollIntoView()),
  });

  await page.getByRole('button', {name: 'Sign out'}).click();
  await captureState(page, 'sign-out');
  await page.getByRole('button', {name: 'Cancel'}).click();

  await page.getByRole('button', {name: 'Delete account and all data'}).click();
  await captureState(page, 'delete-confirmation');

  await server.stop();
  await page.getByRole('button', {name: 'Delete everything'}).click();
  await expect(page.getByText(/Couldn’t delete/)).toBeVisible();
  await captureState(page, 'deletion-failed');
});
