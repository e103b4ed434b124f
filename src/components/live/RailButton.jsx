import {StyleSheet} from 'react-native';
import {darkColors} from '../../../assets/styles/colors';
import {radii} from '../../../assets/styles/layout';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

/** A round, labelled control. `isHighlighted` marks a setting that is not at its default. */
export const RailButton = ({icon, label, size, isHighlighted, onPress, ...touchableProps}) => {
  const color = isHighlighted ? 'onWarningFill' : 'onFill';
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, {width: size, height: size}, isHighlighted && styles.highlighted]}
      {...touchableProps}>
      <Icon name={icon} size={21} color={color} />
      <AppText variant="captionBold" color={color} allowFontScaling={false} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 3,
    borderRadius: radii.pill,
    backgroundColor: darkColors.overlay,
  },
  highlighted: {backgroundColor: darkColors.warningFill},
  label: {fontSize: 11, lineHeight: 14},
});
