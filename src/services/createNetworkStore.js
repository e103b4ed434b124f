import {createStore} from '../utils/createStore';

/** What NetInfo reports for an interface without an IPv4 address. */
const UNSPECIFIED_ADDRESS = '0.0.0.0';

function toSnapshot({type, isConnected, details}) {
  const reportedAddress = details?.ipAddress ?? null;
  const ipAddress = reportedAddress === UNSPECIFIED_ADDRESS ? null : reportedAddress;

  return {
    // NetInfo reports an interface of unknown type as disconnected, although it may carry traffic.
    isOnline: isConnected !== false || type === 'unknown',
    networkId: ipAddress ? `${type}/${ipAddress}` : type,
    ipAddress,
  };
}

export function createNetworkStore(netInfo) {
  const store = createStore(toSnapshot({type: 'unknown'}));

  // By default NetInfo polls a Google address. A stream needs only a route to its own server.
  netInfo.configure({reachabilityShouldRun: () => false});
  netInfo.addEventListener(state => store.update(toSnapshot(state)));
  return store;
}
