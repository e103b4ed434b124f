import {useContext, useEffect, useEffectEvent} from 'react';
import {StreamActivityContext} from '../context/StreamActivityContext';
import {observeRuns} from '../settings/observeRuns';
import {ignoreFailure} from '../utils/ignoreFailure';
import {useAuth} from './useAuth';
import {useServices} from './useServices';
import {useSettings} from './useSettings';

/**
 * Counts each run of `runStore` as stream activity, and sends its diagnostics record when the
 * user shares them. `runStore` is undefined until the stream exists.
 */
export function useRunReporting({runStore, mode, codec = null}) {
  const activityStore = useContext(StreamActivityContext);
  const {appVersion, platform} = useServices().config;
  const {api} = useAuth();
  const {settings} = useSettings();

  const sendDiagnostics = useEffectEvent(summary => {
    if (settings.isDiagnosticsEnabled) {
      // A lost record is not worth interrupting the user.
      api.sendDiagnostics({appVersion, platform, mode, codec, ...summary}).catch(ignoreFailure);
    }
  });

  useEffect(() => {
    if (!runStore) {
      return;
    }
    const addToRunCount = delta =>
      activityStore.update({activeRunCount: activityStore.getSnapshot().activeRunCount + delta});
    return observeRuns(runStore, {
      onStart: () => addToRunCount(1),
      onEnd: summary => {
        addToRunCount(-1);
        sendDiagnostics(summary);
      },
    });
  }, [runStore, activityStore]);
}
