import {screen} from '@testing-library/react-native';
import {DOUBLE_TAP_TIMEOUT_MS} from '../../../src/hooks/useIsDebouncing';
import {buildEndpoint, buildProfile, buildVideoConfig} from '../../fakes/builders';
import {createFakeEngine} from '../../fakes/createFakeEngine';
import {advanceTime} from '../../renderApp';
import {CONNECT_MS, LISTENER, OFFLINE, ONLINE} from '../../streaming/streamFixtures';
import {finishSheetAnimation, pressButton} from '../../userActions';
import {getStateChip, goLive, openProfile, simulateDevice} from './liveActions';

const TELEMETRY_INTERVAL_MS = 1000;

function goLiveWithPeer(peerSettings) {
  const engine = createFakeEngine();
  engine.peer.update(peerSettings);
  return goLive({engine});
}

describe('going live', () => {
  test('Idle shows the format and the destination', async () => {
    await openProfile();

    expect(getStateChip('Idle')).toBeVisible();
    expect(screen.getByText('H.264 · 720p · 30 fps')).toBeVisible();
    expect(screen.getByText('studio.example.com:9000')).toBeVisible();
  });

  test('acceptance check 3: Connecting becomes Live within 3 s, with a bitrate above 0', async () => {
    await openProfile();

    await pressButton('Go Live');
    expect(getStateChip('Connecting')).toBeVisible();
    await advanceTime(3000);

    expect(getStateChip('Live')).toBeVisible();
    expect(screen.getByLabelText(/^Bitrate [1-9]/)).toBeVisible();
  });

  test('acceptance check 4: without HEVC the stream is H.264 and a toast lists the fallback', async () => {
    const {engine} = await goLive({
      engine: createFakeEngine({codecs: ['h264']}),
      profile: buildProfile({
        video: buildVideoConfig({codec: 'hevc', resolution: '1080p', fps: 60}),
      }),
    });

    expect(getStateChip('Live')).toBeVisible();
    expect(engine.senders[0].video.codec).toBe('h264');
    expect(screen.getByText('Using H.264 instead of HEVC')).toBeVisible();
  });

  test('a listener shows the address to call', async () => {
    await goLive({profile: buildProfile({outbound: buildEndpoint(LISTENER)})});

    expect(screen.getByText('Waiting for caller')).toBeVisible();
    expect(screen.getByText('192.0.2.20:9000')).toBeVisible();
  });

  test('a double tap on Go Live does not stop the stream', async () => {
    await goLive();

    await pressButton('Stop');

    expect(getStateChip('Live')).toBeVisible();
  });

  test('a double tap on Stop does not restart the stream', async () => {
    await goLive();
    await advanceTime(DOUBLE_TAP_TIMEOUT_MS);

    await pressButton('Stop');
    await pressButton('Go Live');

    expect(getStateChip('Idle')).toBeVisible();
  });

  test('a double tap on Camera does not press the Stop button of its panel', async () => {
    await goLive();
    await advanceTime(DOUBLE_TAP_TIMEOUT_MS);

    await pressButton('Camera');
    await pressButton('Stop');

    expect(getStateChip('Live')).toBeVisible();
  });

  test('Stop returns to Idle', async () => {
    await goLive();
    await advanceTime(DOUBLE_TAP_TIMEOUT_MS);

    await pressButton('Stop');

    expect(getStateChip('Idle')).toBeVisible();
  });
});

describe('statistics', () => {
  test('counts the elapsed time', async () => {
    await goLive();

    await advanceTime(5500);

    expect(screen.getByRole('timer')).toHaveTextContent('00:00:05');
  });

  test('an update re-renders neither the camera view nor the controls', async () => {
    const {engine, CameraView, PlayerView} = await goLive({
      profile: buildProfile({mode: 'duplex'}),
    });
    await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
    const countVideoRenders = () => CameraView.mock.calls.length + PlayerView.mock.calls.length;
    // Each render of a button gives its host element a new props object.
    const getButtonProps = () => screen.getAllByRole('button').map(button => button.props);
    const initialRenderCount = countVideoRenders();
    const initialButtonProps = getButtonProps();

    engine.peer.update({rttMs: 25});
    await advanceTime(3 * TELEMETRY_INTERVAL_MS);

    expect(screen.getByLabelText('RTT 25 ms')).toBeVisible();
    expect(countVideoRenders()).toBe(initialRenderCount);
    expect(getButtonProps().filter(props => !initialButtonProps.includes(props))).toHaveLength(0);
  });

  test('field scenario: the screen shows the latency that the server imposes', async () => {
    await goLiveWithPeer({latencyMs: 2000});

    await advanceTime(TELEMETRY_INTERVAL_MS);

    expect(screen.getByText(/Latency 2000 ms/)).toBeVisible();
  });

  test('suggests a latency of four times the RTT', async () => {
    await goLiveWithPeer({rttMs: 100});

    await advanceTime(2 * TELEMETRY_INTERVAL_MS);

    expect(screen.getByText(/Try 400 ms/)).toBeVisible();
  });

  test('a slow link shows the lowered target and says why', async () => {
    await goLiveWithPeer({capacityKbps: 2000, latencyMs: 2000});

    await advanceTime(10000);

    expect(screen.getByText(/quality is lowered/)).toBeVisible();
    expect(screen.getByText(/Target 1\.\d Mbps/)).toBeVisible();
  });

  test('field scenario: 15% loss shows a warning', async () => {
    await goLiveWithPeer({lossPct: 15});

    await advanceTime(2 * TELEMETRY_INTERVAL_MS);

    expect(screen.getByText(/The connection is poor/)).toBeVisible();
  });
});

describe('failures', () => {
  test('acceptance check 5: a 5 s cut shows Reconnecting, then Live without user action', async () => {
    const {engine} = await goLive();

    engine.peer.dropFor(5);
    await advanceTime(4000);
    expect(getStateChip('Reconnecting')).toBeVisible();
    await advanceTime(6000);

    expect(getStateChip('Live')).toBeVisible();
  });

  test('shows "No network" until the network returns', async () => {
    const {network} = await goLive();

    await simulateDevice(() => network.update(OFFLINE));
    expect(screen.getByText('No network')).toBeVisible();
    await simulateDevice(() => network.update(ONLINE));
    await advanceTime(CONNECT_MS);

    expect(screen.queryByText('No network')).toBeNull();
    expect(getStateChip('Live')).toBeVisible();
  });

  test('acceptance check 7: a wrong passphrase shows "Passphrase mismatch" without retrying', async () => {
    const {engine} = await goLiveWithPeer({mode: 'wrongPassphrase'});

    await advanceTime(20000);

    expect(getStateChip('Error')).toBeVisible();
    expect(screen.getByText('Passphrase mismatch')).toBeVisible();
    expect(engine.connections).toHaveLength(1);
  });

  test('Retry goes live from Error', async () => {
    const {engine} = await goLiveWithPeer({mode: 'refuse'});
    engine.peer.setMode('accept');

    await pressButton('Retry');
    await advanceTime(CONNECT_MS);

    expect(getStateChip('Live')).toBeVisible();
  });

  test('Error leads to the editor of the profile', async () => {
    await goLiveWithPeer({mode: 'wrongPassphrase'});

    await pressButton('Edit profile');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Evening news');
  });

  test('says so when the passphrase is not on this phone', async () => {
    await openProfile({profile: buildProfile({outbound: buildEndpoint({hasPassphrase: true})})});

    expect(screen.getByText('Passphrase missing')).toBeVisible();
  });
});

describe('leaving', () => {
  test('Idle closes without asking and releases the camera', async () => {
    const {camera} = await openProfile();

    await pressButton('Close');

    expect(screen.getByRole('heading', {name: 'Profiles'})).toBeVisible();
    expect(camera.getLastSession().state.isReleased).toBe(true);
  });

  test('declining to leave keeps the stream live', async () => {
    await goLive();
    await pressButton('Close');

    await pressButton('Stay live');
    await finishSheetAnimation();

    expect(getStateChip('Live')).toBeVisible();
  });

  test('confirming ends the stream and closes the screen', async () => {
    const {engine} = await goLive();
    await pressButton('Close');
    await finishSheetAnimation();

    await pressButton('Stop and leave');
    await finishSheetAnimation();

    expect(screen.getByRole('heading', {name: 'Profiles'})).toBeVisible();
    expect(engine.connections[0].isClosed).toBe(true);
  });
});
