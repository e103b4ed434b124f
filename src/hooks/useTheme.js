import {useContext} from 'react';
import {ThemeContext} from '../context/ThemeContext';

/** Returns `{colors, isDark}`. */
export function useTheme() {
  return useContext(ThemeContext);
}
