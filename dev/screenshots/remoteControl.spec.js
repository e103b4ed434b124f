import {DEFAULT_CAMERA_STATE} from '../../src/live/cameraState';
import {dragSlider, getGuestRow} from '../../test/e2e/sessionActions';
import {getButton, getByRole, getStatus, getText} from '../../test/e2e/support/locators';
import {NEWS_PROFILE, scrollToHeading, test} from './sessionFixtures';
import {captureState, expect} from './support/fixtures';

const GUEST_NAME = 'Mara Okafor';

async function openRemoteControl({page, addGuest}, state) {
  const guest = await addGuest(GUEST_NAME, state);
  await getGuestRow(page, GUEST_NAME).click();
  return {page, guest};
}

test('idle, starting and expired', async ({studio}) => {
  const {page} = await openRemoteControl(studio, {runState: 'idle'});
  await captureState(page, 'idle');

  await getButton(page, 'Start stream').click();
  await captureState(page, 'start-pending');

  await expect(getStatus(page, 'Stream: Expired')).toBeVisible({timeout: 15000});
  await captureState(page, 'expired');
});

test('live, with a command in each status', async ({studio}) => {
  const {page, guest} = await openRemoteControl(studio);
  await captureState(page, 'live');

  guest.answerNextCommand({status: 'rejected', reason: 'UNSUPPORTED_CODEC'});
  await getByRole(page, 'radio', 'HEVC').click();
  await captureState(page, 'reconnect-confirmation');

  await getButton(page, 'Change and reconnect').click();
  await expect(getStatus(page, 'Codec: Rejected')).toBeVisible();
  guest.answerNextCommand({status: 'applied'});
  await getByRole(page, 'radio', '720p').click();
  await guest.updateState({effectiveVideo: {...NEWS_PROFILE.video, resolution: '720p'}});
  await getByRole(page, 'radio', '25').click();
  await captureState(page, 'applied-pending-rejected', {prepare: scrollToHeading(page, 'Video')});
});

test('camera, cue and removal', async ({studio}) => {
  const {page} = await openRemoteControl(studio, {
    isTallyEnabled: true,
    cueText: 'Wrap up',
    camera: {
      ...DEFAULT_CAMERA_STATE,
      wbMode: 'manual',
      exposureBias: 0.3,
      focusPoint: {x: 0.5, y: 0.5},
    },
  });
  await captureState(page, 'camera', {prepare: scrollToHeading(page, 'Camera')});
  await captureState(page, 'cue', {prepare: scrollToHeading(page, 'Cue')});

  await getButton(page, 'Remove from session').click();
  await captureState(page, 'remove-confirmation');
});

test('weak link', async ({studio}) => {
  const {page, guest} = await openRemoteControl(studio, {
    batteryPct: 12,
    thermalState: 'serious',
    camera: {...DEFAULT_CAMERA_STATE, micMuted: true},
  });
  guest.updateTelemetry({
    sendKbps: 940,
    rttMs: 184,
    lossPct: 12.5,
    targetBitrateKbps: 900,
    linkHealth: 'reduced',
  });
  await expect(getButton(page, 'Set latency to 750 ms')).toBeVisible();
  await captureState(page, 'weak-link');
});

test('control taken back, offline and disconnected', async ({studio, server}) => {
  const {page, guest} = await openRemoteControl(studio);
  guest.takeBackControl();
  await expect(getText(page, 'Control taken back')).toBeVisible();
  await captureState(page, 'control-taken-back');

  await dragSlider(page, 'Bitrate', 0.1);
  await captureState(page, 'slider-rejected', {prepare: scrollToHeading(page, 'Video')});

  guest.disconnect();
  await getText(page, 'Guest offline').scrollIntoViewIfNeeded({timeout: 25000});
  await captureState(page, 'guest-offline');

  await server.stop();
  await expect(getText(page, 'Disconnected from the server')).toBeVisible();
  await captureState(page, 'disconnected');
});
