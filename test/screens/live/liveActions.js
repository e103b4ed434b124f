import {act, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {buildProfile} from '../../fakes/builders';
import {createFakeServices} from '../../fakes/createFakeServices';
import {advanceTime, renderApp} from '../../renderApp';
import {CONNECT_MS} from '../../streaming/streamFixtures';
import {pressButton} from '../../userActions';

const PORTRAIT = {width: 390, height: 844};
export const LANDSCAPE = {width: 844, height: 390};

export const getStateChip = name => screen.getByRole('status', {name});

/** Runs `changeDevice`, which acts on a fake service, and renders the result. */
export const simulateDevice = changeDevice => act(async () => changeDevice());

export const performGesture = (testID, events) =>
  simulateDevice(() => fireGestureHandler(getByGestureTestId(testID), events));

export function setWindowSize(size) {
  return simulateDevice(() => Dimensions.set({window: {...size, scale: 3, fontScale: 1}}));
}

/** Taps `profile` on Profiles, and returns the services. */
export async function openProfile({profile = buildProfile(), ...serviceOverrides} = {}) {
  const services = createFakeServices(serviceOverrides);
  await setWindowSize(PORTRAIT);
  await renderApp({services, profiles: [profile]});
  await pressButton(profile.name);
  await advanceTime(CONNECT_MS);
  return services;
}

export async function goLive(options) {
  const services = await openProfile(options);
  await pressButton('Go Live');
  await advanceTime(CONNECT_MS);
  return services;
}
