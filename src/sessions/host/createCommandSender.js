import {createStore} from '../../utils/createStore';
import {createUuid} from '../../utils/createUuid';

/** The server expires a command after 10 s. This covers an update lost with the connection. */
const UPDATE_TIMEOUT_MS = 11000;

/** Returns the last-sent command among `fields` in a snapshot of a sender's store, if any. */
export function getNewestCommand(commands, fields) {
  const sentCommands = fields.map(field => commands[field]).filter(Boolean);
  return sentCommands.sort((first, second) => second.sequenceNumber - first.sequenceNumber)[0];
}

/** Sends commands to one guest. `store` maps each field to its latest ControlCommand. */
export function createCommandSender({services, socket, sessionId, targetUserId}) {
  const store = createStore({});
  const expiryTimersById = new Map();
  let sequenceNumber = 0;

  function clearExpiryTimer(commandId) {
    clearTimeout(expiryTimersById.get(commandId));
    expiryTimersById.delete(commandId);
  }

  function isPending({id, field}) {
    const latestCommand = store.getSnapshot()[field];
    return latestCommand?.id === id && latestCommand.status === 'pending';
  }

  function updateCommand(command) {
    if (command.status === 'pending') {
      return;
    }
    clearExpiryTimer(command.id);
    const latestCommand = store.getSnapshot()[command.field];
    if (latestCommand?.id === command.id) {
      store.update({[command.field]: {...latestCommand, ...command}});
    }
  }

  async function sendCommand(field, value) {
    const request = {
      id: createUuid(services.getRandomBytes),
      sessionId,
      targetUserId,
      field,
      value,
    };
    sequenceNumber += 1;
    const command = {...request, sequenceNumber, status: 'pending', reason: null};
    store.update({[field]: command});
    try {
      const ack = await socket.sendRequest('command:send', request);
      updateCommand(ack.command);
    } catch ({code}) {
      // Without an acknowledgement the command may still have reached the guest.
      if (code !== 'NO_ACK') {
        updateCommand({...command, status: 'rejected', reason: code});
      }
    }
    if (isPending(command)) {
      const expireCommand = () => updateCommand({...command, status: 'expired'});
      expiryTimersById.set(command.id, setTimeout(expireCommand, UPDATE_TIMEOUT_MS));
    }
  }

  function clearFinishedCommands() {
    Object.values(store.getSnapshot())
      .filter(command => command && !isPending(command))
      .forEach(({field}) => store.update({[field]: undefined}));
  }

  function release() {
    [...expiryTimersById.keys()].forEach(clearExpiryTimer);
  }

  return {store, sendCommand, updateCommand, clearFinishedCommands, release};
}
