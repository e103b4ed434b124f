import {buildVideoConfig} from '../fakes/builders';
import {
  advanceTime,
  CONNECT_MS,
  createOutboundFixture,
  delayMethod,
  enableFakeTimers,
  OFFLINE,
} from './streamFixtures';

enableFakeTimers();

describe('a refusal by the server', () => {
  test('is an error on the first connect', async () => {
    const {startAndConnect, peer, getRun} = createOutboundFixture();
    peer.setMode('refuse');

    await startAndConnect();

    expect(getRun()).toMatchObject({state: 'error', lastError: 'SERVER_REFUSED'});
  });

  test('is retried on a reconnect', async () => {
    const {startAndConnect, peer, getRun} = createOutboundFixture();
    await startAndConnect();
    peer.setMode('refuse');

    peer.closeConnections();
    await advanceTime(2000);

    expect(getRun()).toMatchObject({state: 'reconnecting', lastError: 'SERVER_REFUSED'});
  });
});

describe('encoders', () => {
  test('a refused start is an error, and the peer is never called', async () => {
    const {startAndConnect, engine, sender, getRun} = createOutboundFixture();
    sender.supportsVideo = () => false;

    await startAndConnect();

    expect(getRun()).toMatchObject({state: 'error', lastError: 'ENCODER_FAILED'});
    expect(engine.connections).toEqual([]);
  });

  test('a failure while live releases the encoders and the connection', async () => {
    const {startAndConnect, stream, sender, getRun, getOpenConnections} = createOutboundFixture();
    await startAndConnect();

    stream.fail('ENCODER_FAILED');
    await advanceTime(0);

    expect(getRun().state).toBe('error');
    expect(sender.isStarted).toBe(false);
    expect(getOpenConnections()).toEqual([]);
  });

  test('a failure reported in Idle is ignored', () => {
    const {stream, getRun} = createOutboundFixture();

    stream.fail('ENCODER_FAILED');

    expect(getRun().state).toBe('idle');
  });

  test('Stop during a slow start leaves them stopped', async () => {
    const {startAndConnect, stream, engine, sender} = createOutboundFixture();
    delayMethod(sender, 'start', 1000);
    await startAndConnect();

    stream.stop();
    await advanceTime(2000);

    expect(sender.isStarted).toBe(false);
    expect(engine.connections).toEqual([]);
  });

  test('Stop and start during a slow start runs the second settings', async () => {
    const {start, startAndConnect, stream, sender, getRun} = createOutboundFixture();
    delayMethod(sender, 'start', 1000);
    await startAndConnect({video: {fps: 60}});

    stream.stop();
    start({video: {fps: 25}});
    await advanceTime(3000);

    expect(getRun().state).toBe('live');
    expect(sender).toMatchObject({isStarted: true, video: {fps: 25}});
  });
});

describe('setVideo', () => {
  test.each([2000, 6000])('%i kbps applies without an encoder restart', async bitrateKbps => {
    const {startAndConnect, stream, sender} = createOutboundFixture();
    await startAndConnect();
    const initialSettings = sender.video;

    await stream.setVideo(buildVideoConfig({bitrateKbps}));

    expect(sender.videoBitrateKbps).toBe(bitrateKbps);
    expect(sender.video).toBe(initialSettings);
  });

  test('field scenario: an encoder restart keeps the connection', async () => {
    const {startAndConnect, stream, engine, states, getTelemetry} = createOutboundFixture();
    await startAndConnect();

    await stream.setVideo(buildVideoConfig({resolution: '1080p', fps: 25}));
    await advanceTime(2000);

    expect(getTelemetry().fps).toBe(25);
    expect(engine.connections).toHaveLength(1);
    expect(states).toEqual(['connecting', 'live']);
  });

  test('keeps the orientation of Go Live', async () => {
    const {startAndConnect, stream, sender} = createOutboundFixture();
    await startAndConnect({orientation: 'portrait'});

    await stream.setVideo(buildVideoConfig({resolution: '480p'}));

    expect(sender.video).toMatchObject({width: 480, height: 854});
  });

  test('a codec change reconnects at once', async () => {
    const {startAndConnect, stream, engine, sender, getRun} = createOutboundFixture();
    await startAndConnect();

    await stream.setVideo(buildVideoConfig({codec: 'hevc'}));
    await advanceTime(CONNECT_MS);

    expect(getRun()).toMatchObject({state: 'live', attemptCount: 0});
    expect(sender.video.codec).toBe('hevc');
    expect(sender.connection).toBe(engine.connections[1]);
  });

  test('a codec change during a retry cancels that attempt', async () => {
    const {startAndConnect, stream, peer, getRun, getOpenConnections} = createOutboundFixture();
    await startAndConnect();
    peer.dropFor(4.5);
    await advanceTime(4500);

    await stream.setVideo(buildVideoConfig({codec: 'hevc'}));
    await advanceTime(10000);

    expect(getRun()).toMatchObject({state: 'live', reconnectCount: 1});
    expect(getOpenConnections()).toHaveLength(1);
  });

  test('Stop during a codec change does not reconnect', async () => {
    const {startAndConnect, stream, getRun, getOpenConnections, sender} = createOutboundFixture();
    await startAndConnect();
    delayMethod(sender, 'setVideoSettings', 1000);
    stream.setVideo(buildVideoConfig({codec: 'hevc'}));
    await advanceTime(500);

    stream.stop();
    await advanceTime(2000);

    expect(getRun().state).toBe('idle');
    expect(getOpenConnections()).toEqual([]);
  });

  test('refused settings reject, and the stream continues on the previous ones', async () => {
    const {startAndConnect, stream, sender, getRun} = createOutboundFixture();
    await startAndConnect();
    sender.supportsVideo = ({codec}) => codec === 'h264';

    const change = stream.setVideo(buildVideoConfig({codec: 'hevc'}));

    await expect(change).rejects.toMatchObject({code: 'ENCODER_FAILED'});
    await advanceTime(CONNECT_MS);
    expect(getRun().state).toBe('live');
    expect(sender.video.codec).toBe('h264');
  });

  test('an encoder that also refuses the previous settings is an error', async () => {
    const {startAndConnect, stream, sender, getRun} = createOutboundFixture();
    await startAndConnect();
    sender.supportsVideo = () => false;

    await expect(stream.setVideo(buildVideoConfig({fps: 25}))).rejects.toThrow('encoder refused');

    expect(getRun()).toMatchObject({state: 'error', lastError: 'ENCODER_FAILED'});
  });

  test('does not start the encoder in Idle', async () => {
    const {stream, sender} = createOutboundFixture();

    await stream.setVideo(buildVideoConfig());

    expect(sender.video).toBeNull();
  });
});

describe('setLatencyMs', () => {
  test('reconnects at once with the new latency', async () => {
    const {startAndConnect, stream, getRun, getOpenConnections} = createOutboundFixture();
    await startAndConnect();

    await stream.setLatencyMs(800);
    await advanceTime(CONNECT_MS);

    expect(getRun().state).toBe('live');
    expect(getOpenConnections().map(({options}) => options.latencyMs)).toEqual([800]);
  });

  test('the same latency keeps the connection', async () => {
    const {startAndConnect, stream, engine} = createOutboundFixture();
    await startAndConnect({endpoint: {latencyMs: 120}});

    await stream.setLatencyMs(120);

    expect(engine.connections).toHaveLength(1);
  });

  test('makes no call while offline', async () => {
    const {startAndConnect, stream, network, getOpenConnections} = createOutboundFixture();
    await startAndConnect();
    network.update(OFFLINE);

    await stream.setLatencyMs(800);

    expect(getOpenConnections()).toEqual([]);
  });
});
