import {useSessionClient} from './useSessionClient';
import {useStore} from './useStore';

/** Returns `{latest, history}`, and re-renders only for this guest's records. */
export function useGuestTelemetry(guest) {
  return useStore(useSessionClient().host.getRemoteGuest(guest).telemetry.store);
}
