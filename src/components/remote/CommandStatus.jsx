import {StyleSheet, View} from 'react-native';

import {spacing} from '../../../assets/styles/layout';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {getCommandLabel, getCommandStatusText} from '../../messages/commandMessages';
import {AppText} from '../AppText';
import {Icon} from '../Icon';

const APPEARANCES_BY_STATUS = {
  pending: {icon: 'progress-clock', color: 'warning'},
  applied: {icon: 'check-circle', color: 'success'},
  rejected: {icon: 'close-circle', color: 'error'},
  expired: {icon: 'timer-off-outline', color: 'error'},
};

/** Renders nothing without a `command`. */
export const CommandStatus = ({command}) => {
  const text = command && getCommandStatusText(command);
  const label = command && `${getCommandLabel(command.field)}: ${text}`;
  useAnnouncement(label);
  if (!command) {
    return null;
  }
  const {icon, color} = APPEARANCES_BY_STATUS[command.status];
  return (
    <View accessible role="status" aria-live="polite" aria-label={label} style={styles.status}>
      <Icon name={icon} size={15} color={color} />
      <AppText variant="labelBold" color={color} numberOfLines={1} isCompact>
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  status: {flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
