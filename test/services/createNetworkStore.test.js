import {createNetworkStore} from '../../src/services/createNetworkStore';

const buildWifiState = ipAddress => ({type: 'wifi', isConnected: true, details: {ipAddress}});

function getSnapshot(netInfoState) {
  const netInfo = {configure: () => {}, addEventListener: listener => listener(netInfoState)};
  return createNetworkStore(netInfo).getSnapshot();
}

test('disables the internet reachability probe', () => {
  const netInfo = {configure: jest.fn(), addEventListener: () => {}};

  createNetworkStore(netInfo);

  expect(netInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('a LAN without internet is online', () => {
  const snapshot = getSnapshot({...buildWifiState('10.0.0.5'), isInternetReachable: false});

  expect(snapshot).toMatchObject({isOnline: true, ipAddress: '10.0.0.5'});
});

test('no interface is offline', () => {
  expect(getSnapshot({type: 'none', isConnected: false, details: null}).isOnline).toBe(false);
});

test('an interface of unknown type is online', () => {
  expect(getSnapshot({type: 'unknown', isConnected: false, details: null}).isOnline).toBe(true);
});

test('another address is another network', () => {
  const {networkId} = getSnapshot(buildWifiState('10.0.0.5'));

  expect(getSnapshot(buildWifiState('10.0.1.9')).networkId).not.toBe(networkId);
});

test('the unspecified address is no address', () => {
  expect(getSnapshot(buildWifiState('0.0.0.0')).ipAddress).toBeNull();
});
