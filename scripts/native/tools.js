import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import which from 'which';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const MODULE_DIRECTORY = path.join(ROOT_DIRECTORY, 'modules/srt-engine');
export const BUILD_DIRECTORY = path.join(MODULE_DIRECTORY, '.build');

/** Throws an error that names each of `toolNames` that is not on PATH. */
export function requireTools(toolNames) {
  const missingNames = toolNames.filter(name => !which.sync(name, {nothrow: true}));
  if (missingNames.length > 0) {
    throw new Error(`Not found on PATH: ${missingNames.join(', ')}`);
  }
}

/** Rejects unless the tool exits with 0. Its output goes to stderr, which keeps stdout for results. */
export async function runTool(toolName, args, {cwd = ROOT_DIRECTORY} = {}) {
  requireTools([toolName]);
  const child = spawn(toolName, args, {cwd, stdio: ['ignore', process.stderr, 'inherit']});
  const [exitCode, signal] = await once(child, 'close');
  if (exitCode !== 0) {
    throw new Error(`${toolName} exited with ${exitCode ?? signal}`);
  }
}
