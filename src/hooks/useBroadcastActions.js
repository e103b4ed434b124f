import {useMemo} from 'react';
import {coalesceSettings} from '../live/coalesceSettings';
import {getSettingErrorText} from '../messages/settingMessages';
import {useLiveToast} from './useLiveToast';

/** Returns `{goLive(), changeSetting(field, value)}`, which show a refusal in a toast. */
export function useBroadcastActions(broadcast) {
  const showToast = useLiveToast();
  const applySetting = useMemo(() => coalesceSettings(broadcast.applySetting), [broadcast]);

  const showError = ({code}) =>
    showToast({
      message: getSettingErrorText(code) ?? 'That didn’t work. Try again.',
      tone: 'error',
    });

  return {
    goLive: () => broadcast.start().catch(showError),
    changeSetting: (field, value) => applySetting(field, value).catch(showError),
  };
}
