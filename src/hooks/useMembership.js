import {createStore} from '../utils/createStore';
import {useSessionClient} from './useSessionClient';
import {useStore} from './useStore';

const SIGNED_OUT_STORE = createStore({isLoaded: true, membership: null, endReason: null});

/** Returns `{isLoaded, joinedSession}`: the open session in which this phone is a guest, or null. */
export function useMembership() {
  const {isLoaded, membership, endReason} = useStore(
    useSessionClient()?.guest.store ?? SIGNED_OUT_STORE,
  );
  return {isLoaded, joinedSession: membership && !endReason ? membership.session : null};
}
