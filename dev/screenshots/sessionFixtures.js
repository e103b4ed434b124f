import {randomBytes} from 'node:crypto';

import {io} from 'socket.io-client';

import {createApiClient} from '../../src/api/createApiClient';
import {DEFAULT_CAMERA_STATE} from '../../src/live/cameraState';
import {createSession} from '../../test/e2e/sessionActions';
import {buildEndpoint, buildProfile, buildVideoConfig} from '../../test/fakes/builders';
import {buildCameraCapabilities} from '../../test/fakes/createFakeCamera';
import {test as baseTest} from './support/fixtures';

const HISTORY_LENGTH = 60;
const DIP_START_INDEX = 24;
const DIP_RATIOS = [0.3, 0.33, 0.5, 0.55, 0.5, 0.56, 0.75, 0.75, 0.7, 0.92];

export const NEWS_PROFILE = buildProfile({
  id: undefined,
  mode: 'duplex',
  outbound: buildEndpoint({streamId: 'guest{slot}'}),
  inbound: buildEndpoint({streamId: 'studio'}),
  video: buildVideoConfig({resolution: '1080p', fps: 50, bitrateKbps: 6000}),
});

const LIVE_STATE = {
  runState: 'live',
  effectiveVideo: NEWS_PROFILE.video,
  latencyMs: 200,
  camera: {...DEFAULT_CAMERA_STATE, position: 'front'},
  capabilities: {codecs: ['h264'], positions: ['front', 'back'], ...buildCameraCapabilities()},
  batteryPct: 71,
  thermalState: 'nominal',
  isTallyEnabled: false,
  cueText: '',
  isLiveScreenActive: true,
};

function buildTelemetry({runState}, sampleIndex) {
  const idleRecord = {runId: null, sendKbps: 0, recvKbps: 0, rttMs: 0, lossPct: 0, dropped: 0};
  const ratio = DIP_RATIOS[sampleIndex - DIP_START_INDEX] ?? 1;
  const liveFields = runState === 'live' && {
    sendKbps: Math.round(ratio * (5800 + 250 * Math.sin(sampleIndex))),
    rttMs: 42,
    lossPct: 0.2,
    fps: 50,
    targetBitrateKbps: 6000,
    latencyMs: 200,
    linkHealth: 'good',
  };
  return {...idleRecord, ...liveFields, audioLevelDb: -10};
}

/** Joins through the real server with scripted state and figures, which no browser could hold steady. */
async function joinScriptedGuest({serverUrl, code, displayName, initialState}) {
  const {token} = await createApiClient({serverUrl}).createGuest();
  const publicKey = randomBytes(32).toString('base64');
  const {session} = await createApiClient({serverUrl, token}).joinSession({
    code,
    displayName,
    publicKey,
  });
  const socket = io(serverUrl, {auth: {token}, transports: ['websocket'], forceNew: true});
  const state = {...LIVE_STATE};
  const telemetryOverrides = {};
  let sampleIndex = 0;

  const updateState = changes =>
    socket.emitWithAck('participant:state', Object.assign(state, changes));
  const sendTelemetry = () =>
    socket.emit('telemetry', {...buildTelemetry(state, sampleIndex++), ...telemetryOverrides});

  await socket.emitWithAck('hello', {sessionId: session.id});
  await updateState(initialState);
  Array.from({length: HISTORY_LENGTH}).forEach(sendTelemetry);
  const timer = setInterval(() => sendTelemetry().emit('heartbeat'), 1000);

  return {
    updateState,
    updateTelemetry: changes => Object.assign(telemetryOverrides, changes),
    answerNextCommand: result =>
      socket.once('command', ({id}) => socket.emit('command:result', {id, ...result})),
    takeBackControl: () => socket.emit('takeback'),
    disconnect() {
      clearInterval(timer);
      socket.disconnect();
    },
  };
}

export const test = baseTest.extend({
  /** An operator's page on a new session, and `addGuest(displayName, state)`. */
  studio: async ({openPhone, server}, provide) => {
    const page = await openPhone({profiles: [NEWS_PROFILE]});
    const code = await createSession(page, NEWS_PROFILE.name);
    const guests = [];
    const addGuest = async (displayName, initialState) => {
      guests.push(
        await joinScriptedGuest({serverUrl: server.url, code, displayName, initialState}),
      );
      return guests.at(-1);
    };
    await provide({page, code, addGuest});
    guests.forEach(guest => guest.disconnect());
  },
});

/** Returns a `prepare` step for captureState that scrolls the heading `name` to the top. */
export function scrollToHeading(page, name) {
  const heading = page.getByRole('heading', {name}).filter({visible: true});
  return () => heading.evaluate(element => element.scrollIntoView());
}
