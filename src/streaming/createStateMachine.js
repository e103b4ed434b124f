import {createStore} from '../utils/createStore';
import {createTransport} from './connection/createTransport';
import {isPassphraseMissing} from './connection/socketOptions';
import {ATTEMPT_RESET_MS, getRetryDelayMs, isRetryable, MAX_RETRY_COUNT} from './retryPolicy';

const IDLE_RUN = {
  state: 'idle',
  startedAt: null,
  lastError: null,
  errorDetail: null,
  attemptCount: 0,
  reconnectCount: 0,
  isOffline: false,
  isWaitingForCaller: false,
};

/**
 * The run states of a sender or a receiver. `direction` supplies what differs between the two:
 * `isSender`, `getActivityCount(stats)`, `setConnection(connection)`, `onEnd()`, and optionally
 * `onStart(settings)` and its own `idleFields` for `runStore`.
 *
 * A subscriber may call `stop()` or `start()`, so each transition updates `runStore` last.
 */
export function createStateMachine({engine, network, direction}) {
  const idleRun = {...IDLE_RUN, ...direction.idleFields};
  const runStore = createStore(idleRun);
  const {isSender} = direction;

  let endpoint = null;
  let transport = null;
  let unsubscribeNetwork = null;
  let attemptResetTimer = null;
  let hasConnected = false;
  let hasMedia = false;

  const isRunning = () => endpoint !== null;
  const isListener = () => endpoint.callMode === 'listener';

  function enterLive(changes) {
    hasMedia = true;
    clearTimeout(attemptResetTimer);
    attemptResetTimer = setTimeout(() => runStore.update({attemptCount: 0}), ATTEMPT_RESET_MS);
    runStore.update({
      state: 'live',
      startedAt: runStore.getSnapshot().startedAt ?? Date.now(),
      lastError: null,
      isOffline: false,
      isWaitingForCaller: false,
      ...changes,
    });
  }

  function enterReconnecting(changes) {
    const {state, reconnectCount} = runStore.getSnapshot();
    clearTimeout(attemptResetTimer);
    runStore.update({
      state: 'reconnecting',
      reconnectCount: state === 'live' ? reconnectCount + 1 : reconnectCount,
      ...changes,
    });
  }

  function handleActiveConnection() {
    if (hasMedia) {
      enterLive();
    } else {
      runStore.update({isOffline: false, isWaitingForCaller: false});
    }
  }

  function handleConnected() {
    hasConnected = true;
    hasMedia = isSender;
    handleActiveConnection();
  }

  function handleFailure(errorCode) {
    const {attemptCount} = runStore.getSnapshot();
    if (!isRetryable(errorCode, {isSender, hasConnected}) || attemptCount >= MAX_RETRY_COUNT) {
      fail(errorCode);
    } else if (isListener()) {
      enterReconnecting({lastError: errorCode, isWaitingForCaller: true});
    } else {
      transport.scheduleConnect(getRetryDelayMs(attemptCount));
      enterReconnecting({lastError: errorCode, attemptCount: attemptCount + 1});
    }
  }

  /** Connects at once when online. It spends no attempt either way. */
  function connectWhenOnline() {
    const {isOnline} = network.getSnapshot();
    transport.suspend();
    if (isOnline) {
      transport.connect();
    }
    const changes = {isOffline: !isOnline, isWaitingForCaller: isOnline && isListener()};
    if (isOnline && runStore.getSnapshot().state === 'connecting') {
      runStore.update(changes);
    } else {
      enterReconnecting(changes);
    }
  }

  function handleNetworkChange({isOnline, networkId}, previous) {
    if (transport && (isOnline !== previous.isOnline || networkId !== previous.networkId)) {
      connectWhenOnline();
    }
  }

  function disconnect() {
    transport?.close();
    transport = null;
  }

  function endRun() {
    if (!isRunning()) {
      return;
    }
    endpoint = null;
    clearTimeout(attemptResetTimer);
    unsubscribeNetwork();
    disconnect();
    direction.onEnd();
  }

  function fail(errorCode, errorDetail = null) {
    if (!isRunning()) {
      return;
    }
    endRun();
    runStore.update({
      state: 'error',
      lastError: errorCode,
      errorDetail,
      isOffline: false,
      isWaitingForCaller: false,
    });
  }

  return {
    runStore,
    isRunning,
    disconnect,
    fail,

    /** Enters Connecting from Idle or Error, and passes `settings` to `direction.onStart`. */
    start(settings) {
      if (isRunning()) {
        return;
      }
      if (isPassphraseMissing(settings.endpoint)) {
        runStore.update({...idleRun, state: 'error', lastError: 'PASSPHRASE_MISSING'});
        return;
      }
      endpoint = settings.endpoint;
      hasConnected = false;
      unsubscribeNetwork = network.subscribe(handleNetworkChange);
      direction.onStart?.(settings);
      runStore.update({...idleRun, state: 'connecting'});
    },

    /** Opens the run's sockets, unless they are open. */
    connect(endpointChanges) {
      if (!isRunning() || transport) {
        return;
      }
      endpoint = {...endpoint, ...endpointChanges};
      transport = createTransport({
        engine,
        endpoint,
        direction,
        onConnected: handleConnected,
        onResumed: handleActiveConnection,
        onFailure: handleFailure,
      });
      connectWhenOnline();
    },

    /** A receiver is Live from the first frame of each connection. */
    reportFirstFrame(changes) {
      hasMedia = true;
      if (transport?.isActive()) {
        enterLive(changes);
      } else if (isRunning()) {
        runStore.update(changes);
      }
    },

    stop() {
      endRun();
      runStore.update(idleRun);
    },
  };
}
