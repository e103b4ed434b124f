import {useEffect} from 'react';
import {getFallbackText} from '../messages/streamMessages';
import {useLiveToast} from './useLiveToast';
import {useServices} from './useServices';
import {useStore} from './useStore';

function describeFallback({requestedVideo, effectiveVideo, fallbackApplied}) {
  return fallbackApplied.length > 0
    ? getFallbackText(requestedVideo, effectiveVideo, fallbackApplied)
    : null;
}

/** Lists the fallbacks at each Go Live and when they change, and suggests headphones in Duplex. */
export function useBroadcastNotices({store, inbound}) {
  const showToast = useLiveToast();
  const isReady = useStore(store, state => state.isReady);
  const isLoudspeakerActive = useStore(
    useServices().deviceStatus,
    status => status.isLoudspeakerActive,
  );
  const hasEchoRisk = isReady && isLoudspeakerActive && inbound !== null;

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        const message = describeFallback(state);
        const isNewRun = state.runId !== previousState.runId;
        const hasChanged =
          previousState.capabilities && message !== describeFallback(previousState);
        if (message && (isNewRun || hasChanged)) {
          showToast({message, tone: 'warning'});
        }
      }),
    [store, showToast],
  );

  useEffect(() => {
    if (hasEchoRisk) {
      showToast({message: 'Use headphones for the clearest sound.', tone: 'info'});
    }
  }, [hasEchoRisk, showToast]);
}
