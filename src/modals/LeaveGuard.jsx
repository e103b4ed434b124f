import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {ConfirmSheet} from './ConfirmSheet';

/** While `isActive`, asks before any navigation removes the screen. Other props are ConfirmSheet texts. */
export const LeaveGuard = ({isActive, ...sheetProps}) => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const confirmedActionRef = useRef(null);

  usePreventRemove(isActive, ({data}) => setBlockedAction(data.action));

  const confirmLeaving = () => {
    confirmedActionRef.current = blockedAction;
    setBlockedAction(null);
  };

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      {...sheetProps}
      onConfirm={confirmLeaving}
      onCancel={() => setBlockedAction(null)}
      onHidden={() => confirmedActionRef.current && navigation.dispatch(confirmedActionRef.current)}
    />
  );
};
