import {spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {ROOT_DIRECTORY} from '../../../scripts/native/tools';
import {closeAfterTest} from '../../dev/support/closeAfterTest';
import {isUdpPortBound} from './endpoints';
import {waitUntil} from '../../waitUntil';

/** Returns a path in a directory that is removed when the test ends. */
export function createTemporaryPath(fileName) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'cueline-interop-'));
  closeAfterTest({close: () => fs.rmSync(directory, {recursive: true})});
  return path.join(directory, fileName);
}

/** Starts a process that is killed when the test ends. `onStdout` replaces collecting its output. */
export function startProcess(command, args, {env, onStdout} = {}) {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    env: {...process.env, ...env},
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const output = {stdout: '', stderr: ''};
  const collectOutput = name => chunk => {
    output[name] += chunk;
  };
  child.stdout.on('data', onStdout ?? collectOutput('stdout'));
  child.stderr.on('data', collectOutput('stderr'));
  const exited = once(child, 'close').then(([exitCode]) => ({exitCode, ...output}));

  function sendSignal(signal) {
    child.kill(signal);
    return exited;
  }

  return closeAfterTest({
    output,
    interrupt: () => sendSignal('SIGINT'),
    close: () => sendSignal('SIGKILL'),

    /** Resolves to `{exitCode, stdout, stderr}`. */
    waitForExit: () => exited,

    async waitForPort(port) {
      await waitUntil(() => isUdpPortBound(port) || child.exitCode !== null);
      if (child.exitCode !== null) {
        throw new Error(`${command} did not bind port ${port}: ${JSON.stringify(await exited)}`);
      }
    },
  });
}

/** Starts an SRT tool on `endpoint`. For a listener, it resolves once the port is bound. */
export async function startPeerProcess(command, args, {endpoint, ...options}) {
  const peer = startProcess(command, args, options);
  if (endpoint.callMode === 'listener') {
    await peer.waitForPort(endpoint.port);
  }
  return peer;
}
