import {MAX_RETRY_COUNT} from '../streaming/retryPolicy';
import {formatAddress} from '../utils/format';
import {getStreamErrorText} from './streamMessages';

const WILDCARD_HOSTS = ['0.0.0.0', '::'];

/** Returns the address that a caller dials to reach a listener on this phone. */
function formatListenerAddress({host, port}, ipAddress) {
  const reachableHost = WILDCARD_HOSTS.includes(host) ? ipAddress : host;
  return reachableHost ? formatAddress({host: reachableHost, port}) : `port ${port}`;
}

/**
 * Returns `{icon, tone, title, message, detail}` for a run that is neither Idle nor Live, and null
 * otherwise. `ipAddress` is the phone's own.
 */
export function getRunStatus(run, {endpoint, ipAddress}) {
  const errorText = getStreamErrorText(run.lastError, {endpoint, errorDetail: run.errorDetail});
  if (run.state === 'idle' || run.state === 'live') {
    return null;
  }
  if (run.state === 'error') {
    return {icon: 'alert-circle-outline', tone: 'error', ...errorText};
  }
  if (run.isOffline) {
    return {
      icon: 'wifi-off',
      tone: 'warning',
      title: getStreamErrorText('NO_NETWORK').title,
      message: 'You’ll be live again as soon as your connection is back.',
    };
  }
  if (run.isWaitingForCaller) {
    return {
      icon: 'phone-incoming-outline',
      tone: 'warning',
      title: 'Waiting for caller',
      message: 'The other side can call this phone at',
      detail: formatListenerAddress(endpoint, ipAddress),
    };
  }
  if (run.state === 'connecting') {
    const isCaller = endpoint.callMode === 'caller';
    return {
      icon: 'access-point',
      tone: 'warning',
      title: isCaller ? 'Calling…' : 'Starting…',
      message: isCaller ? formatAddress(endpoint) : formatListenerAddress(endpoint, ipAddress),
    };
  }
  return {
    icon: 'sync',
    tone: 'warning',
    title: run.lastError ? errorText.title : 'Calling again…',
    message: 'Cueline keeps trying by itself.',
    detail: run.attemptCount > 0 ? `Attempt ${run.attemptCount} of ${MAX_RETRY_COUNT}` : undefined,
  };
}
