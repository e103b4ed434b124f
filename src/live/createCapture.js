import {resolveVideoConfig} from '../streaming/resolveVideoConfig';
import {CodedError} from '../utils/CodedError';
import {getCameraControl, restoreCameraControls} from './cameraControls';
import {CAMERA_POSITIONS, getControlChanges, getSwitchChanges} from './cameraState';

const UNSUPPORTED_VIDEO_CODES = {
  codec: 'UNSUPPORTED_CODEC',
  resolution: 'UNSUPPORTED_RESOLUTION',
  fps: 'UNSUPPORTED_FPS',
  bitrateKbps: 'BITRATE_ABOVE_CAP',
};

const CAMERA_FORMAT_FIELDS = ['resolution', 'fps'];

function throwCameraError(cause) {
  throw new CodedError('CAMERA_FAILED', cause.message);
}

/**
 * Keeps the camera and the encoder on one video format. `store` changes only after the device has.
 * Calls must not overlap: the broadcast queues them.
 */
export function createCapture({services, sender, outbound, store}) {
  const session = services.camera.createSession(sender, {onError: reportFailure});
  let capabilitiesByPosition = null;

  function reportFailure() {
    store.update({isReady: false, hasCameraFailed: true});
  }

  function getPositions() {
    return CAMERA_POSITIONS.filter(position => capabilitiesByPosition[position]);
  }

  /** Returns the store fields that follow from running `requestedVideo` on a camera. */
  function resolveFormat(position, requestedVideo) {
    const {codecs} = services.engine.getCapabilities();
    const capabilities = {codecs, positions: getPositions(), ...capabilitiesByPosition[position]};
    return {capabilities, requestedVideo, ...resolveVideoConfig(requestedVideo, capabilities)};
  }

  /** Reads the latest state, because `micMuted` can change while the camera is busy. */
  function mergeCamera(changes) {
    return {...store.getSnapshot().camera, ...changes};
  }

  /** Resolves to the CameraState changes that took effect. */
  async function configureCamera(cameraChanges, {resolution, fps}) {
    const camera = mergeCamera(cameraChanges);
    await session.configure({position: camera.position, resolution, fps});
    await session.setActive(true);
    return {...cameraChanges, ...(await restoreCameraControls(session, camera))};
  }

  async function startCamera() {
    try {
      capabilitiesByPosition ??= await services.camera.getCapabilities();
      const {camera, requestedVideo} = store.getSnapshot();
      const position = capabilitiesByPosition[camera.position]
        ? camera.position
        : getPositions()[0];
      if (!position) {
        reportFailure();
        return;
      }
      const format = resolveFormat(position, requestedVideo);
      const appliedChanges = await configureCamera({position}, format.effectiveVideo);
      store.update({
        ...format,
        camera: mergeCamera(appliedChanges),
        isReady: true,
        hasCameraFailed: false,
      });
    } catch {
      reportFailure();
    }
  }

  async function stopCamera() {
    store.update({isReady: false});
    await session.setActive(false).catch(reportFailure);
  }

  /** Moves the camera and the encoder to `format`, or returns the camera to the stored one. */
  async function changeFormat(format, cameraChanges = {}) {
    const previous = store.getSnapshot();
    const {effectiveVideo} = format;
    const hasChanged = field => effectiveVideo[field] !== previous.effectiveVideo[field];
    const isCameraAffected =
      previous.isReady && ('position' in cameraChanges || CAMERA_FORMAT_FIELDS.some(hasChanged));
    const isEncoderAffected = Object.keys(effectiveVideo).some(hasChanged);
    let appliedChanges = cameraChanges;

    try {
      if (isCameraAffected) {
        appliedChanges = await configureCamera(cameraChanges, effectiveVideo).catch(
          throwCameraError,
        );
      }
      if (isEncoderAffected) {
        await outbound.setVideo(effectiveVideo);
      }
    } catch (error) {
      if (isCameraAffected) {
        await startCamera();
      }
      throw error;
    }
    store.update({...format, camera: mergeCamera(appliedChanges)});
  }

  /** Also works while the camera is paused in the background. */
  async function setVideoField(field, value) {
    const {camera, capabilities, requestedVideo} = store.getSnapshot();
    if (!capabilities) {
      throw new CodedError('CAMERA_NOT_READY', `${field} requires the camera's capabilities`);
    }
    const format = resolveFormat(camera.position, {...requestedVideo, [field]: value});
    const {resolution, fps} = format.effectiveVideo;
    const isFormatMissing =
      CAMERA_FORMAT_FIELDS.includes(field) &&
      !capabilities.frameRatesByResolution[resolution].includes(fps);
    if (format.effectiveVideo[field] !== value || isFormatMissing) {
      throw new CodedError(UNSUPPORTED_VIDEO_CODES[field], `${field} ${value} is unsupported`);
    }
    await changeFormat(format);
  }

  function assertReady() {
    if (!store.getSnapshot().isReady) {
      throw new CodedError('CAMERA_NOT_READY', 'The camera session is not running');
    }
  }

  async function switchCamera(position) {
    assertReady();
    if (!capabilitiesByPosition[position]) {
      throw new CodedError('UNSUPPORTED_CAMERA', `position ${position} has no camera`);
    }
    const {camera, requestedVideo} = store.getSnapshot();
    if (position !== camera.position) {
      const format = resolveFormat(position, requestedVideo);
      await changeFormat(format, getSwitchChanges(camera, position, format.capabilities));
    }
  }

  async function setControlField(field, value) {
    assertReady();
    const control = getCameraControl(field);
    const changes = getControlChanges(field, value);
    if (!control.isSupported(mergeCamera(changes), store.getSnapshot().capabilities)) {
      const message = `${field} ${JSON.stringify(value)} is unsupported`;
      throw new CodedError(control.unsupportedCode, message);
    }
    await control.apply(session, mergeCamera(changes)).catch(throwCameraError);
    store.update({camera: mergeCamera(changes)});
  }

  function release() {
    store.update({isReady: false});
    return session.release();
  }

  return {
    session,
    assertReady,
    startCamera,
    stopCamera,
    switchCamera,
    setVideoField,
    setControlField,
    release,
  };
}
