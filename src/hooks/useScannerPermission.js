import {useEffect, useState} from 'react';
import {useServices} from './useServices';

/** Requests the camera once, and checks again on returning from the device settings. Null while asking. */
export function useScannerPermission() {
  const {permissions, appState} = useServices();
  const [status, setStatus] = useState(null);

  useEffect(() => {
    permissions.request('camera').then(setStatus);
    return appState.subscribe(({isForeground}) => {
      if (isForeground) {
        permissions.getStatus('camera').then(setStatus);
      }
    });
  }, [permissions, appState]);

  return status;
}
