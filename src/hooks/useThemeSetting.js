import {useContext} from 'react';
import {DeviceSettingsContext} from '../context/ThemeContext';
import {useStore} from './useStore';

/** Returns the stored `theme` (system, light or dark) and `setTheme`, which rejects on failure. */
export function useThemeSetting() {
  const {store, update} = useContext(DeviceSettingsContext);
  const {values, isUnreadable} = useStore(store);
  return {theme: values.theme, isUnreadable, setTheme: theme => update({theme})};
}
