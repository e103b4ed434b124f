import {
  advanceTime,
  CONNECT_MS,
  enableFakeTimers,
  FIXTURES_BY_DIRECTION,
  OFFLINE,
} from './streamFixtures';

enableFakeTimers();

describe.each(FIXTURES_BY_DIRECTION)('%s', (_name, createFixture) => {
  describe('start', () => {
    test('a second start leaves the run alone', async () => {
      const {start, startAndConnect, engine} = createFixture();

      start();
      await startAndConnect({endpoint: {port: 9001}});

      expect(engine.connections.map(({options}) => options.port)).toEqual([9000]);
    });

    test('refuses an endpoint whose passphrase is missing', async () => {
      const {startAndConnect, engine, getRun} = createFixture();

      await startAndConnect({endpoint: {hasPassphrase: true, passphrase: null}});

      expect(getRun()).toMatchObject({state: 'error', lastError: 'PASSPHRASE_MISSING'});
      expect(engine.connections).toEqual([]);
    });

    test('retries from Error', async () => {
      const {startAndConnect, peer, getRun} = createFixture();
      peer.setMode('wrongPassphrase');
      await startAndConnect();

      peer.setMode('accept');
      await startAndConnect();

      expect(getRun()).toMatchObject({state: 'live', lastError: null});
    });
  });

  describe('retries', () => {
    test('a 3 s timeout on the first attempt enters Reconnecting', async () => {
      const {start, peer, getRun} = createFixture();
      peer.setMode('drop');
      start();

      await advanceTime(2999);
      expect(getRun().state).toBe('connecting');
      await advanceTime(1);

      expect(getRun()).toMatchObject({state: 'reconnecting', lastError: 'NO_ANSWER'});
    });

    test('retries after 1, 2, 4, 8, 8… s, ten times', async () => {
      const {start, stream, peer} = createFixture();
      peer.update({mode: 'unknownHost', rttMs: 1});
      const failureTimesSec = [];
      const startedAt = Date.now();
      stream.runStore.subscribe(
        run => run.lastError && failureTimesSec.push(Math.round((Date.now() - startedAt) / 1000)),
      );

      start();
      await advanceTime(120000);

      expect(failureTimesSec).toEqual([0, 1, 3, 7, 15, 23, 31, 39, 47, 55, 63]);
    });

    test('the attempt count resets after 10 s in Live', async () => {
      const {startAndConnect, peer, getRun} = createFixture();
      await startAndConnect();
      peer.closeConnections();

      await advanceTime(10500);
      expect(getRun()).toMatchObject({state: 'live', attemptCount: 1});
      await advanceTime(1000);

      expect(getRun().attemptCount).toBe(0);
    });

    test('field scenario: a listener that always accepts and closes ends in Error', async () => {
      const {start, engine, peer, getRun} = createFixture();
      peer.setMode('acceptAndClose');

      start();
      await advanceTime(70000);

      expect(getRun()).toMatchObject({state: 'error', lastError: 'CONNECTION_LOST'});
      expect(engine.connections).toHaveLength(1 + 10);
    });

    test('field scenario: a passphrase on one side only is never dropped to connect', async () => {
      const {start, engine, peer, getRun} = createFixture();
      peer.setMode('noPassphrase');

      start({endpoint: {passphrase: 'studio-secret'}});
      await advanceTime(60000);

      expect(getRun()).toMatchObject({state: 'error', lastError: 'ENCRYPTION_MISMATCH'});
      expect(engine.connections.map(({options}) => options.passphrase)).toEqual(['studio-secret']);
    });
  });

  describe('stop', () => {
    test.each([
      ['connecting', 'drop', 1000],
      ['live', 'accept', 2000],
      ['reconnecting', 'silent', 3500],
      ['error', 'wrongPassphrase', 1000],
    ])('from %s reaches Idle and leaves nothing running', async (state, mode, elapsedMs) => {
      const {start, stream, peer, getRun, getOpenConnections} = createFixture();
      peer.setMode(mode);
      start();
      await advanceTime(elapsedMs);
      expect(getRun().state).toBe(state);

      stream.stop();

      expect(getRun()).toMatchObject({state: 'idle', lastError: null, startedAt: null});
      expect(getOpenConnections()).toEqual([]);
      expect(jest.getTimerCount()).toBe(0);
    });

    test('field scenario: a silent port is never Live, and Stop is immediate', async () => {
      const {start, stream, peer, states} = createFixture();
      peer.setMode('drop');
      start();
      await advanceTime(30000);

      stream.stop();

      expect(states).toEqual(['connecting', 'reconnecting', 'idle']);
    });

    test('discards a handshake whose result arrives after Stop', async () => {
      const {start, stream, engine, media, states} = createFixture();
      start();
      await advanceTime(0);
      jest.advanceTimersByTime(CONNECT_MS);
      expect(engine.connections[0].isConnected()).toBe(true);

      stream.stop();
      await advanceTime(CONNECT_MS);

      expect(states).toEqual(['connecting', 'idle']);
      expect(media.connection).toBeUndefined();
    });

    test.each(['connecting', 'live', 'reconnecting'])(
      'a subscriber can stop the run on entering %s',
      async stopState => {
        const {startAndConnect, stream, peer, getRun} = createFixture();
        stream.runStore.subscribe(({state}) => state === stopState && stream.stop());

        await startAndConnect();
        peer.closeConnections();
        await advanceTime(CONNECT_MS);

        expect(getRun().state).toBe('idle');
        expect(jest.getTimerCount()).toBe(0);
      },
    );

    test('ignores the network after Stop', async () => {
      const {startAndConnect, stream, network, getRun} = createFixture();
      await startAndConnect();
      stream.stop();

      network.update(OFFLINE);

      expect(getRun()).toMatchObject({state: 'idle', isOffline: false});
    });
  });
});
