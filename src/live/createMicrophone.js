import {CodedError} from '../utils/CodedError';
import {bindValue, combineCleanups} from '../utils/storeBindings';
import {isRunActive} from './runState';

/** Decides when the sender's microphone is open, muted and echo-cancelled. */
export function createMicrophone({services, sender, store, runStore, mediaAccess, isDuplex}) {
  const {appState, deviceStatus} = services;
  let isMuteRequested = false;

  function applyMute(isInPhoneCall) {
    const micMuted = isMuteRequested || isInPhoneCall;
    sender.setMuted(micMuted);
    store.update({isInPhoneCall, camera: {...store.getSnapshot().camera, micMuted}});
  }

  function setMuted(isMuted) {
    const {isInPhoneCall} = store.getSnapshot();
    if (isInPhoneCall && !isMuted) {
      throw new CodedError('IN_PHONE_CALL', 'micMuted must stay true during a phone call');
    }
    isMuteRequested = isMuted;
    applyMute(isInPhoneCall);
  }

  function isMicrophoneRequired() {
    const isInUse = appState.getSnapshot().isForeground || isRunActive(runStore.getSnapshot());
    return mediaAccess.isGranted() && isInUse;
  }

  const release = combineCleanups([
    bindValue(
      [deviceStatus],
      () => isDuplex && deviceStatus.getSnapshot().isLoudspeakerActive,
      isEnabled => sender.setEchoCancellation(isEnabled),
    ),
    bindValue([mediaAccess.store, appState, runStore], isMicrophoneRequired, isEnabled =>
      sender.setMicrophoneEnabled(isEnabled),
    ),
    () => sender.setMicrophoneEnabled(false),
  ]);

  return {setMuted, setInterrupted: applyMute, release};
}
