const {rateLimits} = require('../services/rateLimits');
const {toApiError} = require('../utils/toApiError');
const {disconnectIfRevoked} = require('./authenticateSocket');
const {eventHandlers} = require('./eventHandlers');
const {getTokenRoom, getUserRoom} = require('./rooms');
const {validateEvent} = require('./validateEvent');

function handleConnection(socket, notifier) {
  const {userId, tokenHash} = socket.data;
  socket.data.subscriptions = new Map();
  socket.join([getUserRoom(userId), getTokenRoom(tokenHash)]);

  // Handlers run in arrival order: telemetry after its hello, a grant after its take-back.
  let queueTail = disconnectIfRevoked(socket);

  function enqueueHandler(eventName, payload) {
    const result = queueTail.then(() => eventHandlers.get(eventName)({socket, notifier}, payload));
    queueTail = Promise.allSettled([result]);
    return result;
  }

  socket.onAny(async (eventName, ...eventArguments) => {
    const acknowledge = typeof eventArguments.at(-1) === 'function' ? eventArguments.pop() : null;
    const [payload] = eventArguments;
    try {
      // Counted by name, so that a flood of one event cannot block a take-back.
      const counterName = eventHandlers.has(eventName) ? eventName : 'unknown';
      await rateLimits.eventsByUserAndName.consumePoint(`${userId} ${counterName}`);
      validateEvent(eventName, payload);
      const fields = await enqueueHandler(eventName, payload);
      acknowledge?.({ok: true, ...fields});
    } catch (cause) {
      const error = toApiError(cause).toJSON();
      if (acknowledge) {
        acknowledge({ok: false, error});
      } else {
        socket.emit('event:error', {event: String(eventName), ...error});
      }
    }
  });
}

module.exports = {handleConnection};
