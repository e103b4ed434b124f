import {randomInt} from 'node:crypto';

import {CONTROL_TYPES, encodeControlPacket, encodeWords} from './packets';

export const HANDSHAKE_TYPES = {induction: 1, conclusion: -1};

/** A rejection is a handshake whose type is this base plus the reason. */
export const REJECTION_TYPE_BASE = 1000;

/** Values of libsrt's SRT_REJECT_REASON. */
export const REJECT_REASONS = {badSecret: 10, unsecure: 11, timeout: 16};

const FIXED_BYTE_COUNT = 48;
const MTU_BYTE_COUNT = 1500;
const FLOW_WINDOW_PACKET_COUNT = 8192;
const PEER_ADDRESS_BYTE_COUNT = 16;

const UDT_DATAGRAM_SOCKET = 2;
const SRT_MAGIC_CODE = 0x4a17;
const SRT_VERSION = 0x010500;
/** TSBPDSND, TSBPDRCV, CRYPT, TLPKTDROP, PERIODICNAK and REXMITFLG. */
const LIVE_MODE_FLAGS = 0x3f;

const EXTENSION_TYPES = {hsReq: 1, hsRsp: 2, kmReq: 3, kmRsp: 4, streamId: 5};
const EXTENSION_FLAGS = {hs: 1, km: 2, config: 4};
const HS_EXTENSION_BYTE_COUNT = 12;

/** libsrt reserves IDs from 2^30 for socket groups. */
export function createSocketId() {
  return randomInt(1, 2 ** 30);
}

export function encodeInductionRequest(fields) {
  const type = HANDSHAKE_TYPES.induction;
  return encodeHandshake({...fields, type, version: 4, extensionField: UDT_DATAGRAM_SOCKET});
}

export function encodeInductionResponse(fields) {
  const type = HANDSHAKE_TYPES.induction;
  return encodeHandshake({...fields, type, extensionField: SRT_MAGIC_CODE});
}

export function encodeRejection({rejectReason, ...fields}) {
  return encodeHandshake({...fields, type: REJECTION_TYPE_BASE + rejectReason, extensionField: 0});
}

export function encodeConclusion({
  isResponse,
  receiveLatencyMs,
  sendLatencyMs,
  keyMaterial,
  streamId,
  ...fields
}) {
  const {hsReq, hsRsp, kmReq, kmRsp} = EXTENSION_TYPES;
  const latencyWord = (receiveLatencyMs << 16) | sendLatencyMs;
  const options = encodeWords([SRT_VERSION, LIVE_MODE_FLAGS, latencyWord]);
  const extensions = [encodeExtension(isResponse ? hsRsp : hsReq, options)];
  let extensionField = EXTENSION_FLAGS.hs;
  if (keyMaterial) {
    extensions.push(encodeExtension(isResponse ? kmRsp : kmReq, keyMaterial));
    extensionField |= EXTENSION_FLAGS.km;
  }
  if (streamId) {
    extensions.push(encodeExtension(EXTENSION_TYPES.streamId, encodeStreamId(streamId)));
    extensionField |= EXTENSION_FLAGS.config;
  }
  return encodeHandshake({...fields, type: HANDSHAKE_TYPES.conclusion, extensionField, extensions});
}

/** Returns null unless `packet` is a complete handshake. Latencies are from the peer's side. */
export function decodeHandshake({controlType, body}) {
  if (controlType !== CONTROL_TYPES.handshake || body.length < FIXED_BYTE_COUNT) {
    return null;
  }
  const extensions = decodeExtensions(body.subarray(FIXED_BYTE_COUNT));
  const options = extensions[EXTENSION_TYPES.hsReq] ?? extensions[EXTENSION_TYPES.hsRsp];
  const hasOptions = options?.length >= HS_EXTENSION_BYTE_COUNT;
  const encodedStreamId = extensions[EXTENSION_TYPES.streamId];
  return {
    initialSequenceNumber: body.readUInt32BE(8),
    type: body.readInt32BE(20),
    socketId: body.readUInt32BE(24),
    cookie: body.readUInt32BE(28),
    receiveLatencyMs: hasOptions ? options.readUInt16BE(8) : 0,
    sendLatencyMs: hasOptions ? options.readUInt16BE(10) : 0,
    keyMaterial: extensions[EXTENSION_TYPES.kmReq] ?? extensions[EXTENSION_TYPES.kmRsp] ?? null,
    streamId: encodedStreamId ? decodeStreamId(encodedStreamId) : null,
  };
}

/** Each direction uses the larger of the two sides' latencies. */
export function negotiateLatencies(latencyMs, peerHandshake) {
  return {
    receiveLatencyMs: Math.max(latencyMs, peerHandshake.sendLatencyMs),
    sendLatencyMs: Math.max(latencyMs, peerHandshake.receiveLatencyMs),
  };
}

function encodeHandshake({version = 5, cookie = 0, destinationId = 0, extensions = [], ...fields}) {
  const fixedFields = encodeWords([
    version,
    fields.extensionField,
    fields.initialSequenceNumber,
    MTU_BYTE_COUNT,
    FLOW_WINDOW_PACKET_COUNT,
    fields.type,
    fields.socketId,
    cookie,
  ]);
  const body = Buffer.concat([fixedFields, Buffer.alloc(PEER_ADDRESS_BYTE_COUNT), ...extensions]);
  return encodeControlPacket({controlType: CONTROL_TYPES.handshake, destinationId, body});
}

function encodeExtension(type, content) {
  return Buffer.concat([encodeWords([(type << 16) | (content.length / 4)]), content]);
}

function decodeExtensions(buffer) {
  const contentsByType = {};
  let offset = 0;
  while (offset + 4 <= buffer.length) {
    const endOffset = offset + 4 + buffer.readUInt16BE(offset + 2) * 4;
    if (endOffset <= buffer.length) {
      contentsByType[buffer.readUInt16BE(offset)] = buffer.subarray(offset + 4, endOffset);
    }
    offset = endOffset;
  }
  return contentsByType;
}

/** The stream ID is zero-padded, and byte-swapped within each 32-bit word. */
function encodeStreamId(streamId) {
  const buffer = Buffer.alloc(Math.ceil(Buffer.byteLength(streamId) / 4) * 4);
  buffer.write(streamId);
  return buffer.swap32();
}

function decodeStreamId(content) {
  return Buffer.from(content).swap32().toString().replace(/\0+$/, '');
}
