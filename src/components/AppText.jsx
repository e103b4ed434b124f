import {StyleSheet, Text} from 'react-native';
import {MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE, textVariants} from '../../assets/styles/typography';
import {useTheme} from '../hooks/useTheme';

/** `color` names a theme token. `isCompact` limits scaling inside a control of a fixed size. */
export const AppText = ({
  variant = 'body',
  color = 'text',
  isCentered,
  isCompact,
  style,
  ...textProps
}) => {
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        styles.text,
        textVariants[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  text: {flexShrink: 1, fontVariant: ['tabular-nums']},
  centered: {textAlign: 'center'},
});
