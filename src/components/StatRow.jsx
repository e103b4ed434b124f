import {StyleSheet, View} from 'react-native';
import {spacing} from '../../assets/styles/layout';
import {AppText} from './AppText';

/** Figures side by side. `stats` are `{label, value, unit, color}`; a missing value shows a dash. */
export const StatRow = ({stats, labelColor = 'secondaryText', style}) => (
  <View style={[styles.row, style]}>
    {stats.map(({label, value, unit = '', color}) => (
      <View
        key={label}
        accessible
        aria-label={`${label} ${value ?? 'unknown'} ${unit}`.trim()}
        style={styles.stat}>
        <AppText variant="overline" color={labelColor} numberOfLines={1} isCompact>
          {label}
        </AppText>
        <AppText variant="statValue" color={color} numberOfLines={1} adjustsFontSizeToFit isCompact>
          {value ?? '–'}
          <AppText variant="statUnit" color={labelColor} isCompact>{` ${unit}`}</AppText>
        </AppText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.xs},
  stat: {flex: 1},
});
