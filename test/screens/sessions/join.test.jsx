import {screen} from '@testing-library/react-native';

import {buildEndpoint, buildProfile} from '../../fakes/builders';
import {GUEST_USER} from '../../fakes/createFakeBackend';
import {createFakeLinks} from '../../fakes/createFakeServices';
import {renderApp} from '../../renderApp';
import {fillField, goLive, pressButton, pressSheetButton, scanQrCode} from '../../userActions';
import {createStudio, GUEST_NAME, renderJoin, submitJoinForm} from './renderSessions';

const INVITE_URL = 'https://live.example.com/join/K7M4QX';
const OTHER_SERVER_URL = 'https://other.example.org';
const OTHER_SERVER_LINK = `cueline://join/K7M4QX?server=${OTHER_SERVER_URL}`;

const getCodeField = () => screen.getByLabelText('Session code');
const findLiveScreen = () => screen.findByText('Remote');

async function launchWithLink(url, {user, config} = {}) {
  const studio = createStudio({links: createFakeLinks(url)});
  Object.assign(studio.services.config, config);
  await studio.openOperator();
  return renderApp({services: studio.services, user});
}

describe('Join', () => {
  test('a loosely typed code and name join the session', async () => {
    const {operator} = await renderJoin();

    await submitJoinForm(' k7m-4qx ', '  Mara   Okafor ');

    expect(await findLiveScreen()).toBeVisible();
    expect(operator.getGuests()).toMatchObject([{displayName: 'Mara Okafor'}]);
  });

  test('a scanned QR fills in the code', async () => {
    await renderJoin();

    await pressButton('Scan QR code');
    await scanQrCode(INVITE_URL);

    expect(getCodeField()).toHaveDisplayValue('K7M4QX');
  });

  test('Paste finds the invite in a copied message', async () => {
    const {services} = await renderJoin();
    services.clipboard.setText(`See you at 6! ${INVITE_URL}.`);

    await pressButton('Paste invite');

    expect(getCodeField()).toHaveDisplayValue('K7M4QX');
  });

  test('another kind of QR is refused, and the typed code stays', async () => {
    await renderJoin();
    await fillField('Session code', 'K7M');

    await pressButton('Scan QR code');
    await scanQrCode('https://example.com/menu');

    expect(screen.getByText('That isn’t a Cueline invite')).toBeVisible();
    expect(getCodeField()).toHaveDisplayValue('K7M');
  });

  test.each([
    ['K7M', GUEST_NAME, /Enter all 6 characters/],
    ['K7M4Q0', GUEST_NAME, /never contain O, 0, I or 1/],
    ['K7M4QX', '  ', /Enter your name/],
  ])('code %j with name %j is refused before any request', async (code, name, expectedText) => {
    const {services} = await renderJoin();

    await submitJoinForm(code, name);

    expect(screen.getByText(expectedText)).toBeVisible();
    expect(services.backend.requests).toEqual([]);
  });

  test('an unknown code shows "Session not found" and keeps the form', async () => {
    await renderJoin();

    await submitJoinForm('ZZZZZZ');

    expect(screen.getByText('Session not found')).toBeVisible();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue(GUEST_NAME);
  });

  test.each([
    ['Session full', ({operator, joinSession}) => joinSession(operator.session)],
    ['Session locked', ({operator}) => operator.host.setLocked(operator.session.id, true)],
    [/^No network/, ({server}) => server.setReachable(false)],
    ['Joining…', ({server}) => server.blockRequests('joinSession')],
  ])('shows %s', async (expectedText, prepareServer) => {
    const context = await renderJoin({
      profile: buildProfile({outbound: buildEndpoint({streamId: 'news'})}),
    });
    await prepareServer(context);

    await submitJoinForm(context.code);

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe('an invite link', () => {
  test('that launches the app needs only a name and Join', async () => {
    await launchWithLink(INVITE_URL, {user: null});
    expect(screen.getByText(/Your producer can adjust your camera/)).toBeVisible();

    await fillField('Your name', GUEST_NAME);
    await pressButton('Join');

    expect(await findLiveScreen()).toBeVisible();
  });

  test('supplies the server of a build that has none', async () => {
    await launchWithLink(OTHER_SERVER_LINK, {user: null, config: {defaultServerUrl: null}});
    expect(screen.getByText(/a session on other\.example\.org/)).toBeVisible();

    await fillField('Your name', GUEST_NAME);
    await pressButton('Join');

    expect(await findLiveScreen()).toBeVisible();
  });

  test('that is cut short says so', async () => {
    await launchWithLink('cueline://join/K7M');

    expect(screen.getByText('That invite link is incomplete')).toBeVisible();
  });

  test('for another server contacts nobody when the user declines', async () => {
    const {backend} = await launchWithLink(OTHER_SERVER_LINK);

    await pressButton('Join');
    await pressSheetButton('Cancel');

    expect(backend.requests.map(({serverUrl}) => serverUrl)).not.toContain(OTHER_SERVER_URL);
    expect(backend.getRequests('logOut')).toEqual([]);
  });

  test('for another server joins after a confirmation, without the old token', async () => {
    const {backend} = await launchWithLink(OTHER_SERVER_LINK);

    await pressButton('Join');
    await pressSheetButton('Continue');

    const [{token}] = backend.getRequests('logOut');
    expect(await findLiveScreen()).toBeVisible();
    expect(backend.requests).not.toContainEqual(
      expect.objectContaining({serverUrl: OTHER_SERVER_URL, token}),
    );
  });

  test('opens Join in the running app', async () => {
    const {services, runAction} = createStudio();
    await renderApp({services});

    await runAction(() => services.links.openUrl(INVITE_URL));

    expect(getCodeField()).toHaveDisplayValue('K7M4QX');
  });

  test('stays open when the server has deleted the returning guest', async () => {
    const {services, runAction} = createStudio({links: createFakeLinks(INVITE_URL)});
    const createApiClient = jest.spyOn(services, 'createApiClient');
    await renderApp({services, user: GUEST_USER});

    await runAction(createApiClient.mock.lastCall[0].onUnauthorized);

    expect(screen.queryByRole('button', {name: 'Settings'})).toBeNull();
    expect(getCodeField()).toHaveDisplayValue('K7M4QX');
  });

  test('does not interrupt a running stream', async () => {
    const {services, runAction} = createStudio();
    await renderApp({services, profiles: [buildProfile()]});
    await goLive('Evening news');

    await runAction(() => services.links.openUrl(INVITE_URL));

    expect(screen.getByText('Stop the stream, then open the invite again.')).toBeOnTheScreen();
    expect(screen.getByRole('status', {name: 'Live'})).toBeVisible();
  });
});
