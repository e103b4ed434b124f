import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {setTimeout} from 'node:timers/promises';

const READY_POLL_INTERVAL_MS = 100;
const READY_TIMEOUT_MS = 60000;
const ERROR_OUTPUT_LINE_COUNT = 20;

function isUrlReady(url) {
  return fetch(url).then(
    response => response.ok,
    () => false,
  );
}

/** Runs Node with `args`, and resolves once `readyUrl` answers. The child ends with this process. */
export async function startNodeProcess({args, cwd, env, readyUrl, onOutputLine}) {
  const child = spawn(process.execPath, args, {
    cwd,
    env: {...process.env, ...env},
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const killChild = () => child.kill();
  let recentLines = [];
  let hasExited = false;

  function reportLine(line) {
    recentLines = [...recentLines, line].slice(-ERROR_OUTPUT_LINE_COUNT);
    onOutputLine(line);
  }

  process.once('exit', killChild);
  const exitPromise = once(child, 'close').then(([exitCode, signal]) => {
    hasExited = true;
    process.off('exit', killChild);
    if (!child.killed) {
      reportLine(`The process exited with ${signal ?? `code ${exitCode}`}.`);
    }
  });

  for (const input of [child.stdout, child.stderr]) {
    createInterface({input}).on('line', reportLine);
  }

  async function close() {
    killChild();
    await exitPromise;
  }

  const deadlineMs = Date.now() + READY_TIMEOUT_MS;
  while (!(await isUrlReady(readyUrl))) {
    if (hasExited || Date.now() > deadlineMs) {
      await close();
      throw new Error(
        `node ${args.join(' ')} did not answer at ${readyUrl}:\n${recentLines.join('\n')}`,
      );
    }
    await setTimeout(READY_POLL_INTERVAL_MS);
  }
  return {close};
}
