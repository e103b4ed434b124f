import {StyleSheet, View} from 'react-native';
import {darkColors} from '../../../assets/styles/colors';
import {GradientFill} from '../GradientFill';

/** Covers a feed that has no moving picture, so that a frozen frame is not mistaken for one. */
export const NoPictureBackdrop = () => (
  <View style={styles.backdrop}>
    <View style={styles.tint}>
      <GradientFill />
    </View>
  </View>
);

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    backgroundColor: darkColors.overlay,
    pointerEvents: 'none',
  },
  tint: {flex: 1, opacity: 0.2},
});
