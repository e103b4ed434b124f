import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../assets/styles/layout';
import {AppText} from '../AppText';

/** A control's label, with `children` at the trailing edge. */
export const ControlHeader = ({label, children}) => (
  <View style={styles.header}>
    <AppText variant="label" color="secondaryText" style={styles.label}>
      {label}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  header: {
    minHeight: 28,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: {flexGrow: 1},
});
