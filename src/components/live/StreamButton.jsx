import {StyleSheet, View} from 'react-native';
import {darkColors} from '../../../assets/styles/colors';
import {radii} from '../../../assets/styles/layout';
import {AppText} from '../AppText';
import {GradientFill} from '../GradientFill';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

/** The rail's large button. `action` comes from `useStreamAction`. */
export const StreamButton = ({
  action: {isStart, isDebouncing, label, icon, disabled, onPress},
  size,
}) => (
  <Touchable
    aria-label={label}
    disabled={disabled}
    isDebouncing={isDebouncing}
    onPress={() => onPress()}
    style={[styles.button, {width: size, height: size}]}>
    {isStart && <GradientFill />}
    {isStart ? <Icon name={icon} size={26} color="onFill" /> : <View style={styles.stopMark} />}
    <AppText variant="captionBold" allowFontScaling={false}>
      {label}
    </AppText>
    <View style={styles.ring} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 2,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: darkColors.overlay,
  },
  ring: {
    position: 'absolute',
    inset: 0,
    borderWidth: 4,
    borderColor: darkColors.onFill,
    borderRadius: radii.pill,
  },
  stopMark: {
    width: 24,
    height: 24,
    marginVertical: 3,
    borderRadius: 6,
    backgroundColor: darkColors.live,
  },
});
