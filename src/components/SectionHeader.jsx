import {StyleSheet, View} from 'react-native';
import {spacing} from '../../assets/styles/layout';
import {AppText} from './AppText';

/** `children` are small link buttons at the trailing edge. */
export const SectionHeader = ({title, children}) => (
  <View style={[styles.header, children ? styles.withActions : styles.titleOnly]}>
    <AppText role="heading" variant="overline" color="secondaryText" style={styles.title}>
      {title}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center'},
  titleOnly: {marginTop: spacing.sm},
  withActions: {marginTop: -spacing.xs, marginBottom: -spacing.md, marginRight: -spacing.md},
  title: {flex: 1},
});
