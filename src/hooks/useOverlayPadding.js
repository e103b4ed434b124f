import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../assets/styles/layout';

/** Returns the padding that keeps controls over full-window video inside the safe area. */
export function useOverlayPadding() {
  const insets = useSafeAreaInsets();
  const getPadding = inset => Math.max(inset + spacing.xs, spacing.md);
  return {
    paddingTop: getPadding(insets.top),
    paddingRight: getPadding(insets.right),
    paddingBottom: getPadding(insets.bottom),
    paddingLeft: getPadding(insets.left),
  };
}
