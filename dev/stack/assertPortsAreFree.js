import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import {createServer} from 'node:net';

import {PORT_SETTINGS} from './readDevSettings';

/** Checks every port before anything starts, so that another program never passes for one of ours. */
export async function assertPortsAreFree({ports, listenHost}) {
  const problems = [];
  for (const [name, port] of Object.entries(ports)) {
    const {variableName, isUdp} = PORT_SETTINGS[name];
    const socket = isUdp
      ? createSocket('udp4').bind(port, listenHost)
      : createServer().listen(port, listenHost);
    try {
      await once(socket, 'listening');
    } catch (error) {
      problems.push(
        error.code === 'EADDRINUSE'
          ? `Port ${port} (${name}) is in use. Stop the program that uses it, or set ${variableName}.`
          : `Port ${port} (${name}) cannot be opened: ${error.code}. Set ${variableName}.`,
      );
    }
    await once(socket.close(), 'close');
  }
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
}
