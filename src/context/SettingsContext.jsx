import {createContext} from 'react';
import {useUserData} from '../hooks/useUserData';
import {createUserSettings} from '../settings/settingsRecords';

export const SettingsContext = createContext(null);

export const SettingsProvider = ({children}) => (
  <SettingsContext value={useUserData(createUserSettings)}>{children}</SettingsContext>
);
