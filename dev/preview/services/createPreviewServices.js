import {version as appVersion} from '../../../package.json';
import {CameraView} from '../camera/CameraView';
import {createCameraSession} from '../camera/createCameraSession';
import {createQrScannerView} from '../camera/createQrScannerView';
import {createEngine} from '../engine/createEngine';
import {PlayerView} from '../engine/PlayerView';
import {createSecretStore, createStorage} from './createStorage';
import {createPreviewApiClient, createPreviewSocket} from './serverClients';

/** Returns a stand-in for each service. Pages with the same `phoneName` share their storage. */
export function createPreviewServices({device, phoneName, serverUrl, initialUrl}) {
  const {network, appState, deviceStatus, hardware, permissions, effects} = device;

  function addToCount(name, amount) {
    effects.update({[name]: effects.getSnapshot()[name] + amount});
  }

  function acquireHold(countName) {
    addToCount(countName, 1);
    return () => addToCount(countName, -1);
  }

  return {
    engine: createEngine({hardware, network}),
    camera: {
      getCapabilities: async () => hardware.getSnapshot().cameras,
      createSession: createCameraSession,
    },
    CameraView,
    PlayerView,
    QrScannerView: createQrScannerView(device.qrScans),
    permissions: {
      getStatus: async name => permissions.getSnapshot()[name],
      async request(name) {
        if (permissions.getSnapshot()[name] === 'undetermined') {
          permissions.update({[name]: 'granted'});
        }
        return permissions.getSnapshot()[name];
      },
      openSettings: async () => addToCount('settingsOpenCount', 1),
    },
    secretStore: createSecretStore(`${phoneName}/secrets/`),
    storage: createStorage(`${phoneName}/storage/`),
    network,
    appState,
    deviceStatus,
    keepAwake: {acquire: () => acquireHold('keepAwakeCount')},
    backgroundTask: {acquire: () => acquireHold('backgroundTaskCount')},
    haptics: {vibrate: () => addToCount('vibrationCount', 1)},
    clipboard: createClipboard(effects),
    links: {
      getInitialUrl: async () => initialUrl,
      subscribe: listener => device.links.subscribe(({link}) => listener(link.url)),
    },
    getRandomBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
    createApiClient: options => createPreviewApiClient(network, options),
    createSocket: (url, options) => createPreviewSocket(network, url, options),
    // The diagnostics route accepts only the names of phone platforms.
    config: {defaultServerUrl: serverUrl, isHttpAllowed: true, appVersion, platform: 'android'},
  };
}

/** Uses the system clipboard where the browser permits it, and otherwise the simulated one. */
function createClipboard(effects) {
  return {
    getText: () => navigator.clipboard.readText().catch(() => effects.getSnapshot().clipboardText),
    setText(clipboardText) {
      effects.update({clipboardText});
      navigator.clipboard.writeText(clipboardText).catch(() => {});
    },
  };
}
