import {
  advanceTime,
  CONNECT_MS,
  enableFakeTimers,
  FIXTURES_BY_DIRECTION,
  LISTENER,
} from './streamFixtures';

enableFakeTimers();

async function connectCaller(peer) {
  const connection = peer.callListener();
  await advanceTime(CONNECT_MS);
  return connection;
}

describe.each(FIXTURES_BY_DIRECTION)('%s', (_name, createFixture) => {
  test('waits for a caller without a timeout', async () => {
    const {start, getRun} = createFixture();

    start({endpoint: LISTENER});
    await advanceTime(120000);

    expect(getRun()).toMatchObject({state: 'connecting', isWaitingForCaller: true});
  });

  test('a port in use is an error', async () => {
    const {startAndConnect, peer, getRun} = createFixture();
    peer.update({isPortInUse: true});

    await startAndConnect({endpoint: LISTENER});

    expect(getRun()).toMatchObject({state: 'error', lastError: 'PORT_IN_USE'});
  });

  test('a listener that the system closes is an error', async () => {
    const {startAndConnect, engine, getRun} = createFixture();
    await startAndConnect({endpoint: LISTENER});

    engine.listeners[0].close();
    await advanceTime(0);

    expect(getRun()).toMatchObject({state: 'error', lastError: 'LISTENER_CLOSED'});
  });

  test('waits without a timeout after the caller leaves', async () => {
    const {startAndConnect, peer, getRun} = createFixture();
    await startAndConnect({endpoint: LISTENER});
    await connectCaller(peer);

    peer.closeConnections();
    await advanceTime(120000);

    expect(getRun()).toMatchObject({state: 'reconnecting', isWaitingForCaller: true});
  });

  test('field scenario: the caller leaves and returns three times', async () => {
    const {startAndConnect, engine, peer, getRun} = createFixture();
    await startAndConnect({endpoint: LISTENER});
    await connectCaller(peer);

    for (let returnCount = 0; returnCount < 3; returnCount += 1) {
      peer.closeConnections();
      await advanceTime(1000);
      await connectCaller(peer);
    }

    expect(getRun()).toMatchObject({state: 'live', reconnectCount: 3, isWaitingForCaller: false});
    expect(engine.listeners).toHaveLength(1);
  });

  test('field scenario: the port binds again after Stop', async () => {
    const {startAndConnect, stream, peer, getRun} = createFixture();
    await startAndConnect({endpoint: LISTENER});
    stream.stop();

    await startAndConnect({endpoint: LISTENER});
    await connectCaller(peer);

    expect(getRun().state).toBe('live');
  });

  test('a second caller does not displace an active one', async () => {
    const {startAndConnect, peer, getOpenConnections} = createFixture();
    await startAndConnect({endpoint: LISTENER});
    const firstConnection = await connectCaller(peer);

    await connectCaller(peer);

    expect(getOpenConnections()).toEqual([firstConnection]);
  });

  test('a caller that returns the moment it left is accepted', async () => {
    const {startAndConnect, peer, media} = createFixture();
    await startAndConnect({endpoint: LISTENER});
    await connectCaller(peer);

    peer.closeConnections();
    const secondConnection = await connectCaller(peer);

    expect(media.connection).toBe(secondConnection);
  });
});
