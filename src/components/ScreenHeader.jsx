import {StyleSheet, View} from 'react-native';
import {spacing} from '../../assets/styles/layout';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

/** A large title on a root screen, or a back button and a small title when `onBack` is given. */
export const ScreenHeader = ({title, onBack, actions}) => (
  <View style={styles.header}>
    {onBack && <IconButton icon="chevron-left" label="Back" onPress={onBack} />}
    <View style={styles.title}>
      {title && (
        <AppText
          role="heading"
          variant={onBack ? 'heading' : 'display'}
          numberOfLines={1}
          isCompact>
          {title}
        </AppText>
      )}
    </View>
    {actions}
  </View>
);

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
  },
  title: {flex: 1},
});
