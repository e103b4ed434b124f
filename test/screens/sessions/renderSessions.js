import {buildProfile} from '../../fakes/builders';
import {createFakeServices} from '../../fakes/createFakeServices';
import {advanceTime, renderApp} from '../../renderApp';
import {createHeadlessPhones} from '../../sessions/headlessPhones';
import {fillField, pressButton, pressSheetButton} from '../../userActions';

export const GUEST_NAME = 'Mara Okafor';

/** Returns the rendered phone's `services`, and factories for other phones on its server. */
export function createStudio(serviceOverrides) {
  const services = createFakeServices(serviceOverrides);
  return {services, ...createHeadlessPhones({server: services.backend.sessionServer, advanceTime})};
}

export async function renderSessionsTab({
  studio = createStudio(),
  profiles = [buildProfile()],
} = {}) {
  await renderApp({services: studio.services, profiles});
  await pressButton('Sessions');
  return studio;
}

/** Renders the operator's phone on the screen of a new session. */
export async function renderSession(profile = buildProfile()) {
  const studio = await renderSessionsTab({profiles: [profile]});
  await pressButton('New session');
  await pressSheetButton('Create session');
  const [{id}] = studio.services.backend.getRequests('createSession')[0].args;
  return {...studio, session: studio.server.getRecord(id).session};
}

export async function submitJoinForm(code, name = GUEST_NAME) {
  await fillField('Session code', code);
  await fillField('Your name', name);
  await pressButton('Join');
}

/** Renders a signed-out phone on Join, while another phone hosts a session with `profile`. */
export async function renderJoin({profile, studio = createStudio()} = {}) {
  const operator = await studio.openOperator(profile);
  await renderApp({services: studio.services, user: null});
  await pressButton('Join as guest');
  return {...studio, operator, code: operator.session.code};
}

export async function renderGuestLive(profile) {
  const context = await renderJoin({profile});
  await submitJoinForm(context.code);
  await context.settle();
  return context;
}
