import {
  advanceTime,
  CONNECT_MS,
  enableFakeTimers,
  FIXTURES_BY_DIRECTION,
  OFFLINE,
  ONLINE,
} from './streamFixtures';

enableFakeTimers();

describe.each(FIXTURES_BY_DIRECTION)('%s', (_name, createFixture) => {
  describe('outages', () => {
    test('enters Reconnecting after 3 s of silence', async () => {
      const {startAndConnect, peer, getRun} = createFixture();
      await startAndConnect();
      peer.setMode('silent');

      await advanceTime(2900);
      expect(getRun().state).toBe('live');
      await advanceTime(200);

      expect(getRun().state).toBe('reconnecting');
    });

    test.each([
      ['before the first retry', 3.5],
      ['during a retry', 4.5],
    ])('keeps a connection that recovers %s', async (_timing, outageSec) => {
      const {startAndConnect, engine, peer, getRun, getOpenConnections} = createFixture();
      await startAndConnect();

      peer.dropFor(outageSec);
      await advanceTime(20000);

      expect(getRun()).toMatchObject({state: 'live', reconnectCount: 1});
      expect(getOpenConnections()).toEqual([engine.connections[0]]);
    });

    test('keeps a connection that recovers just before the new handshake completes', async () => {
      const {startAndConnect, engine, peer, media} = createFixture();
      await startAndConnect();
      peer.setMode('silent');
      await advanceTime(4010);
      expect(engine.connections).toHaveLength(2);

      peer.setMode('accept');
      await advanceTime(CONNECT_MS);

      expect(media.connection).toBe(engine.connections[0]);
      expect(engine.connections[1].isClosed).toBe(true);
    });

    test('switches to a new connection while the old one is still silent', async () => {
      const {startAndConnect, engine, peer, media} = createFixture();
      await startAndConnect();

      peer.setMode('silent');
      await advanceTime(4500);

      expect(media.connection).toBe(engine.connections[1]);
      expect(engine.connections[0].isClosed).toBe(true);
    });

    test('field scenario: a 20 s outage is one reconnection within the same run', async () => {
      const {startAndConnect, peer, getRun} = createFixture();
      await startAndConnect();
      const {startedAt} = getRun();

      peer.dropFor(20);
      await advanceTime(30000);

      expect(getRun()).toMatchObject({state: 'live', reconnectCount: 1, startedAt});
    });
  });

  describe('network', () => {
    test('going offline enters Reconnecting at once', async () => {
      const {startAndConnect, network, getRun} = createFixture();
      await startAndConnect();

      network.update(OFFLINE);

      expect(getRun()).toMatchObject({state: 'reconnecting', isOffline: true});
    });

    test('offline spends no attempts', async () => {
      const {start, engine, network, getRun} = createFixture();
      network.update(OFFLINE);

      start();
      await advanceTime(120000);

      expect(getRun()).toMatchObject({state: 'reconnecting', attemptCount: 0});
      expect(engine.connections).toEqual([]);
    });

    test('a returning network connects without waiting for the next retry', async () => {
      const {start, network, peer, getRun} = createFixture();
      peer.setMode('unknownHost');
      start();
      await advanceTime(8000);
      network.update(OFFLINE);
      peer.setMode('accept');

      network.update(ONLINE);
      await advanceTime(CONNECT_MS);

      expect(getRun()).toMatchObject({state: 'live', isOffline: false});
    });

    test('a connection that survives going offline is kept', async () => {
      const {startAndConnect, engine, network, getRun, getOpenConnections} = createFixture();
      await startAndConnect();
      network.update(OFFLINE);
      await advanceTime(1000);

      network.update(ONLINE);
      await advanceTime(CONNECT_MS);

      expect(getRun().state).toBe('live');
      expect(getOpenConnections()).toEqual([engine.connections[0]]);
    });

    test('a changed network connects without waiting for the watchdog', async () => {
      const {startAndConnect, engine, network, peer, media} = createFixture();
      await startAndConnect();
      peer.setMode('silent');

      network.update({networkId: 'cellular'});
      await advanceTime(CONNECT_MS);

      expect(media.connection).toBe(engine.connections[1]);
    });
  });
});
