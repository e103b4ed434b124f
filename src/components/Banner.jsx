import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {Card} from './Card';
import {Icon} from './Icon';
import {TONES} from './tones';

/** A message about the whole screen. `action` is an optional button at the trailing edge. */
export const Banner = ({title, message, tone = 'info', icon = TONES[tone].icon, action, style}) => (
  <Card style={[styles.banner, style]}>
    <Icon name={icon} color={TONES[tone].color} />
    <View accessible role="alert" aria-live="polite" style={styles.texts}>
      {title && <AppText variant="labelBold">{title}</AppText>}
      {message && (
        <AppText variant="label" color={title ? 'secondaryText' : 'text'}>
          {message}
        </AppText>
      )}
    </View>
    {action}
  </Card>
);

const styles = StyleSheet.create({
  banner: {flexDirection: 'row', alignItems: 'center', paddingVertical: 10},
  texts: {flexGrow: 1, flexShrink: 1},
});
