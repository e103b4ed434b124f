import {useEffect, useMemo} from 'react';

import {getCommandNoticeText} from '../messages/commandMessages';
import {addPassphrases} from '../profiles/profilePassphrases';
import {hasMissingPassphrase} from '../sessions/sessionPassphrases';
import {useBroadcast} from './useBroadcast';
import {useIsScreenVisible} from './useIsScreenVisible';
import {useLiveToast} from './useLiveToast';
import {useStore} from './useStore';

/** Returns LiveView's `{broadcast, profile, session}` for the session that `guest` has joined. */
export function useGuestBroadcast(
  guest,
  {profile: sessionProfile, passphrases, isControlTakenBack},
) {
  const showToast = useLiveToast();
  const isScreenVisible = useIsScreenVisible();
  const {isPresent, endReason} = useStore(guest.store);
  const {isTallyEnabled, cueText, countdownSec} = useStore(guest.screenStore);
  const profile = useMemo(
    () => addPassphrases(sessionProfile, passphrases),
    [sessionProfile, passphrases],
  );
  const broadcast = useBroadcast(profile, {initialPosition: 'front'});

  useEffect(() => {
    guest.setLiveScreenActive(isScreenVisible);
    return () => guest.setLiveScreenActive(false);
  }, [guest, isScreenVisible]);

  useEffect(() => {
    const onCommandApplied = command => showToast({message: getCommandNoticeText(command)});
    return broadcast ? guest.attachBroadcast(broadcast, {onCommandApplied}) : undefined;
  }, [guest, broadcast, showToast]);

  const session = {
    isRemoteActive: isPresent && !isControlTakenBack,
    isControlTakenBack: isControlTakenBack && !endReason,
    isTallyEnabled,
    cueText,
    countdownSec,
    isWaitingForStudio: hasMissingPassphrase(profile) && !endReason,
    endReason,
    onTakeBack: guest.takeBackControl,
    onGrantControl: guest.grantControl,
    onCancelCountdown: guest.cancelCountdown,
  };

  return {broadcast, profile, session};
}
