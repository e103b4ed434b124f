import {screen} from '@testing-library/react-native';
import {MAILED_CODE} from '../../fakes/createFakeBackend';
import {createFakeServices} from '../../fakes/createFakeServices';
import {advanceTime, renderApp} from '../../renderApp';
import {fillField, pressButton, pressSheetButton} from '../../userActions';

async function requestCode(email = 'dana@example.com') {
  await fillField('E-mail', email);
  await pressButton('Send code');
}

async function submitServerAddress(address) {
  await pressButton('Change server');
  await fillField('Server address', address);
  await pressSheetButton('Use this server');
}

describe('with a default server', () => {
  let backend;

  beforeEach(async () => {
    ({backend} = await renderApp({user: null}));
  });

  test('a pasted code signs in and leads to Profiles', async () => {
    await requestCode();
    await fillField('Sign-in code', ` ${MAILED_CODE.slice(0, 3)} ${MAILED_CODE.slice(3)} `);

    expect(screen.getByRole('heading', {name: 'Profiles'})).toBeOnTheScreen();
  });

  test('an invalid e-mail address shows an inline error', async () => {
    await requestCode('dana@');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an e-mail address/);
  });

  test('slow mail shows "Sending…"', async () => {
    backend.setNextResponse('requestCode', () => new Promise(() => {}));

    await requestCode();

    expect(screen.getByRole('button', {name: 'Sending…'})).toBeDisabled();
  });

  test('slow mail does not open the code screen over Join', async () => {
    backend.setNextResponse('requestCode', () => new Promise(resolve => setTimeout(resolve, 5000)));
    await requestCode();
    await pressButton('Join as guest');

    await advanceTime(5000);

    expect(screen.getByRole('heading', {name: 'Join a session'})).toBeVisible();
  });

  test.each([
    [{code: 'NETWORK_ERROR'}, /No network/],
    [{code: 'RATE_LIMITED', retryAfterSec: 600}, /Try again in 10 minutes/],
    [{code: 'MAIL_FAILED'}, /couldn’t send the e-mail/],
  ])('a code request that fails with %j says why', async (error, expectedText) => {
    backend.failNextRequest('requestCode', error);

    await requestCode();

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  });

  test('a wrong code shows an inline error', async () => {
    await requestCode();
    await fillField('Sign-in code', '000000');

    expect(screen.getByRole('alert')).toHaveTextContent(/wrong or has expired/);
  });

  test('the resend is unavailable during its countdown', async () => {
    await requestCode();
    await advanceTime(29_000);

    expect(screen.getByRole('button', {name: 'Resend in 1 s'})).toBeDisabled();
  });

  test('a code can be sent again after 30 s', async () => {
    await requestCode();
    await advanceTime(30_000);
    await pressButton('Resend code');

    expect(backend.getRequests('requestCode')).toHaveLength(2);
  });

  test('"Join as guest" leads to Join', async () => {
    await pressButton('Join as guest');

    expect(screen.getByRole('heading', {name: 'Join a session'})).toBeOnTheScreen();
  });

  test('requests go to the changed server', async () => {
    await submitServerAddress(' Studio.Example.com/ ');
    await requestCode();

    expect(backend.getRequests('requestCode')).toMatchObject([
      {serverUrl: 'https://studio.example.com'},
    ]);
  });

  test('a release build refuses an HTTP server', async () => {
    await submitServerAddress('http://studio.example.com');

    expect(screen.getByRole('alert')).toHaveTextContent(/must start with https/);
  });

  test('an address without a Cueline server is refused', async () => {
    backend.failNextRequest('getHealth', {code: 'UNEXPECTED_RESPONSE'});

    await submitServerAddress('www.example.com');

    expect(screen.getByRole('alert')).toHaveTextContent(/No Cueline server answered/);
  });
});

test('a build without a default server asks for one', async () => {
  const services = createFakeServices();
  services.config.defaultServerUrl = null;

  await renderApp({services, user: null});

  expect(screen.getByRole('button', {name: 'Choose your server'})).toBeOnTheScreen();
});
