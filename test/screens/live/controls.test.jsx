import {fireEvent, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {DOUBLE_TAP_TIMEOUT_MS} from '../../../src/hooks/useIsDebouncing';
import {buildProfile, buildVideoConfig} from '../../fakes/builders';
import {buildCameraCapabilities, createFakeCamera} from '../../fakes/createFakeCamera';
import {BASIC_CAMERA} from '../../live/broadcastFixtures';
import {advanceTime} from '../../renderApp';
import {chooseSegment, getSlider, pressButton, toggleSwitch} from '../../userActions';
import {
  getStateChip,
  goLive,
  LANDSCAPE,
  openProfile,
  performGesture,
  setWindowSize,
  simulateDevice,
} from './liveActions';

const dragSlider = (label, value) =>
  simulateDevice(() => fireEvent(getSlider(label), 'valueChange', value));

describe('camera switch', () => {
  test('acceptance check 12: the preview shows the front camera and the stream stays Live', async () => {
    const {camera, engine} = await goLive();

    await pressButton('Flip');

    expect(screen.getByLabelText('Preview of the front camera')).toBeVisible();
    expect(camera.getLastSession().state.position).toBe('front');
    expect(getStateChip('Live')).toBeVisible();
    expect(engine.connections).toHaveLength(1);
  });

  test('field scenario: a switch to a 30 fps camera stays Live and reports the fallback', async () => {
    await goLive({
      profile: buildProfile({video: buildVideoConfig({fps: 60})}),
      camera: createFakeCamera({front: BASIC_CAMERA}),
    });

    await pressButton('Flip');

    expect(screen.getByText('Using 30 fps instead of 60 fps')).toBeVisible();
    expect(getStateChip('Live')).toBeVisible();
  });

  test('is disabled on a phone with one camera', async () => {
    await openProfile({camera: createFakeCamera({front: null})});

    expect(screen.getByRole('button', {name: 'Flip'})).toBeDisabled();
  });
});

describe('microphone', () => {
  test('the meters move in Idle', async () => {
    await openProfile();

    expect(screen.getByLabelText('Left audio level')).not.toHaveAccessibilityValue({now: -60});
  });

  test('Mute silences the stream and says so', async () => {
    const {engine} = await goLive();

    await pressButton('Mute');

    expect(engine.senders[0].isMuted).toBe(true);
    expect(screen.getByText('Your microphone is muted')).toBeVisible();
  });

  test('a phone call shows why the microphone stays muted', async () => {
    const {engine} = await goLive();
    await simulateDevice(() => engine.senders[0].callbacks.onAudioInterruption(true));

    await pressButton('Unmute');

    expect(screen.getByText('Muted during your phone call')).toBeVisible();
    expect(screen.getByText(/stays muted until the phone call ends/)).toBeVisible();
  });
});

describe('camera panel', () => {
  test.each([
    ['Exposure', 'exposureBias', 0.7, '+0.7 EV'],
    ['Zoom', 'zoomFactor', 2.5, '2.5×'],
  ])('the %s slider applies while it moves', async (label, field, value, expectedText) => {
    const {camera} = await openProfile();
    await pressButton('Camera');

    await dragSlider(label, value);

    expect(camera.getLastSession().state[field]).toBe(value);
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('a screen reader steps a slider', async () => {
    const {camera} = await openProfile();
    await pressButton('Camera');

    await simulateDevice(() =>
      fireEvent(screen.getByRole('adjustable', {name: 'Exposure'}), 'accessibilityAction', {
        nativeEvent: {actionName: 'decrement'},
      }),
    );

    expect(camera.getLastSession().state.exposureBias).toBe(-0.1);
  });

  test('manual white balance sets a temperature', async () => {
    const {camera} = await openProfile();
    await pressButton('Camera');
    await chooseSegment('Manual');

    await dragSlider('Temperature', 3200);

    expect(camera.getLastSession().state).toMatchObject({wbMode: 'manual', wbKelvin: 3200});
  });

  test('marks a temperature that the camera can only approximate', async () => {
    const back = buildCameraCapabilities({isKelvinApproximate: true});
    await openProfile({camera: createFakeCamera({back})});
    await pressButton('Camera');

    await chooseSegment('Manual');

    expect(screen.getByText('About 5600 K')).toBeVisible();
  });

  test('says which controls the camera lacks', async () => {
    await openProfile({camera: createFakeCamera({back: BASIC_CAMERA})});

    await pressButton('Camera');

    expect(screen.getAllByText('Not on this camera')).toHaveLength(3);
    expect(screen.getByRole('switch', {name: 'Lock focus'})).toBeDisabled();
    expect(screen.getByRole('switch', {name: 'Torch'})).toBeDisabled();
  });

  test('Go Live closes it and starts the stream', async () => {
    await openProfile();
    await pressButton('Camera');
    await advanceTime(DOUBLE_TAP_TIMEOUT_MS);

    await pressButton('Go Live');

    expect(screen.queryByText('White balance')).toBeNull();
    expect(getStateChip('Connecting')).toBeVisible();
  });

  test('locks the focus on the tapped point', async () => {
    const {camera} = await openProfile();
    await pressButton('Camera');
    await performGesture('focus-tap', [{state: State.ACTIVE, x: 195, y: 211}]);

    await toggleSwitch('Lock focus');

    expect(camera.getLastSession().state).toMatchObject({
      focusMode: 'locked',
      focusPoint: {x: 0.5, y: 0.25},
    });
  });
});

test('a long press on the preview locks the focus', async () => {
  const {camera} = await openProfile();

  await performGesture('focus-long-press', [{state: State.ACTIVE, x: 195, y: 422}]);

  expect(camera.getLastSession().state.focusMode).toBe('locked');
});

test('a pinch zooms no further than the camera can', async () => {
  const {camera} = await openProfile();

  await performGesture('zoom-pinch', [{scale: 1}, {scale: 1}, {scale: 20}]);

  expect(camera.getLastSession().state.zoomFactor).toBe(8);
});

test('Torch lights the torch', async () => {
  const {camera} = await openProfile();

  await toggleSwitch('Torch');

  expect(camera.getLastSession().state.isTorchEnabled).toBe(true);
});

test('a stopped camera can be restarted', async () => {
  const {camera} = await openProfile();
  await simulateDevice(() => camera.getLastSession().emitError(new Error('camera is in use')));

  await pressButton('Restart camera');

  expect(screen.getByRole('button', {name: 'Go Live'})).toBeEnabled();
});

describe('orientation', () => {
  test('Go Live in landscape sends a landscape frame', async () => {
    const {engine} = await openProfile();
    await setWindowSize(LANDSCAPE);

    await pressButton('Go Live');

    expect(engine.senders[0].video).toMatchObject({width: 1280, height: 720});
  });

  test('field scenario: rotating while live keeps the frame size', async () => {
    const {engine} = await goLive();

    await setWindowSize(LANDSCAPE);

    expect(engine.senders[0].video).toMatchObject({width: 720, height: 1280});
    expect(getStateChip('Live')).toBeVisible();
  });
});
