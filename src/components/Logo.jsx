import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {useTheme} from '../hooks/useTheme';
import {GradientFill} from './GradientFill';

/** The mark of assets/images/logo.svg. */
const MARK_PATH = 'M73.8 34.2A28 28 0 1 0 73.8 73.8M65.3 42.7A16 16 0 1 0 65.3 65.3M54 54H84';

export const Logo = ({size}) => {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={[styles.tile, {borderRadius: size * 0.28}]}>
      <GradientFill />
      <View>
        <Svg width={size} height={size} viewBox="0 0 108 108">
          <Path
            d={MARK_PATH}
            fill="none"
            stroke={colors.onFill}
            strokeWidth={6}
            strokeLinecap="round"
          />
          <Circle cx={54} cy={54} r={7} fill={colors.onFill} />
        </Svg>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {overflow: 'hidden'},
});
