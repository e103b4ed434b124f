import {act, screen} from '@testing-library/react-native';

import {DOUBLE_TAP_TIMEOUT_MS} from '../../../src/hooks/useIsDebouncing';
import {createFakeEngine} from '../../fakes/createFakeEngine';
import {createFakeServices} from '../../fakes/createFakeServices';
import {advanceTime} from '../../renderApp';
import {
  chooseSegment,
  fillField,
  getSlider,
  pressButton,
  pressSheetButton,
  releaseSlider,
  toggleSwitch,
} from '../../userActions';
import {GUEST_NAME, renderSession} from './renderSessions';

async function renderRemoteControl({isLive = false, codecs = ['h264', 'hevc']} = {}) {
  const studio = await renderSession();
  const services = createFakeServices({engine: createFakeEngine({codecs})});
  const phone = await studio.openGuestLive(studio.session, {services});
  if (isLive) {
    await phone.goLive();
  }
  await pressButton(GUEST_NAME);
  return {...studio, phone};
}

const getSettings = ({broadcast}) => broadcast.store.getSnapshot();

test('shows the figures, target, link health, battery and temperature of a live guest', async () => {
  await renderRemoteControl({isLive: true});

  await advanceTime(3000);

  expect(screen.getByLabelText(/^Bitrate 4\.\d Mbps/)).toBeVisible();
  expect(screen.getByLabelText('FPS 30')).toBeVisible();
  expect(screen.getByText('The connection is good.')).toBeVisible();
  expect(screen.getByText(/Target 4\.0 Mbps/)).toBeVisible();
  expect(screen.getByLabelText('Battery 82%')).toBeVisible();
  expect(screen.getByLabelText('Phone temperature Normal')).toBeVisible();
});

test('telemetry does not re-render the controls', async () => {
  await renderRemoteControl({isLive: true});
  const getSliderHandler = () => getSlider('Bitrate').props.onValueChange;
  const initialHandler = getSliderHandler();

  await advanceTime(3000);

  expect(initialHandler).toBeInstanceOf(Function);
  expect(getSliderHandler()).toBe(initialHandler);
});

test('a drag whose start and first value arrive together sends nothing until release', async () => {
  const {phone} = await renderRemoteControl();
  const {onSlidingStart, onValueChange} = getSlider('Bitrate').props;

  await act(async () => {
    onSlidingStart();
    onValueChange(1000);
  });
  await advanceTime(1000);

  expect(getSettings(phone).effectiveVideo.bitrateKbps).toBe(4000);
});

test('suggests a latency of 4× the RTT, and applies it after a confirmation', async () => {
  const {phone} = await renderRemoteControl({isLive: true});
  phone.services.engine.peer.update({rttMs: 100});
  await advanceTime(3000);

  await pressButton('Set latency to 400 ms');
  await pressSheetButton('Change and reconnect');

  expect(await screen.findByLabelText('Latency: Applied')).toBeVisible();
  expect(getSettings(phone).latencyMs).toBe(400);
});

test('each video and camera control sets its field on the guest', async () => {
  const {phone} = await renderRemoteControl();

  for (const name of ['1080p', '50', 'HEVC', 'Manual', 'Top right', 'On']) {
    await chooseSegment(name);
  }
  await releaseSlider('Bitrate', 5000);
  await releaseSlider('Latency', 0);
  await releaseSlider('Zoom', 2);
  await releaseSlider('Exposure', 0.5);
  await releaseSlider('Temperature', 3200);
  await pressButton('Mute guest');

  expect(getSettings(phone)).toMatchObject({
    effectiveVideo: {resolution: '1080p', fps: 50, codec: 'hevc', bitrateKbps: 5000},
    latencyMs: 20,
    camera: {
      zoomFactor: 2,
      exposureBias: 0.5,
      wbKelvin: 3200,
      focusPoint: {x: 5 / 6, y: 1 / 6},
      isTorchEnabled: true,
      micMuted: true,
    },
  });
});

test('a control keeps the reported value while pending, and moves once applied', async () => {
  const {phone, runAction} = await renderRemoteControl();
  const unblockCamera = phone.services.camera.blockNextCall('configure');
  await chooseSegment('25');
  expect(screen.getByLabelText('Frame rate: Pending: 25')).toBeVisible();
  expect(screen.getByLabelText('30')).toBeChecked();

  await runAction(unblockCamera);

  expect(screen.getByLabelText('Frame rate: Applied')).toBeVisible();
  expect(screen.getByLabelText('25')).toBeChecked();
});

test('a rejected command shows its reason', async () => {
  await renderRemoteControl({codecs: ['h264']});

  await chooseSegment('HEVC');

  expect(screen.getByLabelText('Codec: Rejected')).toBeVisible();
  expect(screen.getByText('This phone can’t encode HEVC.')).toBeVisible();
});

test('an unanswered command shows as expired after 10 s', async () => {
  const {phone, server} = await renderRemoteControl();
  server.stallSocket(phone.user.id);

  await chooseSegment('25');
  await advanceTime(10000);

  expect(screen.getByLabelText('Frame rate: Expired')).toBeVisible();
});

test('cancelling the confirmation of a live codec change sends nothing', async () => {
  const {phone} = await renderRemoteControl({isLive: true});
  await chooseSegment('HEVC');
  expect(screen.getByText(/Some receivers accept only one call/)).toBeOnTheScreen();

  await pressSheetButton('Cancel');

  expect(getSettings(phone).effectiveVideo.codec).toBe('h264');
});

test('starts, puts on air and stops the guest', async () => {
  const {phone} = await renderRemoteControl();

  await pressButton('Start stream');
  await advanceTime(3500);
  await toggleSwitch('On air');
  expect(screen.getByRole('switch', {name: 'On air'})).toBeChecked();
  await pressButton('Stop stream');

  expect(phone.getRunState()).toBe('idle');
});

test('the operator can cancel a start during its countdown', async () => {
  const {phone} = await renderRemoteControl();
  await pressButton('Start stream');
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);

  await pressButton('Cancel start');
  await advanceTime(3500);

  expect(phone.getRunState()).toBe('idle');
});

test('a double tap on "Start stream" does not cancel the start', async () => {
  const {phone} = await renderRemoteControl();

  await pressButton('Start stream');
  await pressButton('Cancel start');
  await advanceTime(3500);

  expect(phone.getRunState()).toBe('live');
});

test('a cue leaves the field once the guest shows it', async () => {
  await renderRemoteControl();

  await fillField('New cue', ' Look left ');
  await pressButton('Send cue');

  expect(screen.getByText('Look left')).toBeVisible();
  expect(screen.getByLabelText('New cue')).toHaveDisplayValue('');
});

test('after take-back a cue is rejected, and its text is kept', async () => {
  const {phone, runAction} = await renderRemoteControl();
  await runAction(phone.guest.takeBackControl);

  await fillField('New cue', 'Look left');
  await pressButton('Send cue');

  expect(screen.getByText('Control taken back')).toBeVisible();
  expect(screen.getByLabelText('Cue: Rejected')).toBeVisible();
  expect(screen.getByLabelText('New cue')).toHaveDisplayValue('Look left');
});

test('an offline guest disables the controls', async () => {
  const {phone, server, session, runAction} = await renderRemoteControl();

  await runAction(() => server.updateParticipant(session.id, phone.user.id, {isOnline: false}));

  expect(screen.getByText('Guest offline')).toBeVisible();
  expect(screen.getByLabelText('Start stream')).toBeDisabled();
});

test('a lost server disables the controls until it returns', async () => {
  const {server, runAction} = await renderRemoteControl();
  await runAction(() => server.setReachable(false));
  expect(screen.getByText('Disconnected from the server')).toBeVisible();
  expect(screen.getByLabelText('Start stream')).toBeDisabled();

  await runAction(() => server.setReachable(true));

  expect(screen.getByLabelText('Start stream')).toBeEnabled();
});

test('removal warns about the passphrase, and returns to the locked session', async () => {
  await renderRemoteControl();
  await pressButton('Remove from session');
  expect(screen.getByText(/can’t revoke a passphrase/)).toBeOnTheScreen();

  await pressSheetButton('Remove guest');

  expect(screen.getByText('Session locked')).toBeVisible();
  expect(screen.getByText('No guests yet')).toBeVisible();
});

test('says so when the guest leaves', async () => {
  const {phone, runAction} = await renderRemoteControl();

  await runAction(phone.guest.leave);

  expect(screen.getByText('No longer in the session')).toBeVisible();
});
