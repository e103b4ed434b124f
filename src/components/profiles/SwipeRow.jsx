import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {radii, spacing} from '../../../assets/styles/layout';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {AppText} from '../AppText';
import {GesturePressable} from '../GesturePressable';
import {Icon} from '../Icon';

/** Reveals `actions` (`{label, icon, isDestructive, onPress}`) when swiped to the left. */
export const SwipeRow = ({actions, children}) => {
  const styles = useThemedStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);

  const renderActions = (progress, translation, swipeable) => (
    <View aria-hidden={!isOpen} style={styles.actions}>
      {actions.map(({label, icon, isDestructive, onPress}) => (
        <GesturePressable
          key={label}
          label={label}
          onPress={() => {
            swipeable.close();
            onPress();
          }}
          style={[styles.action, isDestructive && styles.destructive]}>
          <Icon name={icon} color={isDestructive ? 'onFill' : 'text'} />
          <AppText
            variant="captionBold"
            color={isDestructive ? 'onFill' : 'text'}
            allowFontScaling={false}>
            {label}
          </AppText>
        </GesturePressable>
      ))}
    </View>
  );

  return (
    <Swipeable
      overshootRight={false}
      rightThreshold={48}
      renderRightActions={renderActions}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      containerStyle={styles.container}
      childrenContainerStyle={styles.row}>
      {children}
    </Swipeable>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    container: {marginBottom: spacing.md},
    row: {paddingHorizontal: spacing.lg},
    actions: {flexDirection: 'row', gap: 6, paddingRight: spacing.lg, paddingVertical: 1},
    action: {
      width: 68,
      gap: spacing.xs,
      justifyContent: 'center',
      alignItems: 'center',
      borderRadius: radii.card,
      backgroundColor: colors.border,
    },
    destructive: {marginRight: 1, backgroundColor: colors.danger},
  });
