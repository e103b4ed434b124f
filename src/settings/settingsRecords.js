import {DEFAULT_AUDIO, DEFAULT_LATENCY_MS, DEFAULT_VIDEO} from '../profiles/profileOptions';
import {getOwnerKey} from '../utils/ownerKeys';
import {createSettingsRecord} from './createSettingsRecord';

/** Settings of the phone, which also apply while signed out. */
export function createDeviceSettings(storage) {
  return createSettingsRecord({storage, key: 'settings', defaults: {theme: 'system'}});
}

export function createUserSettings({storage}, ownerId) {
  return createSettingsRecord({
    storage,
    key: getOwnerKey(ownerId, 'settings'),
    defaults: {
      isDiagnosticsEnabled: false,
      profileDefaults: {video: DEFAULT_VIDEO, audio: DEFAULT_AUDIO, latencyMs: DEFAULT_LATENCY_MS},
    },
  });
}
