import {act, render} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {App} from '../App';
import {writeAccount} from '../src/account/accountStorage';
import {createProfileRepository} from '../src/profiles/createProfileRepository';
import {buildUser} from './fakes/builders';
import {createFakeServices} from './fakes/createFakeServices';

const PHONE_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

/** Advances the fake clock, and renders what its timers and pending promises change. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the app on a phone where `user` is signed in (null: nobody is added) and has saved `profiles`. */
export async function renderApp({
  services = createFakeServices(),
  user = buildUser(),
  profiles = [],
} = {}) {
  if (user) {
    await writeAccount(services, {
      serverUrl: services.config.defaultServerUrl,
      ...services.backend.issueToken(user),
    });
    const repository = createProfileRepository(services, user.id);
    for (const profile of profiles) {
      await repository.saveProfile(profile);
    }
  }
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await advanceTime(0);
  return {services, backend: services.backend};
}
