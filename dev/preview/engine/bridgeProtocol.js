import {concatBytes} from '../../mpegts/format';

// Text messages are JSON `{type, socketId, ...}`. A binary message is a socket's UUID, then media.
export const BRIDGE_PATH = '/srt-bridge';

const SOCKET_ID_BYTE_COUNT = 36;

export function encodeDataMessage(socketId, bytes) {
  return concatBytes([new TextEncoder().encode(socketId), bytes]);
}

export function decodeDataMessage(message) {
  return {
    type: 'data',
    socketId: new TextDecoder().decode(message.subarray(0, SOCKET_ID_BYTE_COUNT)),
    bytes: message.subarray(SOCKET_ID_BYTE_COUNT),
  };
}
