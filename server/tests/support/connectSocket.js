const {io} = require('socket.io-client');
const {findSchemaViolation, openApiDocument} = require('../../src/config/openApi');
const {defaultServer} = require('./callApi');
const {waitUntil} = require('./waitUntil');

const eventDefinitions = openApiDocument['x-socket-events'];

const openSockets = [];
const eventViolations = [];

/** Connects a client that records what it receives and checks all of it against openapi.yaml. */
async function connectSocket({token, serverUrl = defaultServer.url}, options) {
  const client = io(serverUrl, {
    auth: {token},
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    ...options,
  });
  openSockets.push(client);

  const events = [];
  client.on('disconnect', reason => events.push({name: 'disconnect', payload: reason}));
  client.onAny((name, payload) => {
    events.push({name, payload});
    const violation = findSchemaViolation(eventDefinitions.server[name].payload, payload);
    if (violation) {
      eventViolations.push(`${name}: ${violation}`);
    }
  });
  await new Promise((resolve, reject) =>
    client.once('connect', resolve).once('connect_error', reject),
  );

  const listEvents = name =>
    events.filter(event => event.name === name).map(event => event.payload);

  return {
    client,
    listEvents,
    clearEvents: () => events.splice(0),
    waitForEvent: (name, isMatch = () => true) => waitUntil(() => listEvents(name).find(isMatch)),

    /** Resolves to the acknowledgement. */
    async sendEvent(name, ...payloads) {
      const ack = await client.emitWithAck(name, ...payloads);
      const schemaName = ack.ok ? eventDefinitions.client[name].ack : 'ErrorAck';
      expect(findSchemaViolation(schemaName, ack)).toBeNull();
      return ack;
    },

    /** Completes a round trip, after which every event that the server sent earlier has arrived. */
    flushEvents: () => client.emitWithAck('hello', null),
  };
}

function closeSockets() {
  openSockets.splice(0).forEach(client => client.disconnect());
  expect(eventViolations.splice(0)).toEqual([]);
}

module.exports = {connectSocket, closeSockets};
