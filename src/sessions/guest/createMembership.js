import {isFuture} from 'date-fns/isFuture';

import {createStore} from '../../utils/createStore';
import {ignoreFailure} from '../../utils/ignoreFailure';
import {createKeyPair, decryptPassphrases} from '../passphraseBox';
import {createMembershipStorage} from './createMembershipStorage';
import {createSlotRequests} from './createSlotRequests';

/**
 * The one session that this user has joined as a guest. After its end, `store.membership` stays in
 * memory until `leave`, so that a running stream can continue. Background writes may fail, because
 * each `hello` repeats the ciphertext, the take-back and the end.
 */
export function createMembership({services, userId, api, socket, presence}) {
  const store = createStore({isLoaded: false, membership: null, isPresent: false, endReason: null});
  const storage = createMembershipStorage(services, userId);
  const slotRequests = createSlotRequests({services, userId, api});
  let isGrantUnconfirmed = false;
  let isLeaving = false;

  function getOpenMembership() {
    const {membership, endReason} = store.getSnapshot();
    return endReason ? null : membership;
  }

  function updateMembership(changes) {
    const membership = {...store.getSnapshot().membership, ...changes};
    store.update({membership});
    if (!isLeaving) {
      storage.writeMembership(membership).catch(ignoreFailure);
    }
  }

  function setControlTakenBack(isControlTakenBack) {
    const membership = getOpenMembership();
    if (!membership) {
      return;
    }
    const scheduleHello = () => presence.scheduleHello(membership.session.id);
    isGrantUnconfirmed = !isControlTakenBack;
    updateMembership({isControlTakenBack});
    if (isControlTakenBack) {
      socket.sendRequest('takeback').catch(scheduleHello);
    } else {
      socket.sendRequest('control:grant').then(() => (isGrantUnconfirmed = false), scheduleHello);
    }
  }

  /** Take-back wins a disagreement with the server, unless this guest has given control back since. */
  function handleEnter(participant) {
    const {isControlTakenBack} = store.getSnapshot().membership;
    if (participant.isControlTakenBack !== isControlTakenBack) {
      setControlTakenBack(!isGrantUnconfirmed);
    }
    store.update({isPresent: true});
  }

  function handleEnd(reason) {
    // `left` means that the same account left on another phone.
    store.update({isPresent: false, endReason: reason === 'left' ? 'closed' : reason});
    storage.deleteMembership().catch(ignoreFailure);
  }

  function activateMembership(membership) {
    isGrantUnconfirmed = false;
    store.update({membership, isPresent: false, endReason: null});
    presence.addSession(membership.session.id, {onEnter: handleEnter, onEnd: handleEnd});
  }

  /** An unreadable record counts as none: entering the code again restores the guest's slot. */
  async function load() {
    slotRequests.resumeLeaves();
    const membership = await storage.readMembership().catch(() => null);
    if (membership && isFuture(membership.session.expiresAt)) {
      activateMembership(membership);
    } else if (membership) {
      storage.deleteMembership().catch(ignoreFailure);
    }
    store.update({isLoaded: true});
  }

  function releaseSlot({session}) {
    presence.removeSession(session.id);
    slotRequests.leaveSession(session.id);
  }

  async function join({code, displayName}) {
    const previous = getOpenMembership();
    const isRejoin = previous?.session.code === code;
    const keyPair = isRejoin ? previous.keyPair : createKeyPair(services.getRandomBytes);
    const {publicKey} = keyPair;
    const {session, participant, profile} = await slotRequests.joinSession({
      code,
      displayName,
      publicKey,
    });
    const membership = {
      session,
      profile,
      isControlTakenBack:
        participant.isControlTakenBack || (isRejoin && previous.isControlTakenBack),
      keyPair,
      passphrases: isRejoin ? previous.passphrases : null,
    };
    await storage.writeMembership(membership);
    if (previous && !isRejoin) {
      releaseSlot(previous);
    }
    activateMembership(membership);
  }

  async function leave() {
    isLeaving = true;
    await storage.deleteMembership().finally(() => (isLeaving = false));
    const membership = getOpenMembership();
    if (membership) {
      releaseSlot(membership);
    }
    store.update({membership: null, isPresent: false, endReason: null});
  }

  socket.addListener('disconnect', () => store.update({isPresent: false}));
  socket.addListener('passphrases:update', box => {
    const membership = getOpenMembership();
    if (membership?.session.id === box.sessionId && !membership.passphrases) {
      updateMembership({passphrases: decryptPassphrases(box, membership.keyPair.secretKey)});
    }
  });

  return {
    store,
    load,
    join,
    leave,
    release: slotRequests.release,
    getOpenMembership,
    takeBackControl: () => setControlTakenBack(true),
    grantControl: () => setControlTakenBack(false),
  };
}
