import {getRunStatus} from '../messages/runMessages';
import {useServices} from './useServices';
import {useStore} from './useStore';

/** Returns the stream's `run`, and the `status` that explains it (null in Idle and Live). */
export function useRunStatus(stream, endpoint) {
  const run = useStore(stream.runStore);
  const ipAddress = useStore(useServices().network, network => network.ipAddress);
  return {run, status: getRunStatus(run, {endpoint, ipAddress})};
}
