import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {isRunActive} from '../live/runState';
import {useStore} from './useStore';

/**
 * Asks before a running stream's screen closes, whether by `requestClose`, the back button or a
 * swipe. `sheetProps` drive a ConfirmSheet.
 */
export function useLeaveGuard(broadcast, onClose) {
  const navigation = useNavigation();
  const isActive = useStore(broadcast.outbound.runStore, isRunActive);
  const [request, setRequest] = useState(null);

  usePreventRemove(isActive, ({data}) =>
    setRequest({leave: () => navigation.dispatch(data.action)}),
  );

  return {
    requestClose: () => (isActive ? setRequest({leave: onClose}) : onClose()),
    sheetProps: {
      isVisible: request !== null && !request.isConfirmed,
      onCancel: () => setRequest(null),
      onConfirm() {
        broadcast.stop();
        setRequest({...request, isConfirmed: true});
      },
      onHidden() {
        setRequest(null);
        if (request?.isConfirmed) {
          request.leave();
        }
      },
    },
  };
}
