import {AppText} from '../components/AppText';
import {Button} from '../components/Button';
import {InlineMessage} from '../components/InlineMessage';
import {BottomSheet} from './BottomSheet';

/** Asks before an action. The caller hides it, so it can show `isPending` and `error` meanwhile. */
export const ConfirmSheet = ({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  confirmVariant = 'danger',
  isPending,
  error,
  onConfirm,
  onCancel,
  onHidden,
}) => (
  <BottomSheet
    isVisible={isVisible}
    title={title}
    onClose={() => !isPending && onCancel()}
    onHidden={onHidden}>
    <AppText color="secondaryText">{message}</AppText>
    <InlineMessage message={error} />
    <Button
      label={confirmLabel}
      variant={confirmVariant}
      isLoading={isPending}
      onPress={() => isVisible && onConfirm()}
    />
    <Button label={cancelLabel} disabled={isPending} onPress={onCancel} />
  </BottomSheet>
);
