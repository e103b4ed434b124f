import {advanceTime, CONNECT_MS, createInboundFixture, enableFakeTimers} from './streamFixtures';

enableFakeTimers();

test('a handshake without a frame is not Live', async () => {
  const {start, peer, media, getRun} = createInboundFixture();
  peer.setMode('silent');

  start();
  await advanceTime(2000);

  expect(media.connection.isConnected()).toBe(true);
  expect(getRun().state).toBe('connecting');
});

test('an attempt that handshakes and gets no data fails after 3 s', async () => {
  const {start, peer, getRun} = createInboundFixture();
  peer.setMode('silent');

  start();
  await advanceTime(3200);

  expect(getRun()).toMatchObject({state: 'reconnecting', lastError: 'NO_DATA', attemptCount: 1});
});

test('a feed that starts late plays on the first connection', async () => {
  const {start, engine, peer, getRun} = createInboundFixture();
  peer.setMode('silent');
  start();
  await advanceTime(3500);

  peer.setMode('accept');
  await advanceTime(5000);

  expect(getRun()).toMatchObject({state: 'live', hasVideo: true});
  expect(engine.connections).toHaveLength(1);
});

test('a refusal on the first connect is retried', async () => {
  const {startAndConnect, peer, getRun} = createInboundFixture();
  peer.setMode('refuse');
  await startAndConnect();

  peer.setMode('accept');
  await advanceTime(1000 + CONNECT_MS);

  expect(getRun().state).toBe('live');
});

test('an audio-only feed is Live', async () => {
  const {startAndConnect, peer, getRun} = createInboundFixture();
  peer.update({feed: {bitrateKbps: 128}});

  await startAndConnect();

  expect(getRun()).toMatchObject({state: 'live', hasVideo: false});
});

test('an unsupported codec is an error that names it', async () => {
  const {startAndConnect, peer, getRun} = createInboundFixture();
  peer.update({feed: {codec: 'MPEG-2 video', bitrateKbps: 3000}});

  await startAndConnect();

  expect(getRun()).toMatchObject({lastError: 'UNSUPPORTED_CODEC', errorDetail: 'MPEG-2 video'});
});

test('video keeps playing beside unsupported audio', async () => {
  const {startAndConnect, media, getRun} = createInboundFixture();
  await startAndConnect();

  media.callbacks.onUnsupportedCodec('MPEG audio');
  await advanceTime(30000);

  expect(getRun()).toMatchObject({state: 'live', unsupportedAudioCodec: 'MPEG audio'});
});

test('data that never yields a frame is an error', async () => {
  const {start, peer, getRun} = createInboundFixture();
  peer.update({feed: {bitrateKbps: 3000, isUnplayable: true}});

  start();
  await advanceTime(30000);

  expect(getRun()).toMatchObject({state: 'error', lastError: 'UNPLAYABLE_FEED'});
});

test('unsupported audio without video is an error', async () => {
  const {startAndConnect, peer, media, getRun} = createInboundFixture();
  peer.update({feed: {bitrateKbps: 128, isUnplayable: true}});
  await startAndConnect();

  media.callbacks.onUnsupportedCodec('MPEG audio');
  await advanceTime(30000);

  expect(getRun()).toMatchObject({lastError: 'UNSUPPORTED_CODEC', errorDetail: 'MPEG audio'});
});

test('a decoder failure is an error', async () => {
  const {startAndConnect, media, getRun} = createInboundFixture();
  await startAndConnect();

  media.callbacks.onCodecFailure('decoder was reclaimed');

  expect(getRun()).toMatchObject({state: 'error', lastError: 'DECODER_FAILED'});
});

test('a first frame reported after Stop is discarded', async () => {
  const {startAndConnect, stream, media, getRun} = createInboundFixture();
  await startAndConnect();
  stream.stop();

  media.callbacks.onFirstFrame(true);

  expect(getRun()).toMatchObject({state: 'idle', hasVideo: false});
});
