import {screen} from '@testing-library/react-native';
import {createFakePermissions} from '../../fakes/createFakeServices';
import {pressButton} from '../../userActions';
import {openProfile, simulateDevice} from './liveActions';

const UNDETERMINED = {camera: 'undetermined', microphone: 'undetermined'};

const openWithPermissions = statuses => openProfile({permissions: createFakePermissions(statuses)});
const getGoLiveButton = () => screen.getByRole('button', {name: 'Go Live'});

test('explains the permissions before the system asks for them', async () => {
  const {permissions} = await openWithPermissions(UNDETERMINED);

  expect(screen.getByText(/needs your camera and microphone/)).toBeVisible();
  expect(permissions.statuses).toEqual(UNDETERMINED);
});

test('enables Go Live once both permissions are granted', async () => {
  await openWithPermissions(UNDETERMINED);

  await pressButton('Continue');

  expect(getGoLiveButton()).toBeEnabled();
});

test('offers device settings after a refusal in the system dialog', async () => {
  const {permissions} = await openWithPermissions(UNDETERMINED);
  permissions.answers.microphone = 'denied';

  await pressButton('Continue');

  expect(screen.getByRole('button', {name: 'Open device settings'})).toBeVisible();
});

test('acceptance check 11: a denied camera shows a settings link and disables Go Live', async () => {
  const {permissions} = await openWithPermissions({camera: 'denied'});

  await pressButton('Open device settings');

  expect(permissions.openSettings).toHaveBeenCalledTimes(1);
  expect(getGoLiveButton()).toBeDisabled();
});

test('notices a permission that was granted in device settings', async () => {
  const {permissions, appState} = await openWithPermissions({camera: 'denied'});
  await simulateDevice(() => appState.update({isForeground: false}));
  permissions.statuses.camera = 'granted';

  await simulateDevice(() => appState.update({isForeground: true}));

  expect(getGoLiveButton()).toBeEnabled();
});
