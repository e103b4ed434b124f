const {spawn} = require('node:child_process');
const {once} = require('node:events');
const path = require('node:path');
const {waitUntil} = require('./waitUntil');

const SERVER_ENTRY_PATH = path.join(__dirname, '../../src/index.js');

const runningProcesses = new Set();

/** Resolves when the output matches `readyPattern`. Rejects with the output on an earlier exit. */
async function spawnProcess(command, commandArguments, {environment, readyPattern}) {
  const child = spawn(command, commandArguments, {env: {...process.env, ...environment}});
  await once(child, 'spawn');

  let output = '';
  [child.stdout, child.stderr].forEach(stream => stream.on('data', chunk => (output += chunk)));

  const exit = once(child, 'close').finally(() => runningProcesses.delete(handle));
  const handle = {
    pid: child.pid,
    getOutput: () => output,
    /** Resolves to the exit code. */
    async stopProcess(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
  runningProcesses.add(handle);

  await waitUntil(() => readyPattern.test(output) || !runningProcesses.has(handle));
  if (!runningProcesses.has(handle)) {
    throw new Error(`${command} exited with code ${child.exitCode}: ${output}`);
  }
  return handle;
}

/** Starts a Node process that logs its port as JSON, by default the server. */
async function spawnServer(environment, nodeArguments = [SERVER_ENTRY_PATH]) {
  const readyPattern = /"port":(\d+)\D/;
  const handle = await spawnProcess(process.execPath, nodeArguments, {
    environment: {LOG_LEVEL: 'info', ...environment},
    readyPattern,
  });
  const [, port] = handle.getOutput().match(readyPattern);
  return {...handle, serverUrl: `http://127.0.0.1:${port}`};
}

function killProcesses() {
  return Promise.all([...runningProcesses].map(handle => handle.stopProcess('SIGKILL')));
}

module.exports = {spawnProcess, spawnServer, killProcesses};
