import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Pressable} from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {opacities, radii, spacing} from '../../../assets/styles/layout';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {AppText} from '../AppText';
import {Icon} from '../Icon';

/** Reveals `actions` (`{label, icon, isDestructive, onPress}`) when swiped to the left. */
export const SwipeRow = ({actions, children}) => {
  const styles = useThemedStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);

  const renderActions = (progress, translation, swipeable) => (
    <View aria-hidden={!isOpen} style={styles.actions}>
      {actions.map(({label, icon, isDestructive, onPress}) => (
        <Pressable
          key={label}
          role="button"
          aria-label={label}
          onPress={() => {
            swipeable.close();
            onPress();
          }}
          style={({pressed}) => [
            styles.action,
            isDestructive && styles.destructive,
            pressed && styles.pressed,
          ]}>
          <Icon name={icon} color={isDestructive ? 'onFill' : 'text'} />
          <AppText
            variant="captionBold"
            color={isDestructive ? 'onFill' : 'text'}
            numberOfLines={1}
            adjustsFontSizeToFit>
            {label}
          </AppText>
        </Pressable>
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
    pressed: {opacity: opacities.pressed},
  });
