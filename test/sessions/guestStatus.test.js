import {openSession} from './headlessPhones';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const getTelemetry = operator => operator.getRemoteGuest().telemetry.store.getSnapshot();

test('telemetry reports the measured frame rate after a remote change', async () => {
  const {operator, phone} = await openSession();
  await phone.goLive();

  await operator.sendCommand('fps', 25);
  await jest.advanceTimersByTimeAsync(3000);

  expect(getTelemetry(operator).latest).toMatchObject({fps: 25, linkHealth: 'good'});
});

test('an idle guest reports the audio level', async () => {
  const {operator} = await openSession();

  await jest.advanceTimersByTimeAsync(1000);

  expect(getTelemetry(operator).latest).toMatchObject({
    sendKbps: 0,
    audioLevelDb: expect.any(Number),
  });
});

test('the history covers 60 s', async () => {
  const {operator} = await openSession();

  await jest.advanceTimersByTimeAsync(70000);

  expect(getTelemetry(operator).history).toHaveLength(60);
});

test('figures are withdrawn when telemetry stops', async () => {
  const {operator, phone, server} = await openSession();
  await jest.advanceTimersByTimeAsync(1000);
  server.stallSocket(phone.user.id);

  await jest.advanceTimersByTimeAsync(4000);

  expect(getTelemetry(operator)).toMatchObject({latest: null, history: [expect.anything()]});
});

test('telemetry notifies neither the guest list nor the store of another guest', async () => {
  const {operator, phone, openGuestLive, runAction} = await openSession();
  await runAction(phone.detachBroadcast);
  await openGuestLive(operator.session);
  const listener = jest.fn();
  operator.host.store.subscribe(listener);
  operator.getRemoteGuest().telemetry.store.subscribe(listener);

  await jest.advanceTimersByTimeAsync(3000);

  const {telemetry} = operator.host.getRemoteGuest(operator.getGuests()[1]);
  expect(telemetry.store.getSnapshot().history).toHaveLength(3);
  expect(listener).not.toHaveBeenCalled();
});

test('a burst of changes is reported once, with the final state', async () => {
  const {operator, phone, settle} = await openSession();
  const reportedLevels = [];
  operator.host.store.subscribe((snapshot, previous) => {
    if (snapshot.guestsBySessionId !== previous.guestsBySessionId) {
      reportedLevels.push(operator.getGuests()[0].state.batteryPct);
    }
  });

  [50, 49, 48].forEach(batteryPct => phone.services.deviceStatus.update({batteryPct}));
  await settle();

  expect(reportedLevels).toEqual([48]);
});

test('a change made while disconnected is reported on reconnect', async () => {
  const {operator, phone, server, runAction} = await openSession();
  server.setReachable(false);
  await phone.goLive();

  await runAction(() => server.setReachable(true));

  expect(operator.getGuests()[0].state.runState).toBe('live');
});
