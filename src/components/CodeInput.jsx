import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {radii, spacing} from '../../assets/styles/layout';
import {useTheme} from '../hooks/useTheme';
import {useThemedStyles} from '../hooks/useThemedStyles';
import {AppText} from './AppText';
import {InlineMessage} from './InlineMessage';

/**
 * Shows `value` in `length` cells under one transparent input, so paste and autofill work.
 * `onChangeText` receives the raw text, which the caller normalizes.
 */
export const CodeInput = ({label, value, length, error, ...inputProps}) => {
  const {isDark} = useTheme();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, length - 1) : -1;

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({length}, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index === activeIndex && styles.activeCell,
                error && styles.invalidCell,
              ]}>
              <AppText variant="display" allowFontScaling={false} style={styles.character}>
                {value[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          autoCorrect={false}
          spellCheck={false}
          caretHidden
          keyboardAppearance={isDark ? 'dark' : 'light'}
          selectionColor="transparent"
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...inputProps}
        />
      </View>
      <InlineMessage message={error} />
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    field: {gap: spacing.md, marginVertical: spacing.xs},
    cells: {flexDirection: 'row', gap: spacing.sm},
    cell: {
      flex: 1,
      height: 60,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.card,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.border,
    },
    activeCell: {borderWidth: 2, borderColor: colors.text},
    invalidCell: {borderColor: colors.error},
    character: {fontSize: 26},
    // iOS ignores touches on a view whose opacity is 0.01 or less.
    input: {
      position: 'absolute',
      width: '100%',
      height: '100%',
      opacity: 0.02,
      color: 'transparent',
      fontSize: 1,
    },
  });
