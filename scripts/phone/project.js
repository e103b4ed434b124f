import {execFileSync} from 'node:child_process';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'];
export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Runs `command` in the project directory and returns its standard output. */
export function runTool(command, commandArguments) {
  return execFileSync(command, commandArguments, {cwd: PROJECT_DIRECTORY, encoding: 'utf8'});
}
