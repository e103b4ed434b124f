import {FRAME_RATES, FRAME_SIZES} from '../../profiles/profileOptions';
import {buildConnection} from './buildConnection';
import {getExposureBiasRange, getZoomRange, selectCaptureFps} from './cameraMath';

/** The rate of an Android camera that lists no frame-rate ranges. */
const DEFAULT_CAPTURE_FPS = 30;

function hasFrameSize(device, {width, height}) {
  return device
    .getSupportedResolutions('video')
    .some(
      size =>
        Math.max(size.width, size.height) >= width && Math.min(size.width, size.height) >= height,
    );
}

/** VisionCamera resolves every request to the nearest rate, so only an exact answer counts. */
async function probeExactRates({visionCamera, device, previewOutput, encoderOutput, maxFps}) {
  const exactRates = [];
  for (const fps of FRAME_RATES.filter(rate => rate <= maxFps)) {
    const {outputs, constraints} = buildConnection({device, previewOutput, encoderOutput, fps});
    const config = await visionCamera.resolveConstraints(device, outputs, constraints);
    const selectedFps = config.selectedFPS ?? DEFAULT_CAPTURE_FPS;
    if (selectedFps === fps && device.isSessionConfigSupported(config)) {
      exactRates.push(fps);
    }
  }
  return exactRates;
}

/** Returns what `device` can do, without opening it. `sender` supplies the outputs to probe with. */
export async function probeCamera({visionCamera, tuner, formatReader, sender, device}) {
  const previewOutput = visionCamera.createPreviewOutput();
  const exactRatesByResolution = {};
  const frameRatesByResolution = {};

  for (const [resolution, size] of Object.entries(FRAME_SIZES)) {
    const encoderOutput = sender.createCameraOutput(size.width, size.height);
    const maxFps = formatReader?.getMaxFps(device, size.width, size.height) ?? Infinity;
    const exactRates = hasFrameSize(device, size)
      ? await probeExactRates({visionCamera, device, previewOutput, encoderOutput, maxFps})
      : [];
    exactRatesByResolution[resolution] = exactRates;
    frameRatesByResolution[resolution] = FRAME_RATES.filter(
      fps => selectCaptureFps(fps, exactRates) !== undefined,
    );
  }

  const {exposureStepEv, whiteBalanceModes, isKelvinApproximate} = tuner.getCapabilities(device);
  return {
    device,
    exactRatesByResolution,
    exposureStepEv,
    capabilities: {
      frameRatesByResolution,
      exposureBiasRange: getExposureBiasRange(device, exposureStepEv),
      supportsFocus: device.supportsFocusMetering,
      whiteBalanceModes,
      isKelvinApproximate,
      zoomRange: getZoomRange(device),
      hasTorch: device.hasTorch,
    },
  };
}
