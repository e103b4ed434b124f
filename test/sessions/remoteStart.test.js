import {createFakePermissions, createFakeServices} from '../fakes/createFakeServices';
import {createHeadlessPhones, ENCRYPTED_PROFILE, openSession} from './headlessPhones';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a remote start counts down from 3 before it connects', async () => {
  const {operator, phone} = await openSession();
  const steps = [];
  phone.guest.screenStore.subscribe(({countdownSec}) =>
    steps.push([countdownSec, phone.getRunState()]),
  );

  await operator.sendCommand('isStreaming', true);
  await jest.advanceTimersByTimeAsync(3000);

  expect(steps).toEqual([3, 2, 1, null].map(countdownSec => [countdownSec, 'idle']));
  expect(phone.getRunState()).toBe('live');
});

test('a remote start is applied on entering Connecting', async () => {
  const {operator, phone} = await openSession();
  phone.services.engine.peer.setMode('drop');

  await operator.sendCommand('isStreaming', true);
  await jest.advanceTimersByTimeAsync(3000);

  expect(phone.getRunState()).toBe('connecting');
  expect(operator.getCommand('isStreaming').status).toBe('applied');
});

test.each([
  ['cancels it', guest => guest.cancelCountdown(), 'COUNTDOWN_CANCELLED'],
  ['takes back control', guest => guest.takeBackControl(), 'CONTROL_TAKEN_BACK'],
  ['leaves the screen', guest => guest.setLiveScreenActive(false), 'LIVE_SCREEN_INACTIVE'],
])(
  'the start is rejected when the guest %s during the countdown',
  async (_title, interrupt, reason) => {
    const {operator, phone} = await openSession();
    await operator.sendCommand('isStreaming', true);

    interrupt(phone.guest);
    await jest.advanceTimersByTimeAsync(3000);

    expect(operator.getCommand('isStreaming')).toMatchObject({status: 'rejected', reason});
    expect(phone.getRunState()).toBe('idle');
  },
);

test.each([
  ['a remote stop', ({operator}) => operator.sendCommand('isStreaming', false)],
  ['a lost server', ({server}) => server.setReachable(false)],
])('%s ends the countdown', async (_title, interrupt) => {
  const context = await openSession();
  await context.operator.sendCommand('isStreaming', true);

  await interrupt(context);
  await jest.advanceTimersByTimeAsync(3000);

  expect(context.phone.getRunState()).toBe('idle');
});

test.each([
  ['the guest takes back control', ({phone}) => phone.guest.takeBackControl()],
  ['the guest leaves the screen', ({phone}) => phone.guest.setLiveScreenActive(false)],
  ['the server is lost', ({server}) => server.setReachable(false)],
  ['the command expires', () => jest.advanceTimersByTimeAsync(7000)],
])('a start that waits for a busy camera is dropped when %s', async (_title, interrupt) => {
  const context = await openSession();
  const {operator, phone, runAction} = context;
  const unblockCamera = phone.services.camera.blockNextCall('configure');
  phone.broadcast.applySetting('position', 'front');
  await operator.sendCommand('isStreaming', true);
  await jest.advanceTimersByTimeAsync(3000);

  await interrupt(context);
  await runAction(unblockCamera);

  expect(phone.getRunState()).toBe('idle');
});

test('a start without camera access is rejected with no countdown', async () => {
  const services = createFakeServices({permissions: createFakePermissions({camera: 'denied'})});
  const {operator} = await openSession({services});

  expect((await operator.sendCommand('isStreaming', true)).reason).toBe('CAMERA_NOT_READY');
});

test('a start before the passphrase has arrived is rejected with no countdown', async () => {
  const {server, openOperator, openGuestLive} = createHeadlessPhones();
  const operator = await openOperator(ENCRYPTED_PROFILE);
  server.blockRequests('putEncryptedPassphrases');
  await openGuestLive(operator.session);

  expect((await operator.sendCommand('isStreaming', true)).reason).toBe('PASSPHRASE_MISSING');
});

test('stopping the stream clears the tally', async () => {
  const {operator, phone, runAction} = await openSession();
  await phone.goLive();
  await operator.sendCommand('isTallyEnabled', true);

  await runAction(phone.broadcast.stop);

  expect(operator.getGuests()[0].state.isTallyEnabled).toBe(false);
});
