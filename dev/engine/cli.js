// Drives a real engine core with the app's stream controller.
import {receiveFile, sendFile} from './commands';
import {parseArguments, USAGE} from './parseArguments';
import {startCoreEngine} from './startCoreEngine';

const COMMANDS = {send: sendFile, receive: receiveFile};
const USAGE_EXIT_CODE = 2;

async function runCommand(settings) {
  const engine = await startCoreEngine({core: settings.core});
  try {
    await COMMANDS[settings.command](engine, settings);
  } finally {
    await engine.shutdown();
  }
}

function reportError(message, exitCode) {
  console.error(message);
  process.exitCode = exitCode;
}

const args = process.argv.slice(2);
try {
  if (args.includes('--help')) {
    console.log(USAGE);
  } else {
    runCommand(parseArguments(args)).catch(error => reportError(error.message, 1));
  }
} catch (error) {
  reportError(`${error.message}\n\n${USAGE}`, USAGE_EXIT_CODE);
}
