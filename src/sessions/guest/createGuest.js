import {isRunActive} from '../../live/runState';
import {addPassphrases} from '../../profiles/profilePassphrases';
import {createStore} from '../../utils/createStore';
import {bindValue, combineCleanups} from '../../utils/storeBindings';
import {createCommandExecutor} from './createCommandExecutor';
import {createCountdown} from './createCountdown';
import {createMembership} from './createMembership';
import {reportParticipantState, reportTelemetry} from './reportStatus';

const INITIAL_SCREEN_STATE = {
  isLiveScreenActive: false,
  isTallyEnabled: false,
  cueText: '',
  countdownSec: null,
};

/** The ParticipantState of a guest whose Live screen is closed. */
const DETACHED_STATE = {runState: 'idle', isLiveScreenActive: false};

/**
 * The guest's side: the membership, and the link between the session and the Live screen's
 * broadcast. `screenStore` holds what the operator shows on that screen.
 */
export function createGuest(dependencies) {
  const {services, socket, presence} = dependencies;
  const membership = createMembership(dependencies);
  const {store} = membership;
  const screenStore = createStore(INITIAL_SCREEN_STATE);
  const countdown = createCountdown(countdownSec => screenStore.update({countdownSec}));
  const executeCommand = createCommandExecutor({store, screenStore, countdown, presence});
  let attachment = null;

  async function handleCommand(command) {
    try {
      await executeCommand(command, attachment?.broadcast);
    } catch (error) {
      const reason = typeof error.code === 'string' ? error.code : 'COMMAND_FAILED';
      socket.sendEvent('command:result', {id: command.id, status: 'rejected', reason});
      return;
    }
    attachment?.stateReporter.flushState();
    socket.sendEvent('command:result', {id: command.id, status: 'applied', reason: null});
    attachment?.onCommandApplied(command);
  }

  function reportDetachedState() {
    if (!attachment && store.getSnapshot().isPresent) {
      socket.sendEvent('participant:state', DETACHED_STATE);
    }
  }

  function isControlGranted() {
    return membership.getOpenMembership()?.isControlTakenBack === false;
  }

  function isRemoteStartAllowed() {
    const {isPresent} = store.getSnapshot();
    return isPresent && isControlGranted() && screenStore.getSnapshot().isLiveScreenActive;
  }

  /** Applies the session's passphrases and its end to `broadcast`. Returns the unbind function. */
  function bindBroadcast(broadcast) {
    const {profile} = store.getSnapshot().membership;
    const {runStore} = broadcast.outbound;
    return combineCleanups([
      bindValue(
        [store],
        () => membership.getOpenMembership()?.passphrases,
        passphrases => passphrases && broadcast.setEndpoints(addPassphrases(profile, passphrases)),
      ),
      bindValue(
        [store],
        () => store.getSnapshot().endReason === 'removed',
        isRemoved => {
          if (isRemoved) {
            broadcast.stop();
            broadcast.inbound?.stop();
          }
        },
      ),
      runStore.subscribe(run => {
        if (isRunActive(run)) {
          countdown.finish();
        } else {
          screenStore.update({isTallyEnabled: false});
        }
      }),
    ]);
  }

  /** Puts `broadcast` under the session's control until the returned function is called. */
  function attachBroadcast(broadcast, {onCommandApplied}) {
    const sources = {services, socket, store, screenStore, broadcast};
    const stateReporter = reportParticipantState(sources);
    attachment = {broadcast, stateReporter, onCommandApplied};
    return combineCleanups([
      stateReporter.stop,
      reportTelemetry(sources),
      bindBroadcast(broadcast),
      () => {
        attachment = null;
        reportDetachedState();
      },
    ]);
  }

  socket.addListener('command', handleCommand);
  bindValue([store], () => store.getSnapshot().isPresent, reportDetachedState);
  bindValue(
    [store, screenStore],
    isRemoteStartAllowed,
    isAllowed => isAllowed || countdown.cancel(),
  );
  bindValue([store], isControlGranted, () => {
    // An operator without control could never clear these.
    screenStore.update({isTallyEnabled: false, cueText: ''});
  });

  return {
    ...membership,
    screenStore,
    attachBroadcast,
    cancelCountdown: countdown.cancel,
    setLiveScreenActive: isLiveScreenActive => screenStore.update({isLiveScreenActive}),
  };
}
