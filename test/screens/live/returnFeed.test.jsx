import {fireEvent, screen} from '@testing-library/react-native';
import {getAnimatedStyle} from 'react-native-reanimated';
import {buildProfile} from '../../fakes/builders';
import {createFakeEngine} from '../../fakes/createFakeEngine';
import {advanceTime} from '../../renderApp';
import {CONNECT_MS} from '../../streaming/streamFixtures';
import {pressButton, toggleSwitch} from '../../userActions';
import {LANDSCAPE, openProfile, performGesture, setWindowSize, simulateDevice} from './liveActions';

const profile = buildProfile({mode: 'duplex'});
const RETURN_SCOPE = {port: profile.inbound.port};
const SNAP_ANIMATION_MS = 1000;
const PIP_WIDTH = 168;
const PIP_HEIGHT = 95;

async function layOutFreeArea(layout) {
  fireEvent(screen.getByTestId('message-area'), 'layout', {nativeEvent: {layout}});
  await advanceTime(SNAP_ANIMATION_MS);
}

async function openDuplex(returnPeerSettings) {
  const engine = createFakeEngine();
  engine.peer.update(returnPeerSettings, RETURN_SCOPE);
  const services = await openProfile({profile, engine});
  await layOutFreeArea({x: 10, y: 200, width: 370, height: 400});
  return services;
}

async function dragReturnFeed(dragEvent) {
  const event = {translationX: 0, translationY: 0, velocityX: 0, velocityY: 0, ...dragEvent};
  await performGesture('return-pane', [event, event, event]);
  await advanceTime(0);
  await advanceTime(SNAP_ANIMATION_MS);
}

function getReturnFeedPosition() {
  const [{translateX}, {translateY}] = getAnimatedStyle(
    screen.getByTestId('return-pane'),
  ).transform;
  return {x: translateX, y: translateY};
}

describe('states', () => {
  test('waits while the studio sends nothing', async () => {
    await openDuplex({mode: 'silent'});

    expect(screen.getByText('Waiting for return')).toBeVisible();
  });

  test('plays the studio before Go Live', async () => {
    const {engine} = await openDuplex();

    expect(screen.getByTestId('player-view').props.receiver).toBe(engine.receivers[0]);
    expect(screen.queryByText('Waiting for return')).toBeNull();
  });

  test('labels an audio-only return', async () => {
    await openDuplex({feed: {bitrateKbps: 128}});

    expect(screen.getByText('Audio only')).toBeVisible();
  });

  test('a failed return names the cause and retries on a tap', async () => {
    const {engine} = await openDuplex({mode: 'wrongPassphrase'});
    expect(screen.getByText('Passphrase mismatch')).toBeVisible();
    engine.peer.setMode('accept', RETURN_SCOPE);

    await pressButton('Retry the return feed');
    await advanceTime(CONNECT_MS);

    expect(screen.getByRole('button', {name: 'Enlarge the studio'})).toBeVisible();
  });
});

describe('sound', () => {
  test('Return mutes the studio and not the microphone', async () => {
    const {engine} = await openDuplex();

    await toggleSwitch('Return sound');

    expect([engine.receivers[0].isMuted, engine.senders[0].isMuted]).toEqual([true, false]);
  });

  test('says so when the return has unsupported audio', async () => {
    const {engine} = await openDuplex();

    await simulateDevice(() => engine.receivers[0].callbacks.onUnsupportedCodec('MPEG audio'));

    expect(screen.getByText('No sound: needs AAC')).toBeVisible();
  });

  test('suggests headphones on the loudspeaker', async () => {
    const {deviceStatus} = await openDuplex();

    await simulateDevice(() => deviceStatus.update({isLoudspeakerActive: true}));

    expect(screen.getByText(/Use headphones/)).toBeVisible();
  });
});

describe('picture-in-picture', () => {
  test('snaps to the corner nearest to the end of a drag', async () => {
    await openDuplex();

    await dragReturnFeed({translationX: -150, translationY: 220});

    expect(getReturnFeedPosition()).toEqual({x: 10, y: 600 - PIP_HEIGHT});
  });

  test('returns to its corner after a short drag', async () => {
    await openDuplex();

    await dragReturnFeed({translationX: -30, translationY: 30});

    expect(getReturnFeedPosition()).toEqual({x: 380 - PIP_WIDTH, y: 200});
  });

  test('follows a flick to the far corner', async () => {
    await openDuplex();

    await dragReturnFeed({translationX: -30, velocityX: -1500});

    expect(getReturnFeedPosition()).toEqual({x: 10, y: 200});
  });

  test('keeps its corner of the free area after rotation', async () => {
    await openDuplex();
    await dragReturnFeed({translationY: 300});

    await setWindowSize(LANDSCAPE);
    await layOutFreeArea({x: 50, y: 60, width: 650, height: 170});

    expect(getReturnFeedPosition()).toEqual({x: 700 - PIP_WIDTH, y: 230 - PIP_HEIGHT});
  });

  test('a tap swaps it with the preview without remounting either view', async () => {
    await openDuplex();
    const cameraView = screen.getByTestId('camera-view');
    const playerView = screen.getByTestId('player-view');

    await pressButton('Enlarge the studio');

    expect(screen.getByTestId('return-pane')).toHaveStyle({width: '100%'});
    expect(screen.getByTestId('camera-pane')).toHaveStyle({width: PIP_HEIGHT, height: PIP_WIDTH});
    expect(cameraView).toBeOnTheScreen();
    expect(playerView).toBeOnTheScreen();
  });

  test('the small camera picture shrinks to fit a short free area', async () => {
    await openDuplex();
    await pressButton('Enlarge the studio');

    await layOutFreeArea({x: 10, y: 200, width: 370, height: 128});

    expect(screen.getByTestId('camera-pane')).toHaveStyle({width: 72, height: 128});
  });

  test('swaps back when the enlarged return fails', async () => {
    const {engine} = await openDuplex();
    await pressButton('Enlarge the studio');

    await simulateDevice(() => engine.receivers[0].callbacks.onCodecFailure('decoder failed'));

    expect(screen.getByTestId('camera-pane')).toHaveStyle({width: '100%'});
  });
});
