import {randomUUID} from 'crypto';

import {createBroadcast} from '../../src/live/createBroadcast';
import {addPassphrases} from '../../src/profiles/profilePassphrases';
import {createSessionClient} from '../../src/sessions/createSessionClient';
import {buildEndpoint, buildProfile, buildUser} from '../fakes/builders';
import {createFakeServices} from '../fakes/createFakeServices';
import {createFakeSessionServer} from '../fakes/createFakeSessionServer';

export const PASSPHRASES = {outbound: 'send-passphrase', inbound: 'return-passphrase'};

export const ENCRYPTED_PROFILE = buildProfile({
  mode: 'duplex',
  outbound: buildEndpoint({passphrase: PASSPHRASES.outbound}),
  inbound: buildEndpoint({port: 9100, passphrase: PASSPHRASES.inbound}),
});

/** Long enough for a batched state report and a fake handshake. */
const SETTLE_DURATION_MS = 400;

/**
 * Returns factories for phones that run the app's session logic on `server`, without its screens.
 * UI tests pass an `advanceTime` that also renders.
 */
export function createHeadlessPhones({
  server = createFakeSessionServer(),
  advanceTime = jest.advanceTimersByTimeAsync,
} = {}) {
  const settle = () => advanceTime(SETTLE_DURATION_MS);

  /** Starts `action` without blocking the fake clock, and resolves to its result. */
  async function runAction(action) {
    const [result] = await Promise.all([Promise.resolve().then(action), settle()]);
    return result;
  }

  /** Pass an earlier phone to reopen the app on it. */
  async function openPhone({
    user = buildUser({id: randomUUID()}),
    services = createFakeServices(),
  } = {}) {
    const onUnauthorized = jest.fn();
    const client = await runAction(() =>
      createSessionClient({
        services: {...services, createSocket: () => server.createSocketForUser(user)},
        user,
        serverUrl: services.config.defaultServerUrl,
        api: server.createApiForUser(user),
        onUnauthorized,
      }),
    );
    return {...client, user, services, onUnauthorized};
  }

  async function openOperator(profile = buildProfile()) {
    const phone = await openPhone();
    const session = await runAction(() => phone.host.createSession(profile));
    const getGuests = () => phone.host.store.getSnapshot().guestsBySessionId[session.id];
    const getRemoteGuest = () => phone.host.getRemoteGuest(getGuests()[0]);
    const getCommand = field => getRemoteGuest().commands.store.getSnapshot()[field];

    /** Sends a command to the first guest, and resolves to its state shortly afterwards. */
    async function sendCommand(field, value) {
      await runAction(() => getRemoteGuest().commands.sendCommand(field, value));
      return getCommand(field);
    }

    return {...phone, session, getGuests, getRemoteGuest, getCommand, sendCommand};
  }

  async function joinSession({code}, {displayName = 'Mara Okafor', ...phoneOptions} = {}) {
    const phone = await openPhone(phoneOptions);
    await runAction(() => phone.guest.join({code, displayName}));
    return phone;
  }

  /** Joins `session` and does what the guest's Live screen does on opening. */
  async function openGuestLive(session, options) {
    const phone = await joinSession(session, options);
    const {guest, services} = phone;
    const {profile, passphrases} = guest.store.getSnapshot().membership;
    const onCommandApplied = jest.fn();
    const broadcast = createBroadcast({
      services,
      profile: addPassphrases(profile, passphrases),
      getOrientation: () => 'landscape',
    });
    guest.setLiveScreenActive(true);
    const detachBroadcast = await runAction(() =>
      guest.attachBroadcast(broadcast, {onCommandApplied}),
    );
    return {
      ...phone,
      broadcast,
      onCommandApplied,
      detachBroadcast,
      goLive: () => runAction(broadcast.start),
      getRunState: () => broadcast.outbound.runStore.getSnapshot().state,
    };
  }

  return {server, settle, runAction, openPhone, openOperator, joinSession, openGuestLive};
}

/** Returns the factories above, with an `operator` and the `phone` of a guest who is on Live. */
export async function openSession({profile, services} = {}) {
  const phones = createHeadlessPhones();
  const operator = await phones.openOperator(profile);
  const phone = await phones.openGuestLive(operator.session, {services});
  return {...phones, operator, phone};
}
