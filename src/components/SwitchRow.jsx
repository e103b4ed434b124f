import {StyleSheet, Switch, View} from 'react-native';
import {sizes, spacing} from '../../assets/styles/layout';
import {useTheme} from '../hooks/useTheme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

/** The whole row is the control, so the switch itself only shows the state. */
export const SwitchRow = ({label, description, value, onChange, disabled}) => {
  const {colors} = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="bodyBold">{label}</AppText>
        {description && (
          <AppText variant="label" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          trackColor={{false: colors.track, true: colors.accent}}
          thumbColor={colors.onFill}
        />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  texts: {flex: 1},
  indicator: {pointerEvents: 'none'},
});
