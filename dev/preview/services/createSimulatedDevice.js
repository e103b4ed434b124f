import {FRAME_RATES} from '../../../src/profiles/profileOptions';
import {createStore} from '../../../src/utils/createStore';
import {buildCameraCapabilities} from '../../../test/fakes/createFakeCamera';

const ONLINE_NETWORK = {isOnline: true, networkId: 'loopback', ipAddress: '127.0.0.1'};
const OFFLINE_NETWORK = {isOnline: false, networkId: null, ipAddress: null};

const BACK_CAMERA = buildCameraCapabilities();
const FRONT_CAMERA = {
  ...BACK_CAMERA,
  frameRatesByResolution: {'480p': FRAME_RATES, '720p': FRAME_RATES, '1080p': [15, 25, 30]},
  zoomRange: {min: 1, max: 3},
  hasTorch: false,
};

/** Returns the state that only a phone has, and the `controls` that change it. */
export function createSimulatedDevice() {
  const network = createStore(ONLINE_NETWORK);
  const appState = createStore({isForeground: true});
  const deviceStatus = createStore({
    batteryPct: 82,
    isCharging: false,
    thermalState: 'nominal',
    isLoudspeakerActive: false,
  });
  const hardware = createStore({
    codecs: ['h264'],
    cameras: {front: FRONT_CAMERA, back: BACK_CAMERA},
    isInPhoneCall: false,
  });
  const permissions = createStore({camera: 'undetermined', microphone: 'undetermined'});
  const links = createStore({link: null});
  const qrScans = createStore({scan: null});
  const effects = createStore({
    clipboardText: '',
    vibrationCount: 0,
    settingsOpenCount: 0,
    keepAwakeCount: 0,
    backgroundTaskCount: 0,
  });

  const controls = {
    setOnline: isOnline => network.update(isOnline ? ONLINE_NETWORK : OFFLINE_NETWORK),
    setForeground: isForeground => appState.update({isForeground}),
    setPhoneCall: isInPhoneCall => hardware.update({isInPhoneCall}),
    setPermissions: permissions.update,
    setDeviceStatus: deviceStatus.update,

    /** `front` and `back` override a camera's defaults, and null removes that camera. */
    setCapabilities({codecs = hardware.getSnapshot().codecs, front = {}, back = {}}) {
      const cameras = {
        front: front && {...FRONT_CAMERA, ...front},
        back: back && {...BACK_CAMERA, ...back},
      };
      hardware.update({codecs, cameras});
    },

    scanQrCode: text => qrScans.update({scan: {text}}),
    openLink: url => links.update({link: {url}}),
    setClipboardText: clipboardText => effects.update({clipboardText}),
    getEffects: effects.getSnapshot,
  };

  return {
    network,
    appState,
    deviceStatus,
    hardware,
    permissions,
    links,
    qrScans,
    effects,
    controls,
  };
}
