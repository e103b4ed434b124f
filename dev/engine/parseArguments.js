import fs from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {parseSrtUrl} from '../../src/profiles/parseSrtUrl';
import {CORE_NAMES} from './startHost';

export const USAGE = `Usage:
  npm run engine -- send --core kotlin|swift --input FILE.ts --url URL
  npm run engine -- receive --core kotlin|swift --url URL --output FILE.ts --duration SECONDS`;

const OPTION_NAMES_BY_COMMAND = {
  send: ['core', 'input', 'url'],
  receive: ['core', 'url', 'output', 'duration'],
};

/** The longest delay that `setTimeout` accepts. */
const MAX_DURATION_SEC = 2_147_483;

/** npm runs scripts in the project's root, and records the caller's directory in INIT_CWD. */
const resolvePath = filePath => path.resolve(process.env.INIT_CWD ?? '.', filePath);
const findFileStats = filePath => (fs.existsSync(filePath) ? fs.statSync(filePath) : undefined);

function parseCore(text) {
  const core = text.trim().toLowerCase();
  if (!CORE_NAMES.includes(core)) {
    throw new Error(`--core must be ${CORE_NAMES.join(' or ')}, received "${text}"`);
  }
  return core;
}

/** The message leaves out the URL, which may hold a passphrase. */
function parseUrl(text) {
  try {
    return parseSrtUrl(text);
  } catch (cause) {
    throw new Error(`--url must be srt://HOST:PORT[?OPTIONS]: ${cause.message}`, {cause});
  }
}

function parseInput(text) {
  const inputPath = resolvePath(text);
  if (!findFileStats(inputPath)?.isFile()) {
    throw new Error(`--input must be an existing file, received "${text}"`);
  }
  return inputPath;
}

function parseOutput(text) {
  const outputPath = resolvePath(text);
  const hasDirectory = findFileStats(path.dirname(outputPath))?.isDirectory();
  if (!hasDirectory || findFileStats(outputPath)?.isDirectory()) {
    throw new Error(`--output must be a file in an existing directory, received "${text}"`);
  }
  return outputPath;
}

function parseDuration(text) {
  const durationSec = Number(text);
  if (!(durationSec > 0 && durationSec <= MAX_DURATION_SEC)) {
    throw new Error(
      `--duration must be seconds above 0 and up to ${MAX_DURATION_SEC}, received "${text}"`,
    );
  }
  return durationSec;
}

/**
 * Returns `{command, core, endpoint}` with `inputPath` for `send`, or with `outputPath` and
 * `durationSec` for `receive`. Throws an error that names the invalid argument.
 */
export function parseArguments([command = '', ...args]) {
  if (!Object.hasOwn(OPTION_NAMES_BY_COMMAND, command)) {
    throw new Error(`The command must be send or receive, received "${command}"`);
  }
  const optionNames = OPTION_NAMES_BY_COMMAND[command];
  const options = Object.fromEntries(optionNames.map(name => [name, {type: 'string'}]));
  const {values} = parseArgs({args, options});
  const missingNames = optionNames.filter(name => values[name] === undefined);
  if (missingNames.length > 0) {
    throw new Error(`${command} requires ${missingNames.map(name => `--${name}`).join(', ')}`);
  }

  const settings = {command, core: parseCore(values.core), endpoint: parseUrl(values.url)};
  if (command === 'send') {
    return {...settings, inputPath: parseInput(values.input)};
  }
  return {
    ...settings,
    outputPath: parseOutput(values.output),
    durationSec: parseDuration(values.duration),
  };
}
