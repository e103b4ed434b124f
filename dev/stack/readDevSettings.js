import {networkInterfaces} from 'node:os';

import {PORT_RANGE} from '../../src/profiles/profileOptions';
import {LOOPBACK_ADDRESS} from './loopback';
import {parseInteger} from './parseInteger';

export const PORT_SETTINGS = {
  server: {variableName: 'PORT', defaultPort: 3000},
  metro: {variableName: 'RCT_METRO_PORT', defaultPort: 8081},
  preview: {variableName: 'PREVIEW_PORT', defaultPort: 8090},
  fakeSrt: {variableName: 'FAKE_SRT_PORT', defaultPort: 9000, isUdp: true},
};

function listLanAddresses() {
  return Object.values(networkInterfaces())
    .flat()
    .filter(({family, internal}) => family === 'IPv4' && !internal)
    .map(({address}) => address);
}

/** Returns the ports, the address to bind, and the address that clients call. */
export function readDevSettings(env, lanAddresses = listLanAddresses()) {
  const lanAddress = env.LAN_ADDRESS?.trim();
  if (lanAddress && !lanAddresses.includes(lanAddress)) {
    throw new Error(
      `LAN_ADDRESS must be an IPv4 address of this computer (${lanAddresses.join(', ') || 'it has none'}), received ${lanAddress}`,
    );
  }
  const portEntries = Object.entries(PORT_SETTINGS).map(([name, {variableName, defaultPort}]) => [
    name,
    parseInteger(variableName, env[variableName] || defaultPort, PORT_RANGE),
  ]);

  return {
    ports: Object.fromEntries(portEntries),
    listenHost: lanAddress ? '0.0.0.0' : LOOPBACK_ADDRESS,
    publicHost: lanAddress || LOOPBACK_ADDRESS,
  };
}
