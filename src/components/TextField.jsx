import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {sizes} from '../../assets/styles/layout';
import {fonts, MAX_COMPACT_FONT_SCALE} from '../../assets/styles/typography';
import {useTheme} from '../hooks/useTheme';
import {useThemedStyles} from '../hooks/useThemedStyles';
import {AppText} from './AppText';
import {createFieldStyles} from './fieldStyles';
import {Icon} from './Icon';
import {InlineMessage} from './InlineMessage';

/**
 * `unit` is text and `action` is an IconButton, both at the trailing edge. A field too narrow for
 * its error sets `hasExternalError`, and its parent shows the text. Other props reach TextInput.
 */
export const TextField = ({
  label,
  icon,
  unit,
  action,
  hint,
  error,
  hasExternalError,
  onBlur,
  style,
  ...inputProps
}) => {
  const {colors, isDark} = useTheme();
  const fieldStyles = useThemedStyles(createFieldStyles);
  const [isFocused, setIsFocused] = useState(false);

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <View style={[fieldStyles.field, style]}>
      <AppText aria-hidden variant="label" color="secondaryText">
        {label}
      </AppText>
      <View
        style={[fieldStyles.box, isFocused && fieldStyles.focused, error && fieldStyles.invalid]}>
        {icon && <Icon name={icon} size={18} color="secondaryText" />}
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, {color: colors.text}]}
          {...inputProps}
        />
        {unit && (
          <AppText variant="label" color="secondaryText" isCompact style={styles.unit}>
            {unit}
          </AppText>
        )}
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {!hasExternalError && <InlineMessage message={error} />}
      {hint && !error && (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  unit: {flexShrink: 0},
  action: {marginRight: -14},
});
