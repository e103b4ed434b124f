import {createFakeConnection} from './engine/createFakeConnection';
import {createFakeListener} from './engine/createFakeListener';
import {createFakeReceiver} from './engine/createFakeReceiver';
import {createFakeSender} from './engine/createFakeSender';

const DEFAULT_PEER_SETTINGS = {
  /** A key of PEER_MODES. */
  mode: 'accept',
  rttMs: 20,
  lossPct: 0,
  capacityKbps: 50000,
  /** The peer's own latency. The larger of both sides' applies. */
  latencyMs: 20,
  isPortInUse: false,
  /** What a receiver gets. Without `codec` it is audio only; with `isUnplayable` it has no frame. */
  feed: {codec: 'h264', width: 1280, height: 720, fps: 30, bitrateKbps: 3000},
};

/**
 * An in-memory SrtEngine that follows the clock, real or fake. `connections`, `listeners`,
 * `senders` and `receivers` hold what it created, and `peer` controls the other side.
 */
export function createFakeEngine({codecs = ['h264', 'hevc']} = {}) {
  const connections = [];
  const listeners = [];
  const senders = [];
  const receivers = [];
  const sharedSettings = {...DEFAULT_PEER_SETTINGS};
  const settingsByPort = {};

  const getPeerSettings = port => ({...sharedSettings, ...settingsByPort[port]});

  function addTo(list, item) {
    list.push(item);
    return item;
  }

  function createConnection(options) {
    return addTo(
      connections,
      createFakeConnection(options, () => getPeerSettings(options.port)),
    );
  }

  function isPortInUse(port) {
    return (
      getPeerSettings(port).isPortInUse ||
      listeners.some(listener => listener.isBound && listener.options.port === port)
    );
  }

  const peer = {
    /** Changes DEFAULT_PEER_SETTINGS for every port, or for `port` alone. */
    update(changes, {port} = {}) {
      connections.forEach(connection => connection.advanceLink());
      Object.assign(port ? (settingsByPort[port] ??= {}) : sharedSettings, changes);
    },

    setMode: (mode, scope) => peer.update({mode}, scope),

    dropFor(durationSec, scope) {
      peer.setMode('drop', scope);
      setTimeout(() => peer.setMode('accept', scope), durationSec * 1000);
    },

    closeConnections() {
      connections
        .filter(connection => connection.isConnected())
        .forEach(connection => connection.breakLink());
    },

    /** Calls the app's bound listener, and returns the app's end of the connection. */
    callListener() {
      const listener = listeners.find(({isBound}) => isBound);
      const connection = createConnection(listener.options);
      connection.completeHandshake();
      listener.addCaller(connection);
      return connection;
    },
  };

  return {
    peer,
    connections,
    listeners,
    senders,
    receivers,
    getCapabilities: () => ({codecs}),
    createConnection,
    createListener: options => addTo(listeners, createFakeListener(options, isPortInUse)),
    createSender: callbacks => addTo(senders, createFakeSender(callbacks)),
    createReceiver: callbacks => addTo(receivers, createFakeReceiver(callbacks)),
  };
}
