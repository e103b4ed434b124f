import {StyleSheet, View} from 'react-native';
import {darkColors} from '../../../assets/styles/colors';
import {GradientFill} from '../GradientFill';

/** Dims a feed's frozen frame. Without `hasFrame` it is opaque, hiding any frame of an earlier run. */
export const NoPictureBackdrop = ({hasFrame}) => (
  <View style={[styles.backdrop, hasFrame && styles.translucent]}>
    <View style={styles.tint}>
      <GradientFill />
    </View>
  </View>
);

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    backgroundColor: darkColors.background,
    pointerEvents: 'none',
  },
  translucent: {backgroundColor: darkColors.overlay},
  tint: {flex: 1, opacity: 0.2},
});
