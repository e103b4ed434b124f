import {screen} from '@testing-library/react-native';
import {StatusBar} from 'react-native';
import {buildEndpoint, buildProfile} from '../../fakes/builders';
import {createFakeEngine} from '../../fakes/createFakeEngine';
import {advanceTime, renderApp} from '../../renderApp';
import {CONNECT_MS} from '../../streaming/streamFixtures';
import {fillField, finishSheetAnimation, pressButton, scanQrCode} from '../../userActions';
import {
  getStateChip,
  LANDSCAPE,
  openProfile,
  setWindowSize,
  simulateDevice,
} from '../live/liveActions';

const LINK = 'srt://feed.example.com:9010?streamid=#!::r=live/a,m=request&latency=500';

const profile = buildProfile({
  id: '33333333-3333-4333-8333-333333333333',
  mode: 'player',
  name: 'Programme out',
  inbound: buildEndpoint({port: 9100, passphrase: 'programme-out'}),
});

async function openPlayerTab(profiles) {
  const {services} = await renderApp({profiles});
  await pressButton('Player');
  return services;
}

function playProfile(peerSettings) {
  const engine = createFakeEngine();
  engine.peer.update(peerSettings);
  return openProfile({profile, engine});
}

describe('choosing a feed', () => {
  test('without Player profiles, leads to a new one', async () => {
    await openPlayerTab([buildProfile()]);
    expect(screen.getByText('No Player profiles yet')).toBeVisible();

    await pressButton('Add feed');

    expect(screen.getByRole('radio', {name: 'Player'})).toBeChecked();
  });

  test('a saved profile connects with its passphrase', async () => {
    const {engine} = await openPlayerTab([profile]);

    await pressButton('Play Programme out');

    expect(getStateChip('Connecting')).toBeVisible();
    expect(engine.connections[0].options).toMatchObject({port: 9100, passphrase: 'programme-out'});
  });

  test('a tap on Profiles plays the same profile again after Stop', async () => {
    await playProfile();
    await pressButton('Stop');
    await pressButton('Profiles');

    await pressButton('Programme out');
    await advanceTime(CONNECT_MS);

    expect(getStateChip('Live')).toBeVisible();
  });

  test('plays a pasted link', async () => {
    const {engine, clipboard} = await openPlayerTab();
    clipboard.setText(` "${LINK}" `);

    await pressButton('Paste');
    await pressButton('Play');

    expect(engine.connections[0].options).toMatchObject({
      host: 'feed.example.com',
      port: 9010,
      streamId: '#!::r=live/a,m=request',
      latencyMs: 500,
    });
  });

  test('plays a scanned link', async () => {
    await openPlayerTab();
    await pressButton('Scan QR code');
    await finishSheetAnimation();

    await scanQrCode(LINK);
    await advanceTime(CONNECT_MS);

    expect(getStateChip('Live')).toBeVisible();
  });

  test('a bad link names its fault and does not connect', async () => {
    const {engine} = await openPlayerTab();
    await fillField('SRT link', 'srt://feed.example.com:70000');

    await pressButton('Play');

    expect(screen.getByText(/Check the link’s port/)).toBeVisible();
    expect(engine.connections).toEqual([]);
  });

  test('keeps a typed link after Stop', async () => {
    await openPlayerTab();
    await fillField('SRT link', LINK);
    await pressButton('Play');

    await pressButton('Stop');

    expect(screen.getByLabelText('SRT link')).toHaveDisplayValue(LINK);
  });
});

describe('playing', () => {
  test('shows the format, negotiated latency, bitrate, drops and audio level', async () => {
    await playProfile({latencyMs: 2000});

    await advanceTime(2000);

    expect(screen.getByText('studio.example.com:9100 · H.264 · 720p · 30 fps')).toBeVisible();
    expect(screen.getByLabelText('Latency 2000 ms')).toBeVisible();
    expect(screen.getByLabelText('Bitrate 3.0 Mbps')).toBeVisible();
    expect(screen.getByLabelText('Dropped 0')).toBeVisible();
    expect(screen.getByLabelText('Left audio level')).not.toHaveAccessibilityValue({now: -60});
  });

  test('a statistics update does not re-render the video', async () => {
    const {PlayerView} = await playProfile();
    PlayerView.mockClear();

    await advanceTime(3000);

    expect(PlayerView).not.toHaveBeenCalled();
  });

  test('labels an audio-only feed', async () => {
    await playProfile({feed: {bitrateKbps: 128}});

    expect(screen.getByText('Audio only')).toBeVisible();
  });

  test('says why a feed with unsupported audio is silent', async () => {
    const {engine} = await playProfile();

    await simulateDevice(() => engine.receivers[0].callbacks.onUnsupportedCodec('MPEG audio'));

    expect(screen.getByText(/No sound: MPEG audio/)).toBeVisible();
  });

  test('Mute silences the feed', async () => {
    const {engine} = await playProfile();

    await pressButton('Mute');

    expect(engine.receivers[0].isMuted).toBe(true);
  });

  test('Stop closes the connection and lets the screen sleep', async () => {
    const {engine, keepAwake} = await playProfile();
    expect(keepAwake.holders.size).toBe(1);

    await pressButton('Stop');

    expect(engine.connections[0].isClosed).toBe(true);
    expect(keepAwake.holders.size).toBe(0);
  });

  test('continues under another tab until Live opens', async () => {
    const {engine} = await openPlayerTab([profile, buildProfile()]);
    await pressButton('Play Programme out');

    await pressButton('Profiles');
    expect(engine.connections[0].isClosed).toBe(false);
    await pressButton('Evening news');

    expect(engine.connections[0].isClosed).toBe(true);
  });
});

test('the meters stop polling under another tab', async () => {
  const {engine} = await playProfile();
  await pressButton('Profiles');
  const getAudioLevels = jest.spyOn(engine.receivers[0], 'getAudioLevels');

  await advanceTime(1000);

  expect(getAudioLevels).not.toHaveBeenCalled();
});

describe('full screen', () => {
  test('returns the status bar when an invite opens Join over a failed feed', async () => {
    const {engine, links} = await playProfile();
    await pressButton('Full screen');
    engine.peer.setMode('wrongPassphrase');
    engine.peer.closeConnections();
    await advanceTime(5000);

    await simulateDevice(() => links.openUrl('cueline://join/K7M4QX'));

    const statusBars = screen.UNSAFE_getAllByType(StatusBar);
    expect(statusBars.some(({props}) => props.hidden)).toBe(false);
  });

  test('hides the tab bar until it is left', async () => {
    await playProfile();

    await pressButton('Full screen');
    expect(screen.queryByRole('button', {name: 'Settings'})).toBeNull();
    await pressButton('Exit full screen');

    expect(screen.getByRole('button', {name: 'Settings'})).toBeVisible();
  });

  test('keeps the video view mounted, also through a rotation', async () => {
    await playProfile();
    const playerView = screen.getByTestId('player-view');

    await pressButton('Full screen');
    await setWindowSize(LANDSCAPE);

    expect(playerView).toBeOnTheScreen();
  });

  test('hidden controls return when the feed is lost', async () => {
    const {engine} = await playProfile();
    await pressButton('Full screen');
    await pressButton('Hide controls');
    expect(screen.queryByRole('status')).toBeNull();

    engine.peer.setMode('drop');
    await advanceTime(4000);

    expect(getStateChip('Reconnecting')).toBeVisible();
  });
});

describe('a lost source', () => {
  test('Reconnecting counts the attempts', async () => {
    const {engine} = await playProfile();

    engine.peer.setMode('drop');
    await advanceTime(8000);

    expect(screen.getByText('Attempt 2 of 10')).toBeVisible();
  });

  test('acceptance check 6: two minutes without it make 10 retries, then Error with Retry', async () => {
    const {engine} = await playProfile();

    engine.peer.setMode('drop');
    await advanceTime(120000);

    expect(engine.connections.slice(1)).toHaveLength(10);
    expect(getStateChip('Error')).toBeVisible();
    expect(screen.getByRole('button', {name: 'Retry'})).toBeVisible();
  });

  test('Retry plays again', async () => {
    const {engine} = await playProfile({mode: 'wrongPassphrase'});
    engine.peer.setMode('accept');

    await pressButton('Retry');
    await advanceTime(CONNECT_MS);

    expect(getStateChip('Live')).toBeVisible();
  });
});
