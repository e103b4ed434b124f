import {screen} from '@testing-library/react-native';
import {darkColors} from '../../../assets/styles/colors';
import {getOwnerKey} from '../../../src/utils/ownerKeys';
import {buildEndpoint, buildProfile} from '../../fakes/builders';
import {GUEST_USER} from '../../fakes/createFakeBackend';
import {createFakeServices} from '../../fakes/createFakeServices';
import {renderApp} from '../../renderApp';
import {
  chooseSegment,
  fillField,
  goLive,
  pickOption,
  pressButton,
  pressSheetButton,
  toggleSwitch,
} from '../../userActions';

const profile = buildProfile({outbound: buildEndpoint({passphrase: 'example-pass-01'})});

async function deleteAccount() {
  await pressButton('Delete account and all data');
  await pressSheetButton('Delete everything');
}

async function streamOnce() {
  await pressButton('Profiles');
  await goLive(profile.name);
  await pressButton('Stop');
}

test('reports an unreadable theme record', async () => {
  const services = createFakeServices();
  await services.storage.setItem('settings', '{');
  await renderApp({services});

  await pressButton('Settings');

  expect(screen.getByText('Your settings can’t be read')).toBeOnTheScreen();
});

describe('for a signed-in user', () => {
  let services;
  let backend;

  beforeEach(async () => {
    ({services, backend} = await renderApp({profiles: [profile]}));
    await pressButton('Settings');
  });

  test('shows the account', () => {
    expect(screen.getByText('dana@example.com')).toBeOnTheScreen();
  });

  test('changes the display name', async () => {
    await pressButton('Change name');
    await fillField('Your name', '  Dana   Reyes ');
    await pressSheetButton('Save');

    expect(screen.getByText('Dana Reyes')).toBeOnTheScreen();
  });

  test('a new profile starts from the default values', async () => {
    await pickOption('Frame rate', '50 fps');
    await chooseSegment('Cellular');

    await pressButton('Profiles');
    await pressButton('New profile');

    expect(screen.getByRole('button', {name: 'Frame rate'})).toHaveAccessibilityValue({
      text: '50 fps',
    });
    expect(screen.getByLabelText('Latency')).toHaveDisplayValue('2000');
  });

  test('the chosen theme applies after a restart', async () => {
    await chooseSegment('Dark');
    screen.unmount();

    await renderApp({services});

    expect(screen.getByRole('heading', {name: 'Profiles'})).toHaveStyle({color: darkColors.text});
  });

  test('a setting that cannot be saved says so', async () => {
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk full'));

    await toggleSwitch('Share diagnostics');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
  });

  test('no diagnostics are sent by default', async () => {
    await streamOnce();

    expect(backend.getRequests('sendDiagnostics')).toEqual([]);
  });

  test('one diagnostics record is sent per run once sharing is on', async () => {
    await toggleSwitch('Share diagnostics');

    await streamOnce();

    expect(backend.getRequests('sendDiagnostics').flatMap(({args}) => args)).toEqual([
      {
        appVersion: '1.0.0',
        platform: 'ios',
        mode: 'streamer',
        codec: 'h264',
        durationSec: 2,
        reconnectCount: 0,
        errorCode: null,
      },
    ]);
  });

  test('signing out leads to Sign-in', async () => {
    await pressButton('Sign out');
    await pressSheetButton('Sign out now');

    expect(screen.getByRole('button', {name: 'Send code'})).toBeOnTheScreen();
  });

  test('deleting the account asks first', async () => {
    await pressButton('Delete account and all data');

    expect(screen.getByRole('heading', {name: 'Delete your account?'})).toBeOnTheScreen();
    expect(backend.getRequests('deleteMe')).toEqual([]);
  });

  test('deleting the account removes its profiles and secrets', async () => {
    await deleteAccount();

    expect(await services.storage.getAllKeys()).toEqual(['account']);
    expect(await services.secretStore.listKeys()).toEqual([]);
  });

  test('a failed deletion says why and keeps the data', async () => {
    const keysBefore = await services.storage.getAllKeys();
    backend.setReachable(false);

    await deleteAccount();

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t delete. No network/);
    expect(await services.storage.getAllKeys()).toEqual([
      ...keysBefore,
      getOwnerKey(profile.ownerId, 'pendingDeletion'),
    ]);
  });
});

describe('for an anonymous guest', () => {
  beforeEach(async () => {
    await renderApp({user: GUEST_USER});
    await pressButton('Settings');
  });

  test('offers no profile defaults', () => {
    expect(screen.getByRole('heading', {name: 'Theme'})).toBeOnTheScreen();
    expect(screen.queryByRole('heading', {name: 'Defaults for new profiles'})).toBeNull();
  });

  test('deleting the data leads to Sign-in', async () => {
    await pressButton('Delete my data');
    await pressSheetButton('Delete everything');

    expect(screen.getByRole('button', {name: 'Send code'})).toBeOnTheScreen();
  });
});
