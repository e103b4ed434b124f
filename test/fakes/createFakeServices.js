import {randomBytes} from 'node:crypto';
import {createElement} from 'react';
import {createStore} from '../../src/utils/createStore';
import {createFakeBackend} from './createFakeBackend';
import {createFakeCamera} from './createFakeCamera';
import {createFakeEngine} from './createFakeEngine';
import {createFakeSecretStore, createFakeStorage} from './createFakeStorage';

/** `statuses` is the current state, and `answers` is what the user picks in the system dialog. */
export function createFakePermissions(initialStatuses) {
  const statuses = {camera: 'granted', microphone: 'granted', ...initialStatuses};
  const answers = {camera: 'granted', microphone: 'granted'};
  return {
    statuses,
    answers,
    getStatus: async name => statuses[name],
    async request(name) {
      if (statuses[name] === 'undetermined') {
        statuses[name] = answers[name];
      }
      return statuses[name];
    },
    openSettings: jest.fn(async () => {}),
  };
}

/** `holders` has the options of each acquisition that has not been released. */
function createFakeLock() {
  const holders = new Set();
  return {
    holders,
    acquire(options) {
      const holder = {...options};
      holders.add(holder);
      return () => {
        holders.delete(holder);
      };
    },
  };
}

function createFakeClipboard() {
  let clipboardText = '';
  return {
    getText: async () => clipboardText,
    setText(text) {
      clipboardText = text;
    },
  };
}

export function createFakeLinks(initialUrl = null) {
  const store = createStore({event: null});
  return {
    getInitialUrl: async () => initialUrl,
    subscribe: listener => store.subscribe(({event}) => listener(event.url)),
    openUrl: url => store.update({event: {url}}),
  };
}

/** The mock's calls count the renders, and the element keeps the props for `fireEvent`. */
const createFakeView = testID => jest.fn(props => createElement('View', {testID, ...props}));

/** Returns every service of docs/services.md, and the `backend` that answers its requests. */
export function createFakeServices(overrides) {
  const backend = createFakeBackend();
  return {
    backend,
    engine: createFakeEngine(),
    camera: createFakeCamera(),
    CameraView: createFakeView('camera-view'),
    PlayerView: createFakeView('player-view'),
    QrScannerView: createFakeView('qr-scanner-view'),
    permissions: createFakePermissions(),
    secretStore: createFakeSecretStore(),
    storage: createFakeStorage(),
    network: createStore({isOnline: true, networkId: 'wifi', ipAddress: '192.0.2.20'}),
    appState: createStore({isForeground: true}),
    deviceStatus: createStore({
      batteryPct: 82,
      isCharging: false,
      thermalState: 'nominal',
      isLoudspeakerActive: false,
    }),
    keepAwake: createFakeLock(),
    backgroundTask: createFakeLock(),
    haptics: {vibrate: jest.fn()},
    clipboard: createFakeClipboard(),
    links: createFakeLinks(),
    getRandomBytes: byteCount => new Uint8Array(randomBytes(byteCount)),
    createApiClient: backend.createApiClient,
    createSocket: backend.sessionServer.createSocket,
    config: {
      defaultServerUrl: 'https://live.example.com',
      isHttpAllowed: false,
      appVersion: '1.0.0',
      platform: 'ios',
    },
    ...overrides,
  };
}
