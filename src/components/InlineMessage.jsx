import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {TONES} from './tones';

/** A short message beside the control that it concerns. Renders nothing without a `message`. */
export const InlineMessage = ({
  message,
  tone = 'error',
  icon = TONES[tone].icon,
  textColor,
  style,
}) => {
  if (!message) {
    return null;
  }
  const {color} = TONES[tone];
  const isError = tone === 'error';
  return (
    <View style={[styles.row, style]}>
      <Icon name={icon} size={15} color={color} style={styles.icon} />
      <AppText
        role={isError ? 'alert' : undefined}
        aria-live={isError ? 'polite' : 'off'}
        variant="label"
        color={textColor ?? color}>
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 5},
  icon: {marginTop: 3},
});
