import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../assets/styles/layout';

function getPipClearance({frame, corner}, isWide) {
  if (isWide) {
    return {[corner.isLeft ? 'left' : 'right']: frame.width + spacing.sm};
  }
  return {[corner.isTop ? 'top' : 'bottom']: frame.height + spacing.sm};
}

/**
 * The part of the window that no control covers. It bounds the picture-in-picture, if there is one,
 * and centres `children` in the rest: beside it when `isWide`, otherwise above or below it.
 */
export const MessageArea = ({pip, isWide, banner, children}) => {
  return (
    <View
      testID="message-area"
      onLayout={({nativeEvent}) => pip?.setBounds(nativeEvent.layout)}
      style={styles.area}>
      <View style={[styles.content, pip?.frame && getPipClearance(pip, isWide)]}>
        {banner}
        <View style={styles.center}>{children}</View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  area: {flex: 1, pointerEvents: 'box-none'},
  content: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  center: {flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none'},
});
