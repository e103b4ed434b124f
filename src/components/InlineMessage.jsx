import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {TONES} from './tones';

/** A short message beside the control that it concerns. Renders nothing without a `message`. */
export const InlineMessage = ({
  message,
  tone = 'error',
  icon = TONES[tone].icon,
  textColor,
  isCompact,
  style,
}) => {
  const isError = tone === 'error';
  useAnnouncement(isError ? message : null);
  if (!message) {
    return null;
  }
  const {color} = TONES[tone];
  return (
    <View collapsable={false} aria-live={isError ? 'polite' : 'off'} style={[styles.row, style]}>
      <Icon name={icon} size={15} color={color} style={styles.icon} />
      <AppText
        role={isError ? 'alert' : undefined}
        variant="label"
        color={textColor ?? color}
        isCompact={isCompact}>
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 5},
  icon: {marginTop: 3},
});
