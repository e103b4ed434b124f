import {createSocket} from 'node:dgram';
import {once} from 'node:events';

import {createDelayLine} from './createDelayLine';
import {createLinkDirection} from './createLinkDirection';
import {getTraceSegment} from './getTraceSegment';

const LOOPBACK_ADDRESS = '127.0.0.1';
const IDEAL_CONDITIONS = {capacityKbps: Infinity, lossPct: 0, delayMs: 0};

/** Holds a keyframe's burst, so that only the emulated queue drops packets. */
const SOCKET_OPTIONS = {type: 'udp4', recvBufferSize: 4 * 1024 * 1024};

/**
 * Relays UDP between callers of the returned `port` and `targetPort`, both on loopback.
 * `conditions` is any of `{capacityKbps, lossPct, delayMs}` and applies in each direction.
 * An outage is `{lossPct: 100}`.
 */
export async function startLinkEmulator({targetPort, conditions, queueMs = 200, seed = 1}) {
  const socket = createSocket(SOCKET_OPTIONS);
  const targetSocketsByCallerPort = new Map();
  let getConditions = () => conditions;

  function createPath(name) {
    const delayLine = createDelayLine();
    const direction = createLinkDirection({
      seed: `${seed}/${name}`,
      queueMs,
      getConditions: timeMs => ({...IDEAL_CONDITIONS, ...getConditions(timeMs)}),
    });
    return {
      close: delayLine.close,

      relay(datagram, outputSocket, port) {
        const arrivalMs = direction.transmit(performance.now(), datagram.length);
        if (arrivalMs !== null) {
          delayLine.schedule(arrivalMs, () => outputSocket.send(datagram, port, LOOPBACK_ADDRESS));
        }
      },
    };
  }

  const forwardPath = createPath('forward');
  const reversePath = createPath('reverse');

  // The target tells callers apart by their source port.
  function getTargetSocket(callerPort) {
    if (!targetSocketsByCallerPort.has(callerPort)) {
      const targetSocket = createSocket(SOCKET_OPTIONS).bind(0, LOOPBACK_ADDRESS);
      targetSocket.on('message', datagram => reversePath.relay(datagram, socket, callerPort));
      targetSocketsByCallerPort.set(callerPort, targetSocket);
    }
    return targetSocketsByCallerPort.get(callerPort);
  }

  socket.on('message', (datagram, caller) =>
    forwardPath.relay(datagram, getTargetSocket(caller.port), targetPort),
  );
  await once(socket.bind(0, LOOPBACK_ADDRESS), 'listening');

  return {
    port: socket.address().port,

    /** Replaces the conditions, or the trace that is playing. */
    setConditions(nextConditions) {
      getConditions = () => nextConditions;
    },

    /** Plays `segments` from now. Each is a set of conditions with a `durationMs`. */
    playTrace(segments) {
      const startedAtMs = performance.now();
      getConditions = timeMs => getTraceSegment(segments, timeMs - startedAtMs);
    },

    async close() {
      forwardPath.close();
      reversePath.close();
      const sockets = [socket, ...targetSocketsByCallerPort.values()];
      await Promise.all(sockets.map(openSocket => once(openSocket.close(), 'close')));
    },
  };
}
