import {combineCleanups} from '../../utils/storeBindings';

const TELEMETRY_INTERVAL_MS = 1000;

/** A pinch or a slider changes the state on every frame, which the server would rate-limit. */
const STATE_BATCH_DELAY_MS = 100;

function buildParticipantState({services, screenStore, broadcast}) {
  const {state, attemptCount, lastError} = broadcast.outbound.runStore.getSnapshot();
  const {effectiveVideo, latencyMs, camera, capabilities, isReady, isInPhoneCall} =
    broadcast.store.getSnapshot();
  const {batteryPct, isCharging, thermalState} = services.deviceStatus.getSnapshot();
  const {isTallyEnabled, cueText, isLiveScreenActive} = screenStore.getSnapshot();
  return {
    runState: state,
    attemptCount,
    lastError,
    effectiveVideo,
    latencyMs,
    camera,
    capabilities,
    isCameraReady: isReady,
    isInPhoneCall,
    batteryPct,
    isCharging,
    thermalState,
    isTallyEnabled,
    cueText,
    isLiveScreenActive,
  };
}

/** An idle phone reports zeros and its audio level, which allows a sound check before the start. */
function buildTelemetry({store, outbound, inbound, getAudioLevels}) {
  const {runId, camera} = store.getSnapshot();
  const sent = outbound.telemetryStore.getSnapshot().latest;
  const received = inbound?.telemetryStore.getSnapshot().latest;
  const {leftDb, rightDb} = getAudioLevels();
  return {
    runId,
    sendKbps: sent?.sendKbps ?? 0,
    recvKbps: received?.recvKbps ?? 0,
    rttMs: sent?.rttMs ?? 0,
    lossPct: sent?.lossPct ?? 0,
    dropped: sent?.dropped ?? 0,
    fps: sent?.fps,
    targetBitrateKbps: sent?.targetBitrateKbps,
    latencyMs: sent?.latencyMs,
    linkHealth: sent?.linkHealth,
    audioLevelDb: camera.micMuted ? null : Math.round(Math.max(leftDb, rightDb)),
  };
}

/** Sends `participant:state` on each change and after each `hello`. `flushState` skips the batch delay. */
export function reportParticipantState(sources) {
  const {services, socket, store, screenStore, broadcast} = sources;
  let sentJson = null;
  let timer = null;

  function clearTimer() {
    clearTimeout(timer);
    timer = null;
  }

  function flushState() {
    clearTimer();
    const state = buildParticipantState(sources);
    const json = JSON.stringify(state);
    if (store.getSnapshot().isPresent && json !== sentJson) {
      sentJson = json;
      socket.sendEvent('participant:state', state);
    }
  }

  function scheduleFlush() {
    if (store.getSnapshot().isPresent) {
      timer ??= setTimeout(flushState, STATE_BATCH_DELAY_MS);
    } else {
      sentJson = null;
    }
  }

  const {runStore} = broadcast.outbound;
  const stores = [store, screenStore, broadcast.store, runStore, services.deviceStatus];
  const unsubscribes = stores.map(sourceStore => sourceStore.subscribe(scheduleFlush));
  scheduleFlush();
  return {flushState, stop: combineCleanups([...unsubscribes, clearTimer])};
}

/** Sends `telemetry` once a second until the returned function is called. */
export function reportTelemetry({socket, store, broadcast}) {
  const timer = setInterval(() => {
    if (store.getSnapshot().isPresent) {
      socket.sendEvent('telemetry', buildTelemetry(broadcast));
    }
  }, TELEMETRY_INTERVAL_MS);
  return () => clearInterval(timer);
}
