import {getCommandFailureText, getCommandNoticeText} from '../../src/messages/commandMessages';
import {buildCameraCapabilities, createFakeCamera} from '../fakes/createFakeCamera';
import {createFakeEngine} from '../fakes/createFakeEngine';
import {createFakeServices} from '../fakes/createFakeServices';
import {openSession} from './headlessPhones';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const getSender = ({services}) => services.engine.senders.at(-1);
const getCameraState = ({services}) => services.camera.getLastSession().state;
const getScreenState = ({guest}) => guest.screenStore.getSnapshot();
const getSocketOptions = ({services}) => services.engine.connections.at(-1).options;

/** Each row is a field, a value, the part of the guest's phone that changes, and its new state. */
const APPLIED_COMMANDS = [
  ['resolution', '1080p', getSender, {video: {height: 1080}}],
  ['fps', 25, getSender, {video: {fps: 25}}],
  ['bitrateKbps', 2000, getSender, {videoBitrateKbps: 2000}],
  ['codec', 'hevc', getSender, {video: {codec: 'hevc'}}],
  ['micMuted', true, getSender, {isMuted: true}],
  ['latencyMs', 500, getSocketOptions, {latencyMs: 500}],
  ['position', 'front', getCameraState, {position: 'front'}],
  ['exposureBias', -1.5, getCameraState, {exposureBias: -1.5}],
  ['focusMode', 'locked', getCameraState, {focusMode: 'locked'}],
  ['focusPoint', {x: 0.5, y: 0.25}, getCameraState, {focusPoint: {x: 0.5, y: 0.25}}],
  ['wbMode', 'locked', getCameraState, {wbMode: 'locked'}],
  ['wbKelvin', 3200, getCameraState, {wbMode: 'manual', wbKelvin: 3200}],
  ['zoomFactor', 3, getCameraState, {zoomFactor: 3}],
  ['isTorchEnabled', true, getCameraState, {isTorchEnabled: true}],
  ['isTallyEnabled', true, getScreenState, {isTallyEnabled: true}],
  ['cueText', 'Wrap up', getScreenState, {cueText: 'Wrap up'}],
  ['isStreaming', false, phone => ({state: phone.getRunState()}), {state: 'idle'}],
];

const UNSUPPORTED_COMMANDS = [
  ['resolution', '1080p', 'UNSUPPORTED_RESOLUTION'],
  ['fps', 60, 'UNSUPPORTED_FPS'],
  ['bitrateKbps', 9000, 'BITRATE_ABOVE_CAP'],
  ['codec', 'hevc', 'UNSUPPORTED_CODEC'],
  ['latencyMs', 9000, 'INVALID_VALUE'],
  ['position', 'front', 'UNSUPPORTED_CAMERA'],
  ['exposureBias', 1, 'UNSUPPORTED_EXPOSURE'],
  ['focusMode', 'locked', 'UNSUPPORTED_FOCUS'],
  ['focusPoint', {x: 0.5, y: 0.5}, 'UNSUPPORTED_FOCUS'],
  ['wbMode', 'locked', 'UNSUPPORTED_WHITE_BALANCE'],
  ['wbKelvin', 3200, 'UNSUPPORTED_WHITE_BALANCE'],
  ['zoomFactor', 3, 'UNSUPPORTED_ZOOM'],
  ['isTorchEnabled', true, 'UNSUPPORTED_TORCH'],
  ['futureField', 1, 'UNKNOWN_SETTING'],
];

function createBasicPhoneServices() {
  const back = buildCameraCapabilities({
    frameRatesByResolution: {'480p': [30], '720p': [30], '1080p': []},
    exposureBiasRange: null,
    supportsFocus: false,
    whiteBalanceModes: ['auto'],
    zoomRange: {min: 1, max: 1},
    hasTorch: false,
  });
  return createFakeServices({
    engine: createFakeEngine({codecs: ['h264']}),
    camera: createFakeCamera({back, front: null}),
  });
}

describe.each(APPLIED_COMMANDS)('%s = %j', (field, value, getTarget, expectedState) => {
  test('is applied to a live guest, who sees a notice', async () => {
    const {operator, phone} = await openSession();
    await phone.goLive();

    const command = await operator.sendCommand(field, value);

    expect(command.status).toBe('applied');
    expect(getTarget(phone)).toMatchObject(expectedState);
    expect(getCommandNoticeText(...phone.onCommandApplied.mock.lastCall)).toMatch(/^The studio /);
  });

  test('is rejected after take-back', async () => {
    const {operator, phone, runAction} = await openSession();
    await phone.goLive();
    await runAction(phone.guest.takeBackControl);

    const command = await operator.sendCommand(field, value);

    expect(command).toMatchObject({status: 'rejected', reason: 'CONTROL_TAKEN_BACK'});
    expect(getTarget(phone)).not.toMatchObject(expectedState);
  });
});

test.each(UNSUPPORTED_COMMANDS)(
  'a basic phone rejects %s = %j with %s',
  async (field, value, reason) => {
    const {operator, phone} = await openSession({services: createBasicPhoneServices()});
    await phone.goLive();

    const command = await operator.sendCommand(field, value);

    expect(command).toMatchObject({status: 'rejected', reason});
    expect(getCommandFailureText(command)).not.toMatch(/didn’t work/);
    expect(phone.getRunState()).toBe('live');
  },
);

test('unmute is rejected during a phone call', async () => {
  const {operator, phone} = await openSession();
  getSender(phone).callbacks.onAudioInterruption(true);

  const command = await operator.sendCommand('micMuted', false);

  expect(command).toMatchObject({status: 'rejected', reason: 'IN_PHONE_CALL'});
});

test.each([
  ['micMuted', false, 'rejected'],
  ['isStreaming', true, 'rejected'],
  ['micMuted', true, 'applied'],
  ['isStreaming', false, 'applied'],
])('while Live is not the active screen, %s = %j is %s', async (field, value, expectedStatus) => {
  const {operator, phone} = await openSession();
  phone.guest.setLiveScreenActive(false);

  expect((await operator.sendCommand(field, value)).status).toBe(expectedStatus);
});

test('a command is rejected once Live has closed', async () => {
  const {operator, phone} = await openSession();
  phone.detachBroadcast();

  expect((await operator.sendCommand('fps', 25)).reason).toBe('LIVE_SCREEN_INACTIVE');
});
