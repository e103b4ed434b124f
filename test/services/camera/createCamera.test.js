import {buildDevice, createCameraHarness} from './createCameraHarness';

async function getFrameRates(deviceOverrides) {
  const {camera} = createCameraHarness(buildDevice(deviceOverrides));
  return (await camera.getCapabilities()).back.frameRatesByResolution;
}

test('reports a missing camera as null', async () => {
  const {camera} = createCameraHarness();

  expect((await camera.getCapabilities()).front).toBeNull();
});

test('offers every rate up to the highest that a resolution reaches', async () => {
  const frameRates = await getFrameRates({
    ratesByHeight: {480: [15], 720: [30, 60], 1080: [24, 30]},
  });

  expect(frameRates).toEqual({'480p': [15], '720p': [15, 25, 30, 50, 60], '1080p': [15, 25, 30]});
});

test('omits a rate that an iPhone reaches only at a smaller size', async () => {
  const device = buildDevice({ratesByHeight: {480: [30, 60], 720: [30, 60], 1080: [30, 60]}});
  const formatReader = {getMaxFps: (_device, _width, height) => (height > 720 ? 30 : 60)};
  const {camera} = createCameraHarness(device, {platform: 'ios', formatReader});

  expect((await camera.getCapabilities()).back.frameRatesByResolution).toMatchObject({
    '720p': [15, 25, 30, 50, 60],
    '1080p': [15, 25, 30],
  });
});

test('offers no rate for a resolution above the sensor size', async () => {
  const frameRates = await getFrameRates({
    getSupportedResolutions: () => [{width: 720, height: 1280}],
  });

  expect(frameRates).toMatchObject({'720p': [15, 25, 30], '1080p': []});
});

test('offers no rate when the device refuses the combination of outputs', async () => {
  const frameRates = await getFrameRates({isSessionConfigSupported: () => false});

  expect(frameRates['720p']).toEqual([]);
});

test('assumes 30 fps for a camera that lists no rates', async () => {
  const frameRates = await getFrameRates({ratesByHeight: {480: [], 720: [], 1080: []}});

  expect(frameRates['720p']).toEqual([15, 25, 30]);
});

test('reports the controls in the units of the app', async () => {
  const {camera} = createCameraHarness(buildDevice({minExposureBias: -3, hasTorch: false}));

  expect((await camera.getCapabilities()).back).toMatchObject({
    exposureBiasRange: {min: -1, max: 2},
    supportsFocus: true,
    whiteBalanceModes: ['auto', 'locked', 'manual'],
    isKelvinApproximate: true,
    zoomRange: {min: 1, max: 8},
    hasTorch: false,
  });
});

test('probes only once', async () => {
  const {camera, visionCamera} = createCameraHarness();
  await camera.getCapabilities();
  visionCamera.resolveConstraints.mockClear();

  await camera.getCapabilities();

  expect(visionCamera.resolveConstraints).not.toHaveBeenCalled();
});

test('probes again after a failure', async () => {
  const {camera, visionCamera} = createCameraHarness();
  visionCamera.resolveConstraints.mockRejectedValueOnce(new Error('Camera service unavailable'));
  await expect(camera.getCapabilities()).rejects.toThrow('Camera service unavailable');

  expect((await camera.getCapabilities()).back).not.toBeNull();
});
