import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import {isIPv6} from 'node:net';
import {setImmediate} from 'node:timers/promises';

import {decodePacket} from './packets';

/** Nothing is retransmitted, so the kernel buffer must hold a keyframe's burst. */
const RECEIVE_BUFFER_BYTE_COUNT = 4 * 1024 * 1024;

/** Binds a socket that loses every packet, in both directions, while `isLinkDown()` is true. */
export async function openUdpSocket({host, port, isLinkDown = () => false, onPacket}) {
  const type = isIPv6(host) ? 'udp6' : 'udp4';
  const socket = createSocket({type, recvBufferSize: RECEIVE_BUFFER_BYTE_COUNT});
  let closePromise = null;

  try {
    await once(socket.bind(port, host), 'listening');
  } catch (error) {
    socket.close();
    throw error;
  }

  socket.on('message', (datagram, peerAddress) => {
    const packet = decodePacket(datagram);
    if (packet && !closePromise && !isLinkDown()) {
      onPacket(packet, peerAddress);
    }
  });

  return {
    port: socket.address().port,

    send(datagram, peerAddress) {
      if (!closePromise && !isLinkDown()) {
        // The callback absorbs send errors, which SRT treats as packet loss.
        socket.send(datagram, peerAddress.port, peerAddress.address, () => {});
      }
    },

    /** Closes after one event loop turn, because `socket.send` is asynchronous. Idempotent. */
    close() {
      closePromise ??= setImmediate().then(() => once(socket.close(), 'close'));
      return closePromise;
    },
  };
}
