import {StyleSheet, View} from 'react-native';

import {spacing} from '../../../assets/styles/layout';
import {AppText} from '../AppText';
import {Icon} from '../Icon';

const LOW_BATTERY_PCT = 20;

const THERMAL_INDICATORS = {
  nominal: {text: 'Normal', icon: 'thermometer-low', color: 'secondaryText'},
  fair: {text: 'Warm', icon: 'thermometer', color: 'secondaryText'},
  serious: {text: 'Hot', icon: 'thermometer-high', color: 'warning'},
  critical: {text: 'Overheating', icon: 'thermometer-alert', color: 'error'},
};

function getBatteryIndicator({batteryPct, isCharging}) {
  const text = `${Math.round(batteryPct)}%`;
  if (isCharging) {
    return {name: 'Battery charging', text, icon: 'battery-charging', color: 'secondaryText'};
  }
  return batteryPct <= LOW_BATTERY_PCT
    ? {name: 'Battery low', text, icon: 'battery-alert-variant-outline', color: 'error'}
    : {name: 'Battery', text, icon: 'battery', color: 'secondaryText'};
}

const Indicator = ({name, text, icon, color}) => (
  <View accessible aria-label={`${name} ${text}`} style={styles.indicator}>
    <Icon name={icon} size={16} color={color} />
    <AppText variant="label" color={color}>
      {text}
    </AppText>
  </View>
);

/** The battery and thermal state in a guest's ParticipantState. */
export const DeviceStatus = ({state}) => {
  const thermalIndicator = THERMAL_INDICATORS[state.thermalState];
  return (
    <View style={styles.row}>
      {typeof state.batteryPct === 'number' && <Indicator {...getBatteryIndicator(state)} />}
      {thermalIndicator && <Indicator name="Phone temperature" {...thermalIndicator} />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  indicator: {flexDirection: 'row', alignItems: 'center', gap: 2},
});
