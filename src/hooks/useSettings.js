import {useContext} from 'react';
import {SettingsContext} from '../context/SettingsContext';
import {useStore} from './useStore';

/** Returns the current user's settings. `updateSettings(changes)` rejects when the write fails. */
export function useSettings() {
  const {store, update} = useContext(SettingsContext);
  const {values, isLoaded, isUnreadable} = useStore(store);
  return {settings: values, isLoaded, isUnreadable, updateSettings: update};
}
