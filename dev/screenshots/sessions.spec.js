import {
  chooseSessionOption,
  closeSession,
  createSession,
  openSessionsTab,
} from '../../test/e2e/sessionActions';
import {getButton, getStatus, getText} from '../../test/e2e/support/locators';
import {buildEndpoint, buildProfile} from '../../test/fakes/builders';
import {NEWS_PROFILE, scrollToHeading, test} from './sessionFixtures';
import {captureState, expect} from './support/fixtures';

const SINGLE_GUEST_PROFILE = buildProfile({
  id: undefined,
  name: 'Stadium touchline, second half reporter',
  outbound: buildEndpoint({host: 'ingest.example.com', port: 8890, streamId: 'publish:touchline'}),
});

test('loading, failed, empty and new session', async ({openPhone, server}) => {
  const page = await openPhone();
  // A route that is never answered keeps the list loading.
  await page.route(`${server.url}/sessions`, () => {});
  await openSessionsTab(page);
  await page.reload();
  await openSessionsTab(page);
  await captureState(page, 'loading');

  await server.stop();
  await page.unrouteAll();
  await page.reload();
  await openSessionsTab(page);
  await expect(getText(page, 'Couldn’t load sessions')).toBeVisible();
  await captureState(page, 'failed-to-load');

  await server.start();
  await page.reload();
  await openSessionsTab(page);
  await expect(getText(page, 'No sessions yet')).toBeVisible();
  await captureState(page, 'empty');

  await getButton(page, 'New session').click();
  await captureState(page, 'new-session-without-profile');
});

test('list, closed and expired', async ({openPhone, server}) => {
  const page = await openPhone({profiles: [NEWS_PROFILE, SINGLE_GUEST_PROFILE]});
  await createSession(page, NEWS_PROFILE.name);
  await closeSession(page);
  await expect(getButton(page, 'Back to sessions')).toBeVisible();
  await captureState(page, 'closed');

  await getButton(page, 'Back to sessions').click();
  await createSession(page, SINGLE_GUEST_PROFILE.name);
  await captureState(page, 'room-for-one-guest', {prepare: scrollToHeading(page, /^Guests/)});

  await getButton(page, 'Back').click();
  const code = await createSession(page, NEWS_PROFILE.name);
  await getButton(page, 'Back').click();
  await captureState(page, 'list');

  await getButton(page, 'New session').click();
  await captureState(page, 'new-session');

  await server.queryRows('UPDATE sessions SET expires_at = now() WHERE code = $1', [code]);
  await page.reload();
  await openSessionsTab(page);
  await getButton(page, `${NEWS_PROFILE.name}, ${code}`).click();
  await captureState(page, 'expired');
});

test('invite and options', async ({studio: {page}}) => {
  await expect(getText(page, 'No guests yet')).toBeVisible();
  await captureState(page, 'no-guests');

  await getButton(page, 'Session options').click();
  await captureState(page, 'options');

  await getButton(page, 'Lock session').click();
  await expect(getText(page, 'Session locked')).toBeVisible();
  await captureState(page, 'locked');

  await chooseSessionOption(page, 'Close session');
  await expect(getText(page, 'Close this session?')).toBeVisible();
  await captureState(page, 'close-confirmation');
});

test('guests in each state', async ({studio: {page, addGuest}}) => {
  await addGuest('Mara Okafor', {isTallyEnabled: true});
  await addGuest('Jon Lindqvist', {runState: 'reconnecting', attemptCount: 2});
  await addGuest('Priya Raman', {runState: 'idle', batteryPct: 82, camera: {micMuted: true}});
  (await addGuest('Tom Becker')).disconnect();
  await addGuest('Alexandria Featherstonehaugh-Cholmondely', {runState: 'connecting'});
  await addGuest('Sam Reyes', {runState: 'error', lastError: 'PASSPHRASE_MISMATCH'});
  await captureState(page, 'invite-with-guests');

  await expect(getStatus(page, 'Offline')).toBeVisible({timeout: 25000});
  await captureState(page, 'guests', {prepare: scrollToHeading(page, /^Guests/)});
});
