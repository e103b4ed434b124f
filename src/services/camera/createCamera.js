import {createTaskQueue} from '../../utils/createTaskQueue';
import {createCameraSession} from './createCameraSession';
import {probeCamera} from './probeCamera';

/** The probe's sender is never started, so it reports nothing. */
const PROBE_CALLBACKS = {onCodecFailure: () => {}, onAudioInterruption: () => {}};

/** `formatReader` is null on Android. */
export function createCamera({visionCamera, getDevice, tuner, formatReader, engine, platform}) {
  // Sessions share one queue, because releasing an Android session unbinds every camera.
  const enqueue = createTaskQueue();
  let camerasByPosition = null;

  async function probePosition(position, sender) {
    const device = await getDevice(position);
    return device ? probeCamera({visionCamera, tuner, formatReader, sender, device}) : null;
  }

  async function getCameras() {
    if (!camerasByPosition) {
      const sender = engine.createSender(PROBE_CALLBACKS);
      const [front, back] = await Promise.all([
        probePosition('front', sender),
        probePosition('back', sender),
      ]);
      camerasByPosition = {front, back};
    }
    return camerasByPosition;
  }

  return {
    async getCapabilities() {
      const {front, back} = await getCameras();
      return {front: front?.capabilities ?? null, back: back?.capabilities ?? null};
    },

    createSession: (sender, {onError}) =>
      createCameraSession({visionCamera, tuner, platform, getCameras, enqueue, sender, onError}),
  };
}
