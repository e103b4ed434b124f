import {
  createBackgroundService,
  createCameraFormatReader,
  createCameraTuner,
  createDeviceMonitor,
  createSrtEngine,
} from '@cueline/srt-engine';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {AppState, Linking, Platform, TurboModuleRegistry, Vibration} from 'react-native';
import * as Keychain from 'react-native-keychain';
import * as Permissions from 'react-native-permissions';
import {getDefaultCameraDevice, VisionCamera} from 'react-native-vision-camera';
import {io} from 'socket.io-client';
import {version as appVersion} from '../../package.json';
import {createApiClient} from '../api/createApiClient';
import buildSettings from './buildSettings.json';
import {CameraView} from './camera/CameraView';
import {createCamera} from './camera/createCamera';
import {QrScannerView} from './camera/QrScannerView';
import {createAppStateStore} from './createAppStateStore';
import {createBackgroundTask} from './createBackgroundTask';
import {createDeviceStatusStore} from './createDeviceStatusStore';
import {createKeepAwake} from './createKeepAwake';
import {createLinks} from './createLinks';
import {createNetworkStore} from './createNetworkStore';
import {createPermissions} from './createPermissions';
import {createSecretStore} from './createSecretStore';
import {getRandomBytes} from './getRandomBytes';
import {getServerConfig} from './getServerConfig';
import {PlayerView} from './PlayerView';

/** Returns the phone's services, as docs/services.md describes them. Call it once per process. */
export function createServices() {
  const platform = Platform.OS;
  const engine = createSrtEngine();
  const appState = createAppStateStore(AppState);
  const bundleUrl = TurboModuleRegistry.getEnforcing('SourceCode').getConstants().scriptURL;

  return {
    engine,
    camera: createCamera({
      visionCamera: VisionCamera,
      getDevice: getDefaultCameraDevice,
      tuner: createCameraTuner(),
      formatReader: platform === 'ios' ? createCameraFormatReader() : null,
      engine,
      platform,
    }),
    CameraView,
    PlayerView,
    QrScannerView,
    permissions: createPermissions(Permissions, platform),
    secretStore: createSecretStore(Keychain),
    storage: createAsyncStorage('cueline'),
    network: createNetworkStore(NetInfo),
    appState,
    deviceStatus: createDeviceStatusStore(createDeviceMonitor()),
    keepAwake: createKeepAwake({activateKeepAwake, deactivateKeepAwake}),
    backgroundTask: createBackgroundTask({
      foregroundService: platform === 'android' ? createBackgroundService() : null,
      appState,
    }),
    haptics: {vibrate: () => Vibration.vibrate()},
    clipboard: {
      // Android rejects when it cannot read the clipboard, which leaves nothing to paste.
      getText: () => Clipboard.getString().catch(() => ''),
      setText: text => Clipboard.setString(text),
    },
    links: createLinks(Linking),
    getRandomBytes,
    createApiClient,
    createSocket: io,
    config: {
      ...getServerConfig({buildSettings, isDebugBuild: __DEV__, bundleUrl}),
      appVersion,
      platform,
    },
  };
}
