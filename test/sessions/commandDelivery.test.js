import {openSession} from './headlessPhones';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const getCamera = ({broadcast}) => broadcast.store.getSnapshot().camera;

test('a command stays pending until the change has taken effect', async () => {
  const {operator, phone, runAction} = await openSession();
  const unblockCamera = phone.services.camera.blockNextCall('setZoomFactor');
  expect((await operator.sendCommand('zoomFactor', 2)).status).toBe('pending');

  await runAction(unblockCamera);

  expect(operator.getCommand('zoomFactor').status).toBe('applied');
});

test('the new state reaches the operator no later than "applied"', async () => {
  const {operator} = await openSession();
  const reportedFpsByStatus = {};
  operator.getRemoteGuest().commands.store.subscribe(({fps}) => {
    reportedFpsByStatus[fps.status] = operator.getGuests()[0].state.effectiveVideo.fps;
  });

  await operator.sendCommand('fps', 25);

  expect(reportedFpsByStatus).toEqual({pending: 30, applied: 25});
});

test('a command that a stalled connection delivers after 10 s is not applied', async () => {
  const {operator, phone, server, runAction} = await openSession();
  const resumeSocket = server.stallSocket(phone.user.id);
  await operator.sendCommand('micMuted', true);
  await jest.advanceTimersByTimeAsync(10000);

  await runAction(resumeSocket);

  expect(operator.getCommand('micMuted').status).toBe('expired');
  expect(getCamera(phone).micMuted).toBe(false);
});

test('a command that expires behind a slow camera is not applied', async () => {
  const {operator, phone, runAction} = await openSession();
  const unblockCamera = phone.services.camera.blockNextCall('setZoomFactor');
  await operator.sendCommand('zoomFactor', 2);
  await operator.sendCommand('exposureBias', 1);
  await jest.advanceTimersByTimeAsync(10000);

  await runAction(unblockCamera);

  expect(getCamera(phone).exposureBias).toBe(0);
});

test('a command sent while disconnected is refused, not queued', async () => {
  const {operator, phone, server, runAction} = await openSession();
  server.setReachable(false);
  const command = await operator.sendCommand('micMuted', true);

  await runAction(() => server.setReachable(true));

  expect(command).toMatchObject({status: 'rejected', reason: 'NOT_CONNECTED'});
  expect(getCamera(phone).micMuted).toBe(false);
});

test('a pending command expires when its update is lost with the connection', async () => {
  const {operator, phone, server} = await openSession();
  phone.services.camera.blockNextCall('setZoomFactor');
  await operator.sendCommand('zoomFactor', 2);
  server.setReachable(false);

  await jest.advanceTimersByTimeAsync(11000);

  expect(operator.getCommand('zoomFactor').status).toBe('expired');
});

test('the result of an earlier command does not replace a newer one for the same field', async () => {
  const {operator, phone, runAction} = await openSession();
  const {camera} = phone.services;
  const unblockFirstCommand = camera.blockNextCall('setZoomFactor');
  await operator.sendCommand('zoomFactor', 2);
  camera.blockNextCall('setZoomFactor');
  await operator.sendCommand('zoomFactor', 3);

  await runAction(unblockFirstCommand);

  expect(operator.getCommand('zoomFactor')).toMatchObject({value: 3, status: 'pending'});
});

describe('take-back', () => {
  test('is enforced on the phone before the server has heard of it', async () => {
    const {operator, phone, server, runAction} = await openSession();
    const resumeSocket = server.stallSocket(phone.user.id);
    await operator.sendCommand('micMuted', true);
    phone.guest.takeBackControl();

    await runAction(resumeSocket);

    expect(operator.getCommand('micMuted').reason).toBe('CONTROL_TAKEN_BACK');
  });

  test('rejects a camera switch that waits behind a local change', async () => {
    const {operator, phone, runAction} = await openSession();
    const unblockCamera = phone.services.camera.blockNextCall('setZoomFactor');
    phone.broadcast.applySetting('zoomFactor', 2);
    await operator.sendCommand('position', 'front');
    phone.guest.takeBackControl();

    await runAction(unblockCamera);

    expect(operator.getCommand('position').reason).toBe('CONTROL_TAKEN_BACK');
    expect(getCamera(phone).position).toBe('back');
  });

  test('is undone also when the server fails to store the first grant', async () => {
    const {operator, phone, server, runAction} = await openSession();
    await runAction(phone.guest.takeBackControl);
    server.failNextEvent('control:grant', 'SERVICE_UNAVAILABLE');

    phone.guest.grantControl();
    await jest.advanceTimersByTimeAsync(5000);

    expect(operator.getGuests()[0].isControlTakenBack).toBe(false);
  });

  test('that the server fails to store is sent again', async () => {
    const {operator, phone, server} = await openSession();
    server.failNextEvent('takeback', 'SERVICE_UNAVAILABLE');

    phone.guest.takeBackControl();
    await jest.advanceTimersByTimeAsync(5000);

    expect(operator.getGuests()[0].isControlTakenBack).toBe(true);
  });

  test('made while disconnected reaches the server on reconnect', async () => {
    const {operator, phone, server, runAction} = await openSession();
    server.setReachable(false);
    phone.guest.takeBackControl();

    await runAction(() => server.setReachable(true));

    expect(operator.getGuests()[0].isControlTakenBack).toBe(true);
  });

  test('undone while disconnected gives control back on reconnect', async () => {
    const {operator, phone, server, runAction} = await openSession();
    await runAction(phone.guest.takeBackControl);
    server.setReachable(false);
    phone.guest.grantControl();

    await runAction(() => server.setReachable(true));

    expect((await operator.sendCommand('micMuted', true)).status).toBe('applied');
  });

  test('survives reopening the app', async () => {
    const {phone, server, runAction, openPhone} = await openSession();
    server.setReachable(false);
    await runAction(phone.guest.takeBackControl);
    phone.release();

    const {guest} = await openPhone(phone);

    expect(guest.store.getSnapshot().membership.isControlTakenBack).toBe(true);
  });

  test('known only to the server is adopted, never undone', async () => {
    const {operator, phone, server, runAction} = await openSession();
    server.setReachable(false);
    server.updateParticipant(operator.session.id, phone.user.id, {isControlTakenBack: true});

    await runAction(() => server.setReachable(true));

    expect(phone.guest.store.getSnapshot().membership.isControlTakenBack).toBe(true);
  });

  test('clears the tally and the cue', async () => {
    const {operator, phone} = await openSession();
    await operator.sendCommand('isTallyEnabled', true);
    await operator.sendCommand('cueText', 'Stand by');

    phone.guest.takeBackControl();

    expect(phone.guest.screenStore.getSnapshot()).toMatchObject({
      isTallyEnabled: false,
      cueText: '',
    });
  });
});
