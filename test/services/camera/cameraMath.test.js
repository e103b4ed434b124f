import {
  getExposureBiasRange,
  getZoomRange,
  selectCaptureFps,
  toNativeExposureBias,
  toNativeZoom,
  toSensorPoint,
} from '../../../src/services/camera/cameraMath';
import {buildDevice} from './createCameraHarness';

test.each([
  ['ios', 'back', 'up', {x: 0.125, y: 0.75}],
  ['ios', 'back', 'left', {x: 0.25, y: 0.125}],
  ['ios', 'back', 'right', {x: 0.75, y: 0.875}],
  ['ios', 'front', 'up', {x: 0.125, y: 0.75}],
  ['ios', 'front', 'right', {x: 0.25, y: 0.125}],
  ['android', 'back', 'up', {x: 0.125, y: 0.75}],
  ['android', 'back', 'right', {x: 0.25, y: 0.125}],
  ['android', 'back', 'down', {x: 0.875, y: 0.25}],
  ['android', 'front', 'up', {x: 0.875, y: 0.25}],
  ['android', 'front', 'left', {x: 0.75, y: 0.875}],
])('converts a focus point for %s, %s camera, %s', (platform, position, orientation, expected) => {
  expect(toSensorPoint({x: 0.25, y: 0.125}, {platform, position, orientation})).toEqual(expected);
});

test.each([
  [25, [25, 30], 25],
  [25, [30, 60], 30],
  [50, [30, 60], 60],
  [15, [60], 60],
  [50, [15, 30], undefined],
])('captures %d fps on a camera with rates %j at %s', (fps, exactRates, expected) => {
  expect(selectCaptureFps(fps, exactRates)).toBe(expected);
});

test('has no exposure range without exposure compensation', () => {
  expect(getExposureBiasRange(buildDevice({supportsExposureBias: false}), 0)).toBeNull();
});

test.each([
  ['android', 0.6, 1 / 3, 2],
  ['android', -0.6, 1 / 3, -2],
  ['android', 2, 1 / 10, 12],
  ['ios', 0.6, 1, 0.6],
])('converts exposure bias on %s: %d EV', (platform, exposureBiasEv, exposureStepEv, expected) => {
  const options = {platform, device: buildDevice(), exposureStepEv};

  expect(toNativeExposureBias(exposureBiasEv, options)).toBe(expected);
});

test('offers no zoom when the limits are unknown', () => {
  expect(getZoomRange({minZoom: 0, maxZoom: 0})).toEqual({min: 1, max: 1});
});

test('limits zoom to the range of the active format', () => {
  expect(toNativeZoom(8, {minZoom: 1, maxZoom: 4})).toBe(4);
});
