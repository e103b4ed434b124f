import {createStore} from '../../../src/utils/createStore';
import {openUserMedia} from '../openUserMedia';
import {drawScene} from './drawScene';

const DAYLIGHT_KELVIN = 5600;
const TINT_OPACITY_PER_KELVIN = 0.0001;
const OVERLAY_OPACITY_PER_EV = 0.22;
const TORCH_GAIN_EV = 0.7;

const DEFAULT_CONTROLS = {
  exposureBias: 0,
  focusMode: 'auto',
  focusPoint: null,
  wbMode: 'auto',
  wbKelvin: DAYLIGHT_KELVIN,
  zoomFactor: 1,
  isTorchEnabled: false,
};

/** Returns a camera session on the browser's camera, or on a drawn scene without one. */
export function createCameraSession(sender) {
  const store = createStore({position: null, isActive: false, ...DEFAULT_CONTROLS});
  const output = sender.createCameraOutput();
  const video = Object.assign(document.createElement('video'), {muted: true});
  let releaseCamera = null;

  function drawFrame(context) {
    const {position, isActive, zoomFactor, ...controls} = store.getSnapshot();
    if (!isActive || !position) {
      return;
    }
    const {width, height} = context.canvas;
    context.translate((width * (1 - zoomFactor)) / 2, (height * (1 - zoomFactor)) / 2);
    context.scale(zoomFactor, zoomFactor);
    if (video.videoWidth > 0) {
      drawCroppedVideo(context, video);
    } else {
      drawScene(context, position, performance.now() / 1000);
    }
    context.resetTransform();
    drawAdjustments(context, controls);
  }

  async function setActive(isActive) {
    store.update({isActive});
    if (isActive) {
      releaseCamera ??= openUserMedia({video: true}, stream => {
        video.srcObject = stream;
        // `play()` rejects when the session stops before the first frame.
        video.play().catch(() => {});
      });
    } else {
      releaseCamera?.();
      releaseCamera = null;
      video.srcObject = null;
    }
  }

  output.setFrameSource(drawFrame);

  return {
    store,
    drawFrame,
    setActive,
    configure: async ({position}) => store.update({position, ...DEFAULT_CONTROLS}),
    setExposureBias: async exposureBias => store.update({exposureBias}),
    setFocus: async ({focusMode, focusPoint}) => store.update({focusMode, focusPoint}),
    setWhiteBalance: async ({wbMode, wbKelvin}) => store.update({wbMode, wbKelvin}),
    setZoomFactor: async zoomFactor => store.update({zoomFactor}),
    setTorchEnabled: async isTorchEnabled => store.update({isTorchEnabled}),
    release: () => setActive(false),
  };
}

function drawCroppedVideo(context, video) {
  const {width, height} = context.canvas;
  const scale = Math.max(width / video.videoWidth, height / video.videoHeight);
  const [scaledWidth, scaledHeight] = [video.videoWidth * scale, video.videoHeight * scale];
  const [x, y] = [(width - scaledWidth) / 2, (height - scaledHeight) / 2];
  context.drawImage(video, x, y, scaledWidth, scaledHeight);
}

function drawAdjustments(context, {exposureBias, isTorchEnabled, wbMode, wbKelvin}) {
  const gainEv = exposureBias + (isTorchEnabled ? TORCH_GAIN_EV : 0);
  const kelvinOffset = wbMode === 'manual' ? wbKelvin - DAYLIGHT_KELVIN : 0;
  drawOverlay(context, gainEv > 0 ? 'white' : 'black', Math.abs(gainEv) * OVERLAY_OPACITY_PER_EV);
  drawOverlay(
    context,
    kelvinOffset > 0 ? 'darkorange' : 'dodgerblue',
    Math.abs(kelvinOffset) * TINT_OPACITY_PER_KELVIN,
  );
}

function drawOverlay(context, color, opacity) {
  if (opacity > 0) {
    context.globalAlpha = opacity;
    context.fillStyle = color;
    context.fillRect(0, 0, context.canvas.width, context.canvas.height);
    context.globalAlpha = 1;
  }
}
