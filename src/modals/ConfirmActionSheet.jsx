import {useAsyncAction} from '../hooks/useAsyncAction';
import {ConfirmSheet} from './ConfirmSheet';

/** Runs the asynchronous `action` on confirmation. It closes on success and shows a failure. */
export const ConfirmActionSheet = ({action, getErrorText, onClose, ...sheetProps}) => {
  const {run, isPending, error, clearError} = useAsyncAction(async () => {
    await action();
    onClose();
  });
  return (
    <ConfirmSheet
      isPending={isPending}
      error={error && getErrorText(error)}
      onConfirm={run}
      onCancel={onClose}
      onHidden={clearError}
      {...sheetProps}
    />
  );
};
