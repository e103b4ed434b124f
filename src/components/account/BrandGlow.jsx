import {StyleSheet, View} from 'react-native';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../../hooks/useTheme';

export const BrandGlow = () => {
  const {colors, isDark} = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id="brandGlow" cx="50%" cy="22%" r="65%">
            <Stop offset="0" stopColor={colors.gradientEnd} stopOpacity={isDark ? 0.26 : 0.14} />
            <Stop offset="1" stopColor={colors.gradientEnd} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#brandGlow)" />
      </Svg>
    </View>
  );
};
