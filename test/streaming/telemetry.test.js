import {
  advanceTime,
  createInboundFixture,
  createOutboundFixture,
  enableFakeTimers,
  FIXTURES_BY_DIRECTION,
} from './streamFixtures';

enableFakeTimers();

test('sendKbps is the media rate without packet headers', async () => {
  const {start, getTelemetry} = createOutboundFixture();

  start({video: {bitrateKbps: 2000}});
  await advanceTime(2500);

  expect(getTelemetry().sendKbps).toBeCloseTo(2000 + 128, -1);
});

test('sendKbps reads 0 while no ACKs arrive', async () => {
  const {startAndConnect, peer, getTelemetry} = createOutboundFixture();
  await startAndConnect();

  peer.setMode('silent');
  await advanceTime(2000);

  expect(getTelemetry().sendKbps).toBe(0);
});

test('dropped keeps its count across connections', async () => {
  const {startAndConnect, peer, getRun, getTelemetry} = createOutboundFixture();
  await startAndConnect();
  peer.dropFor(8);
  await advanceTime(7000);
  const {dropped} = getTelemetry();

  await advanceTime(5000);

  expect(getRun().state).toBe('live');
  expect(dropped).toBeGreaterThan(0);
  expect(getTelemetry().dropped).toBe(dropped);
});

test('a receiver reports the format and rate of the feed', async () => {
  const {start, peer, getTelemetry} = createInboundFixture();
  const format = {codec: 'hevc', width: 1920, height: 1080, fps: 50};
  peer.update({feed: {...format, bitrateKbps: 6000}});

  start();
  await advanceTime(2500);

  expect(getTelemetry()).toMatchObject({...format, recvKbps: 6000});
});

describe.each(FIXTURES_BY_DIRECTION)('%s', (_name, createFixture) => {
  test('field scenario: reports the 2000 ms that the server imposes, not 120', async () => {
    const {start, peer, getTelemetry} = createFixture();
    peer.update({latencyMs: 2000});

    start({endpoint: {latencyMs: 120}});
    await advanceTime(1500);

    expect(getTelemetry().latencyMs).toBe(2000);
  });

  test('lossPct covers only the last second', async () => {
    const {start, peer, getTelemetry} = createFixture();
    start();
    await advanceTime(10000);

    peer.update({lossPct: 5});
    await advanceTime(2000);

    expect(getTelemetry().lossPct).toBeCloseTo(5, 0);
  });

  test('field scenario: 15% loss for 20 s shows a warning that clears afterwards', async () => {
    const {startAndConnect, peer, getTelemetry} = createFixture();
    await startAndConnect();

    peer.update({lossPct: 15});
    await advanceTime(20000);
    expect(getTelemetry().linkHealth).toBe('poor');
    peer.update({lossPct: 0});
    await advanceTime(5000);

    expect(getTelemetry().linkHealth).toBe('good');
  });

  test('history holds the last 60 records', async () => {
    const {start, stream} = createFixture();

    start();
    await advanceTime(70500);

    const {latest, history} = stream.telemetryStore.getSnapshot();
    expect(history).toHaveLength(60);
    expect(history.at(-1)).toBe(latest);
  });

  test('Stop clears the records', async () => {
    const {start, stream} = createFixture();
    start();
    await advanceTime(2500);

    stream.stop();

    expect(stream.telemetryStore.getSnapshot()).toEqual({latest: null, history: []});
  });
});
