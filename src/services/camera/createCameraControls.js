import {toNativeExposureBias, toNativeZoom, toSensorPoint} from './cameraMath';

const CENTER_POINT = {x: 0.5, y: 0.5};

/**
 * Returns functions that each write one group of settings to `controller`. A control that
 * `camera` lacks is skipped, because Android rejects even its neutral value.
 */
export function createCameraControls({visionCamera, tuner, platform, camera, controller}) {
  const {device, capabilities, exposureStepEv} = camera;

  async function applyExposure({exposureBias}) {
    if (capabilities.exposureBiasRange) {
      await controller.setExposureBias(
        toNativeExposureBias(exposureBias, {platform, device, exposureStepEv}),
      );
    }
  }

  async function applyWhiteBalance({wbMode, wbKelvin}) {
    if (capabilities.whiteBalanceModes.includes(wbMode)) {
      await tuner.setWhiteBalance(controller, wbMode, wbKelvin);
    }
  }

  async function applyFocus(settings) {
    const {focusMode, focusPoint, orientation} = settings;
    if (!capabilities.supportsFocus) {
      return;
    }
    if (focusMode === 'auto' && !focusPoint) {
      await controller.resetFocus();
      // On iOS resetFocus() also returns white balance to automatic.
      await applyWhiteBalance(settings);
      return;
    }
    const {position} = device;
    const {x, y} = toSensorPoint(focusPoint ?? CENTER_POINT, {platform, position, orientation});
    await controller.focusTo(visionCamera.createNormalizedMeteringPoint(x, y), {
      modes: ['AF'],
      adaptiveness: focusMode === 'locked' ? 'locked' : 'continuous',
      autoResetAfter: null,
    });
  }

  async function applyZoom({zoomFactor}) {
    await controller.setZoom(toNativeZoom(zoomFactor, controller));
  }

  async function applyTorch({isTorchEnabled}) {
    if (capabilities.hasTorch) {
      await controller.setTorchMode(isTorchEnabled ? 'on' : 'off');
    }
  }

  return {applyExposure, applyFocus, applyWhiteBalance, applyZoom, applyTorch};
}
