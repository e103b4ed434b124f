import {screen} from '@testing-library/react-native';

import {DOUBLE_TAP_TIMEOUT_MS} from '../../../src/hooks/useIsDebouncing';
import {advanceTime, renderApp} from '../../renderApp';
import {ENCRYPTED_PROFILE} from '../../sessions/headlessPhones';
import {pressButton, pressSheetButton} from '../../userActions';
import {renderGuestLive, renderJoin, submitJoinForm} from './renderSessions';

const getStateChip = name => screen.getByRole('status', {name});

async function renderLiveGuest() {
  const context = await renderGuestLive();
  await pressButton('Go Live');
  await context.settle();
  return context;
}

test('Go Live waits for the studio until the passphrase arrives', async () => {
  const {code, server, runAction} = await renderJoin({profile: ENCRYPTED_PROFILE});
  const unblockUpload = server.blockRequests('putEncryptedPassphrases');
  await submitJoinForm(code);
  expect(await screen.findByText('Waiting for the studio')).toBeVisible();
  expect(screen.getByLabelText('Go Live')).toBeDisabled();

  await runAction(unblockUpload);

  expect(screen.getByLabelText('Go Live')).toBeEnabled();
});

test('the Remote badge follows take-back and giving control back', async () => {
  await renderGuestLive();

  await pressButton('Take back control');
  expect(screen.queryByText('Remote')).toBeNull();
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
  await pressButton('Give control back');

  expect(screen.getByText('Remote')).toBeVisible();
});

test('a double tap on "Take back control" does not give it back', async () => {
  await renderGuestLive();

  await pressButton('Take back control');
  await pressButton('Give control back');

  expect(screen.queryByText('Remote')).toBeNull();
});

test('the Remote badge is cleared while the server is unreachable', async () => {
  const {server, runAction} = await renderGuestLive();

  await runAction(() => server.setReachable(false));
  expect(screen.queryByText('Remote')).toBeNull();
  await runAction(() => server.setReachable(true));

  expect(screen.getByText('Remote')).toBeVisible();
});

test.each([
  ['micMuted', true, 'The studio muted your microphone'],
  ['isTallyEnabled', true, 'ON AIR'],
  ['cueText', 'Wrap up', 'Wrap up'],
])('%s = %j shows %j', async (field, value, expectedText) => {
  const {operator} = await renderLiveGuest();

  await operator.sendCommand(field, value);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the guest can cancel a remote start', async () => {
  const {operator} = await renderGuestLive();
  await operator.sendCommand('isStreaming', true);

  await pressButton('Cancel');
  await advanceTime(3000);

  expect(getStateChip('Idle')).toBeVisible();
});

test('a remote start is rejected while the app is in the background', async () => {
  const {operator, services, runAction} = await renderGuestLive();
  await runAction(() => services.appState.update({isForeground: false}));

  expect((await operator.sendCommand('isStreaming', true)).reason).toBe('LIVE_SCREEN_INACTIVE');
});

test('a closed session says so and stays Live', async () => {
  const {operator, runAction} = await renderLiveGuest();

  await runAction(() => operator.host.closeSession(operator.session.id));

  expect(screen.getByText('Session ended')).toBeVisible();
  expect(getStateChip('Live')).toBeVisible();
});

test('leaving an ended session while still live asks first', async () => {
  const {operator, runAction} = await renderLiveGuest();
  await runAction(() => operator.host.closeSession(operator.session.id));

  await pressButton('Leave session');
  await pressSheetButton('Stay');

  expect(getStateChip('Live')).toBeVisible();
});

test('a removed guest is told, and Done leads to Join', async () => {
  const {operator, runAction} = await renderLiveGuest();
  await runAction(() => operator.host.removeGuest(operator.getGuests()[0]));
  expect(screen.getByText(/removed you from this session/)).toBeVisible();

  await pressButton('Done');

  expect(screen.getByText('Join a session')).toBeVisible();
});

test('leaving while live asks once, stops the stream and frees the slot', async () => {
  const {operator, services} = await renderLiveGuest();

  await pressButton('Leave session');
  await pressSheetButton('Leave');

  expect(screen.getByText('Join a session')).toBeVisible();
  expect(services.keepAwake.holders.size).toBe(0);
  expect(operator.getGuests()).toEqual([]);
});

test('reopening the app returns to the session', async () => {
  const {services} = await renderGuestLive(ENCRYPTED_PROFILE);
  screen.unmount();

  await renderApp({services, user: null});

  expect(await screen.findByText('Remote')).toBeVisible();
  expect(screen.getByLabelText('Go Live')).toBeEnabled();
});

test('another invite closes an idle Live screen, and Return reopens it', async () => {
  const {services, runAction} = await renderGuestLive();
  await runAction(() => services.links.openUrl('cueline://join/B3NW8R'));
  expect(services.camera.getLastSession().state.isReleased).toBe(true);

  await pressButton('Return');

  expect(await screen.findByText('Remote')).toBeVisible();
});
