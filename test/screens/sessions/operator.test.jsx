import {screen} from '@testing-library/react-native';

import {buildEndpoint, buildProfile} from '../../fakes/builders';
import {advanceTime} from '../../renderApp';
import {ENCRYPTED_PROFILE} from '../../sessions/headlessPhones';
import {goLive, pressButton, pressSheetButton} from '../../userActions';
import {createStudio, GUEST_NAME, renderSession, renderSessionsTab} from './renderSessions';

describe('Sessions', () => {
  test('shows a placeholder while loading, then the empty state', async () => {
    const studio = createStudio();
    const unblockRequests = studio.server.blockRequests('listSessions');
    await renderSessionsTab({studio});
    expect(screen.getByLabelText('Loading sessions')).toBeVisible();

    await studio.runAction(unblockRequests);

    expect(screen.getByText('No sessions yet')).toBeVisible();
  });

  test('recovers from a failed load with "Try again"', async () => {
    const studio = createStudio();
    studio.server.setReachable(false);
    await renderSessionsTab({studio});
    studio.server.setReachable(true);

    await pressButton('Try again');

    expect(screen.getByText('No sessions yet')).toBeVisible();
  });

  test('asks for a new profile when there is only a Player profile', async () => {
    await renderSessionsTab({profiles: [buildProfile({mode: 'player'})]});

    await pressButton('New session');

    expect(screen.getByText(/needs a Streamer or Duplex profile/)).toBeOnTheScreen();
  });

  test('keeps the sheet open with the cause when creation fails', async () => {
    const {server} = await renderSessionsTab();
    server.setReachable(false);

    await pressButton('New session');
    await pressSheetButton('Create session');

    expect(screen.getByText(/^No network/)).toBeVisible();
  });

  test('does not open a slowly created session over Live', async () => {
    const profile = buildProfile();
    const studio = await renderSessionsTab({profiles: [profile]});
    const unblockRequests = studio.server.blockRequests('createSession');
    await pressButton('New session');
    await pressSheetButton('Create session');
    await pressSheetButton('Dismiss');
    await pressButton('Profiles');
    await goLive(profile.name);

    await studio.runAction(unblockRequests);

    expect(screen.getByRole('button', {name: 'Stop'})).toBeVisible();
  });

  test('lists a session with its guest count', async () => {
    const {session, joinSession} = await renderSession();
    await joinSession(session);

    await pressButton('Back');

    expect(screen.getByRole('button', {name: 'Evening news, K7M4QX'})).toHaveTextContent(/1 of 16/);
  });
});

describe('Session', () => {
  test('shows the code, QR and expiry, and copies the invite link', async () => {
    const {services, session} = await renderSession();

    await pressButton('Copy invite link');

    expect(screen.getByText(session.code)).toBeVisible();
    expect(screen.getByLabelText('Invite QR code')).toBeVisible();
    expect(screen.getByText(/^Expires in/)).toBeVisible();
    expect(screen.getByText('No guests yet')).toBeVisible();
    expect(await services.clipboard.getText()).toBe(session.inviteUrl);
  });

  test('says how to raise a limit of one guest', async () => {
    await renderSession(buildProfile({outbound: buildEndpoint({streamId: 'news'})}));

    expect(screen.getByText(/Room for 1 guest.*\{slot\}/)).toBeVisible();
  });

  test('follows a guest from Idle through Live and Reconnecting to Offline', async () => {
    const {session, server, openGuestLive, runAction} = await renderSession();
    const phone = await openGuestLive(session);
    const getRow = () => screen.getByRole('button', {name: GUEST_NAME});
    expect(getRow()).toHaveTextContent(/Ready · battery 82%.*Idle.*studio\.example\.com:9000/);

    await phone.goLive();
    await advanceTime(2000);
    expect(getRow()).toHaveTextContent(/Mbps · \d+ ms · 0\.0% loss.*Live/);

    phone.services.engine.peer.setMode('drop');
    await advanceTime(4000);
    expect(getRow()).toHaveTextContent(/Attempt 1 of 10.*Reconnecting/);

    await runAction(() => server.updateParticipant(session.id, phone.user.id, {isOnline: false}));
    expect(getRow()).toHaveTextContent(/Last seen just now.*Offline/);
  });

  test('warns when a guest awaits a passphrase that this phone lacks', async () => {
    const {services, session, joinSession} = await renderSession(ENCRYPTED_PROFILE);
    services.secretStore.items.clear();

    await joinSession(session);

    expect(screen.getByText('A guest is waiting for the passphrase')).toBeVisible();
  });

  test('locks and unlocks', async () => {
    const {session} = await renderSession();
    await pressButton('Session options');
    await pressSheetButton('Lock session');
    expect(session.isLocked).toBe(true);

    await pressButton('Unlock');

    expect(session.isLocked).toBe(false);
  });

  test('closes after a confirmation', async () => {
    const {session} = await renderSession();
    await pressButton('Session options');
    await pressSheetButton('Close session');
    expect(session.status).toBe('open');

    await pressSheetButton('Close session');

    expect(screen.getByText('Session closed')).toBeVisible();
  });

  test('shows its expiry as it happens', async () => {
    const {session, server, runAction} = await renderSession();

    await runAction(() => server.expireSession(session.id));

    expect(screen.getByText('Session expired')).toBeVisible();
  });
});
