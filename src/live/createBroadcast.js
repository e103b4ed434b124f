import {isPassphraseMissing} from '../streaming/connection/socketOptions';
import {createOutboundStream} from '../streaming/createOutboundStream';
import {CodedError} from '../utils/CodedError';
import {createStore} from '../utils/createStore';
import {createTaskQueue} from '../utils/createTaskQueue';
import {createUuid} from '../utils/createUuid';
import {bindValue, combineCleanups} from '../utils/storeBindings';
import {bindConnectionAlert} from './bindConnectionAlert';
import {bindRunResources} from './bindRunResources';
import {DEFAULT_CAMERA_STATE} from './cameraState';
import {createCapture} from './createCapture';
import {createMediaAccess} from './createMediaAccess';
import {createMicrophone} from './createMicrophone';
import {createReturnFeed} from './createReturnFeed';
import {isRunActive} from './runState';
import {validateSetting} from './validateSetting';

function createBroadcastStore(profile, position) {
  return createStore({
    runId: null,
    requestedVideo: profile.video,
    effectiveVideo: profile.video,
    fallbackApplied: [],
    latencyMs: profile.outbound.latencyMs,
    camera: {...DEFAULT_CAMERA_STATE, position},
    capabilities: null,
    isReady: false,
    hasCameraFailed: false,
    isInPhoneCall: false,
    isReturnMuted: false,
  });
}

/**
 * Returns everything that one Live screen runs: camera, microphone, outbound stream and, in Duplex,
 * the return feed. `profile` includes its passphrases. `getOrientation` is read at each start.
 *
 * `start` and `applySetting` wait for a busy camera. Their optional `assertAllowed` runs after that
 * wait, and cancels the change by throwing.
 */
export function createBroadcast({
  services,
  profile,
  getOrientation,
  initialPosition = DEFAULT_CAMERA_STATE.position,
}) {
  const {appState, engine, haptics, network} = services;
  const isDuplex = profile.mode === 'duplex';
  const enqueue = createTaskQueue();
  let endpoints = {outbound: profile.outbound, inbound: profile.inbound};
  let stopCount = 0;
  let isReleased = false;

  const store = createBroadcastStore(profile, initialPosition);
  const sender = engine.createSender({
    onCodecFailure: () => outbound.fail('ENCODER_FAILED'),
    onAudioInterruption: isInterrupted => microphone.setInterrupted(isInterrupted),
  });
  const outbound = createOutboundStream({engine, network, sender});
  const {runStore} = outbound;
  const mediaAccess = createMediaAccess(services);
  const microphone = createMicrophone({services, sender, store, runStore, mediaAccess, isDuplex});
  const capture = createCapture({services, sender, outbound, store});
  const returnFeed = isDuplex ? createReturnFeed({services, store}) : null;

  function isCameraAllowed() {
    return mediaAccess.isGranted() && appState.getSnapshot().isForeground;
  }

  /** Starts or stops the camera to match the app's state. Also retries a camera that failed. */
  function syncCamera() {
    return enqueue(() => {
      if (isReleased) {
        return undefined;
      }
      return isCameraAllowed() ? capture.startCamera() : capture.stopCamera();
    });
  }

  function start({assertAllowed} = {}) {
    const initialStopCount = stopCount;
    return enqueue(() => {
      assertAllowed?.();
      if (stopCount !== initialStopCount) {
        throw new CodedError('START_CANCELLED', 'stop() was called before the queued start');
      }
      if (!isRunActive(runStore.getSnapshot())) {
        startRun();
      }
    });
  }

  function startRun() {
    capture.assertReady();
    const {effectiveVideo, latencyMs} = store.getSnapshot();
    const endpoint = {...endpoints.outbound, latencyMs};
    if (isPassphraseMissing(endpoint)) {
      throw new CodedError('PASSPHRASE_MISSING', 'The outbound endpoint has no passphrase');
    }
    store.update({runId: createUuid(services.getRandomBytes)});
    outbound.start({
      endpoint,
      video: effectiveVideo,
      audio: profile.audio,
      orientation: getOrientation(),
    });
    startReturnFeed();
  }

  function stop() {
    stopCount += 1;
    outbound.stop();
  }

  function startReturnFeed() {
    returnFeed?.ensureStarted(endpoints.inbound);
  }

  function setEndpoints(nextEndpoints) {
    endpoints = nextEndpoints;
    if (!isReleased && returnFeed?.inbound.runStore.getSnapshot().state === 'idle') {
      startReturnFeed();
    }
  }

  async function setLatencyMs(latencyMs) {
    await outbound.setLatencyMs(latencyMs);
    store.update({latencyMs});
  }

  function applyQueuedSetting(field, value) {
    switch (field) {
      case 'latencyMs':
        return setLatencyMs(value);
      case 'position':
        return capture.switchCamera(value);
      case 'codec':
      case 'resolution':
      case 'fps':
      case 'bitrateKbps':
        return capture.setVideoField(field, value);
      default:
        return capture.setControlField(field, value);
    }
  }

  async function applySetting(field, value, {assertAllowed} = {}) {
    validateSetting(field, value);
    if (field === 'micMuted') {
      // Synchronous, so that muting never waits for a slow camera.
      return microphone.setMuted(value);
    }
    return enqueue(() => {
      assertAllowed?.();
      return applyQueuedSetting(field, value);
    });
  }

  const unbind = combineCleanups([
    bindValue([mediaAccess.store, appState], isCameraAllowed, syncCamera),
    bindValue(
      [store, appState],
      () => !store.getSnapshot().isReady || !appState.getSnapshot().isForeground,
      isEnabled => sender.setBlackVideo(isEnabled),
    ),
    bindRunResources({services, runStore, usesMicrophone: true}),
    bindConnectionAlert({haptics, runStore}),
  ]);
  startReturnFeed();

  function release() {
    isReleased = true;
    stop();
    unbind();
    mediaAccess.release();
    microphone.release();
    returnFeed?.release();
    enqueue(capture.release);
  }

  return {
    store,
    outbound,
    inbound: returnFeed?.inbound ?? null,
    mediaAccess,
    cameraSession: capture.session,
    start,
    stop,
    setEndpoints,
    applySetting,
    getAudioLevels: () => sender.getAudioLevels(),
    retryCamera: syncCamera,
    retryReturnFeed: startReturnFeed,
    setReturnMuted: isMuted => returnFeed.setMuted(isMuted),
    release,
  };
}
