import {createCommandSender} from './createCommandSender';
import {createTelemetryHistory} from './createTelemetryHistory';

/** Gives each guest their own stores, so that an event notifies only that guest's subscribers. */
export function createRemoteGuests({services, socket}) {
  const remoteGuestsByKey = new Map();

  /** Returns `{telemetry, commands}`, the same object on each call. */
  function getRemoteGuest({sessionId, userId}) {
    const key = `${sessionId}/${userId}`;
    if (!remoteGuestsByKey.has(key)) {
      remoteGuestsByKey.set(key, {
        telemetry: createTelemetryHistory(),
        commands: createCommandSender({services, socket, sessionId, targetUserId: userId}),
      });
    }
    return remoteGuestsByKey.get(key);
  }

  socket.addListener('telemetry', record => getRemoteGuest(record).telemetry.addRecord(record));
  socket.addListener('command:update', command => {
    const {sessionId, targetUserId} = command;
    getRemoteGuest({sessionId, userId: targetUserId}).commands.updateCommand(command);
  });

  function release() {
    remoteGuestsByKey.forEach(({telemetry, commands}) => {
      telemetry.release();
      commands.release();
    });
  }

  return {getRemoteGuest, release};
}
