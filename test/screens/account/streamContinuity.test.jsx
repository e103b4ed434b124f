import {act, screen} from '@testing-library/react-native';
import {buildProfile} from '../../fakes/builders';
import {MAILED_CODE} from '../../fakes/createFakeBackend';
import {createFakeServices} from '../../fakes/createFakeServices';
import {advanceTime, renderApp} from '../../renderApp';
import {fillField, goLive, pressButton} from '../../userActions';

const profile = buildProfile();

/** Returns a function that delivers a 401 for the current token. */
async function renderWithRevocableToken() {
  const services = createFakeServices();
  const createApiClient = jest.spyOn(services, 'createApiClient');
  await renderApp({services, profiles: [profile]});
  return async () => {
    act(() => createApiClient.mock.lastCall[0].onUnauthorized());
    await advanceTime(1000);
  };
}

test('a signed-in user goes live while the server is unreachable', async () => {
  const services = createFakeServices();
  services.backend.setReachable(false);
  await renderApp({services, profiles: [profile]});

  await goLive(profile.name);

  expect(screen.getByRole('status', {name: 'Live'})).toBeOnTheScreen();
});

test('a token that was revoked while the app was closed leads to Sign-in', async () => {
  const {services, backend} = await renderApp();
  screen.unmount();
  backend.revokeTokens();

  await renderApp({services, user: null});

  expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
});

test('profiles survive a revoked token', async () => {
  const revokeToken = await renderWithRevocableToken();
  await revokeToken();

  await fillField('E-mail', 'dana@example.com');
  await pressButton('Send code');
  await fillField('Sign-in code', MAILED_CODE);

  expect(await screen.findByRole('button', {name: profile.name})).toBeOnTheScreen();
});

describe('a token that is revoked while live', () => {
  beforeEach(async () => {
    const revokeToken = await renderWithRevocableToken();
    await goLive(profile.name);
    await revokeToken();
  });

  test('does not stop the stream', () => {
    expect(screen.getByRole('status', {name: 'Live'})).toBeOnTheScreen();
  });

  test('leads to Sign-in after Stop', async () => {
    await pressButton('Stop');

    expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
  });
});
