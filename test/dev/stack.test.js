import {once} from 'node:events';
import {createServer} from 'node:net';

import getPort from 'get-port';

import {startFakeSrt} from '../../dev/fakeSrt/startFakeSrt';
import {assertPortsAreFree} from '../../dev/stack/assertPortsAreFree';
import {createDatabaseIfMissing} from '../../dev/stack/database';
import {LOOPBACK_ADDRESS} from '../../dev/stack/loopback';
import {readDevSettings} from '../../dev/stack/readDevSettings';
import {startNodeProcess} from '../../dev/stack/startNodeProcess';
import {closeAfterTest} from './support/closeAfterTest';

const LAN_ADDRESSES = ['192.168.1.20'];

/** Resolves to the port of a TCP server that closes each connection. */
async function occupyTcpPort() {
  const server = closeAfterTest(createServer(socket => socket.destroy()));
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  return server.address().port;
}

describe('readDevSettings', () => {
  test('binds to loopback by default', () => {
    expect(readDevSettings({}, LAN_ADDRESSES).listenHost).toBe(LOOPBACK_ADDRESS);
  });

  test('opens to the LAN with LAN_ADDRESS', () => {
    const settings = readDevSettings({LAN_ADDRESS: '192.168.1.20'}, LAN_ADDRESSES);

    expect(settings).toMatchObject({listenHost: '0.0.0.0', publicHost: '192.168.1.20'});
  });

  test("lists this computer's addresses when LAN_ADDRESS is not one of them", () => {
    expect(() => readDevSettings({LAN_ADDRESS: 'yes'}, LAN_ADDRESSES)).toThrow(
      '(192.168.1.20), received yes',
    );
  });

  test('names an invalid port variable', () => {
    expect(() => readDevSettings({PREVIEW_PORT: '70000'}, LAN_ADDRESSES)).toThrow(
      'PREVIEW_PORT must be 1-65535, received 70000',
    );
  });
});

test('assertPortsAreFree names the variable of each busy port', async () => {
  const ports = {server: await occupyTcpPort(), fakeSrt: closeAfterTest(await startFakeSrt()).port};

  await expect(assertPortsAreFree({ports, listenHost: LOOPBACK_ADDRESS})).rejects.toThrow(
    /\(server\) is in use.*set PORT\.\n.*\(fakeSrt\) is in use.*set FAKE_SRT_PORT\./,
  );
});

test('a PostgreSQL failure names the address without its password', async () => {
  const address = `${LOOPBACK_ADDRESS}:${await occupyTcpPort()}/cueline`;

  await expect(createDatabaseIfMissing(`postgres://dana:secret@${address}`)).rejects.toThrow(
    `Cannot use PostgreSQL at postgres://dana@${address}`,
  );
});

test('startNodeProcess reports the exit code of a process that ends by itself', async () => {
  const startPromise = startNodeProcess({
    args: ['--eval', 'process.exit(3)'],
    readyUrl: `http://${LOOPBACK_ADDRESS}:${await getPort()}`,
    onOutputLine: () => {},
  });

  await expect(startPromise).rejects.toThrow('The process exited with code 3.');
});
