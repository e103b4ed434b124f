import {useMemo} from 'react';
import {useTheme} from './useTheme';

/** Returns `createStyles(colors)` for the current theme. Define `createStyles` at module level. */
export function useThemedStyles(createStyles) {
  const {colors} = useTheme();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}
