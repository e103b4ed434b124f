import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {buildKotlinHost} from '../../scripts/native/kotlin';
import {buildSwiftHost} from '../../scripts/native/swift';
import {ROOT_DIRECTORY} from '../../scripts/native/tools';
import {createMessageParser, encodeMessage} from './hostProtocol';

const HOST_BUILDERS = {kotlin: buildKotlinHost, swift: buildSwiftHost};
const HOST_OBJECT_ID = 0;

export const CORE_NAMES = Object.keys(HOST_BUILDERS);

/** Builds the Linux host of `core` when it is stale. Resolves to its command line. */
export async function buildHost(core) {
  if (!CORE_NAMES.includes(core)) {
    throw new Error(`core must be ${CORE_NAMES.join(' or ')}, received "${core}"`);
  }
  return HOST_BUILDERS[core]();
}

/** Starts the process that holds the objects of `core`. Its crash is an uncaught exception. */
export async function startHost(core) {
  const [command, ...args] = await buildHost(core);
  // In a process group of its own, the host survives Ctrl-C until its input ends.
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    detached: true,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const handlersByObjectId = new Map();
  const resolversByRequestId = new Map();
  let lastId = HOST_OBJECT_ID;

  function handleMessage({name, objectId, requestId, ...fields}, payload) {
    if (name === 'reply') {
      resolversByRequestId.get(Number(requestId))(fields);
      resolversByRequestId.delete(Number(requestId));
    } else {
      handlersByObjectId.get(Number(objectId))?.[name]?.(fields, payload);
    }
  }

  function sendCommand(objectId, name, fields, payload) {
    if (child.stdin.writable) {
      child.stdin.write(encodeMessage({...fields, name, objectId}, payload));
    }
  }

  function sendRequest(objectId, name, fields) {
    const requestId = ++lastId;
    sendCommand(objectId, name, {...fields, requestId});
    return new Promise(resolve => resolversByRequestId.set(requestId, resolve));
  }

  child.stdout.on('data', createMessageParser(handleMessage));
  // A broken pipe means that the host has exited, which the handler below reports.
  child.stdin.on('error', () => {});
  child.on('close', (exitCode, signal) => {
    if (exitCode !== 0) {
      throw new Error(`The ${core} host exited with ${exitCode ?? signal}`);
    }
  });
  const exited = once(child, 'close');

  const host = {
    sendRequest: (name, fields) => sendRequest(HOST_OBJECT_ID, name, fields),

    /** Resolves once every earlier command has run, and its events and statuses have arrived. */
    synchronize: () => host.sendRequest('synchronize'),

    /** Reserves an object id, whose events go to `handlers[name](fields, payload)`. */
    createHandle(handlers = {}) {
      const id = ++lastId;
      handlersByObjectId.set(id, handlers);
      return {
        id,
        sendCommand: (name, fields, payload) => sendCommand(id, name, fields, payload),
        sendRequest: (name, fields) => sendRequest(id, name, fields),
        isClosed: () => !handlersByObjectId.has(id),
        close() {
          handlersByObjectId.delete(id);
          sendCommand(id, 'close');
        },
      };
    },

    async shutdown() {
      child.stdin.end();
      await exited;
    },
  };
  await host.synchronize();
  return host;
}
