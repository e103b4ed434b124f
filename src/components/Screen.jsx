import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing} from '../../assets/styles/layout';
import {useThemedStyles} from '../hooks/useThemedStyles';
import {FormScrollView} from './FormScrollView';
import {ScreenHeader} from './ScreenHeader';

/** The padding and spacing of a screen's content. A list passes it as `contentContainerStyle`. */
export const screenContentStyle = {
  flexGrow: 1,
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
  gap: spacing.md,
  padding: spacing.lg,
  paddingTop: spacing.xs,
};

/**
 * Keeps a header, scrolling content and a row of `footer` buttons clear of the system bars and
 * the keyboard. Pass `isScrollable={false}` when `children` is a list that scrolls itself.
 */
export const Screen = ({
  title,
  onBack,
  actions,
  footer,
  background,
  isScrollable = true,
  scrollProps,
  children,
}) => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.screen, safeAreaStyle]}>
      {background}
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {(title || onBack || actions) && (
          <ScreenHeader title={title} onBack={onBack} actions={actions} />
        )}
        {isScrollable ? (
          <FormScrollView contentContainerStyle={screenContentStyle} {...scrollProps}>
            {children}
          </FormScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.background},
    body: {flex: 1},
    footer: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  });
