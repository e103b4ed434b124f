import {createContext, useEffect, useState} from 'react';
import {useColorScheme} from 'react-native';
import {darkColors, lightColors} from '../../assets/styles/colors';
import {useServices} from '../hooks/useServices';
import {useStore} from '../hooks/useStore';
import {createDeviceSettings} from '../settings/settingsRecords';

const DARK_THEME = {isDark: true, colors: darkColors};
const LIGHT_THEME = {isDark: false, colors: lightColors};

export const ThemeContext = createContext(DARK_THEME);
export const DeviceSettingsContext = createContext(null);

export const ThemeProvider = ({children}) => {
  const {storage} = useServices();
  const [deviceSettings] = useState(() => createDeviceSettings(storage));
  const {isLoaded, values} = useStore(deviceSettings.store);
  const systemScheme = useColorScheme();
  const scheme = values.theme === 'system' ? systemScheme : values.theme;

  useEffect(() => {
    deviceSettings.load();
  }, [deviceSettings]);

  return (
    <DeviceSettingsContext value={deviceSettings}>
      <ThemeContext value={scheme === 'light' ? LIGHT_THEME : DARK_THEME}>
        {isLoaded && children}
      </ThemeContext>
    </DeviceSettingsContext>
  );
};

/** Content over video is dark in both themes. */
export const DarkThemeProvider = ({children}) => (
  <ThemeContext value={DARK_THEME}>{children}</ThemeContext>
);
