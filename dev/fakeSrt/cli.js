import {parseArgs} from 'node:util';

import {
  LATENCY_MS_RANGE,
  PASSPHRASE_BYTES_RANGE,
  PORT_RANGE,
} from '../../src/profiles/profileOptions';
import {parseInteger} from '../stack/parseInteger';
import {startFakeSrt} from './startFakeSrt';
import {MODE_COMMAND_HELP, applyModeCommand, printFakeSrtEvent, readModeCommands} from './terminal';

const USAGE =
  'Usage: npm run fake-srt -- [--host ADDRESS] [--port PORT] [--passphrase TEXT] [--latency MS] [--mode MODE]';

const OPTIONS = {
  host: {type: 'string', default: '127.0.0.1'},
  port: {type: 'string', default: '9000'},
  passphrase: {type: 'string'},
  latency: {type: 'string', default: String(LATENCY_MS_RANGE.min)},
  mode: {type: 'string', default: 'accept'},
  help: {type: 'boolean'},
};

async function runCli() {
  const {host, port, passphrase, latency, mode, help} = parseArgs({options: OPTIONS}).values;
  if (help) {
    console.log(USAGE);
    return;
  }
  if (passphrase) {
    parseInteger('--passphrase byte count', Buffer.byteLength(passphrase), PASSPHRASE_BYTES_RANGE);
  }
  const fakeSrt = await startFakeSrt({
    host,
    port: parseInteger('--port', port, PORT_RANGE),
    passphrase,
    latencyMs: parseInteger('--latency', latency, LATENCY_MS_RANGE),
    onEvent: printFakeSrtEvent,
  });
  applyModeCommand(fakeSrt, mode);
  console.log(
    `Listening on srt://${host}:${port}. Stream ID publish:NAME is relayed to read:NAME.`,
  );
  console.log(MODE_COMMAND_HELP);
  readModeCommands(fakeSrt);
}

runCli().catch(error => {
  console.error(error.code === 'EADDRINUSE' ? `UDP port ${error.port} is in use.` : error.message);
  console.error(USAGE);
  process.exit(1);
});
