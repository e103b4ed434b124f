import {EventEmitter} from 'node:events';

import {buildConnectionStats} from '../../../test/fakes/engine/buildConnectionStats';
import {createSendBuffer} from './createSendBuffer';
import {applyKeystream} from './encryption';
import {
  CONTROL_TYPES,
  MAX_PAYLOAD_BYTE_COUNT,
  SEQUENCE_MASK,
  countLostPackets,
  decodeWords,
  encodeControlPacket,
  encodeDataPacket,
  encodeWords,
  getSequenceOffset,
} from './packets';

const ACK_INTERVAL_MS = 10;
const KEEPALIVE_INTERVAL_MS = 1000;
const PEER_IDLE_TIMEOUT_MS = 5000;
const MIN_SEND_DROP_DELAY_MS = 1000;
const AVAILABLE_BUFFER_PACKET_COUNT = 8192;
/** What libsrt reports until it has a sample. */
const INITIAL_RTT_MS = 100;
const RTT_SMOOTHING_FACTOR = 1 / 8;
/** libsrt's byte counters include the IPv4, UDP and SRT headers. */
const PACKET_OVERHEAD_BYTE_COUNT = 44;

/**
 * Returns one side of an established connection, which emits `data` (payload) and `close`.
 * It delivers packets on arrival and never retransmits, so each lost packet is also a dropped one.
 */
export function createConnection({
  peerSocketId,
  initialSequenceNumber,
  streamId,
  streamKey,
  latencies,
  sendDatagram,
  isAckSuppressed = () => false,
}) {
  const emitter = new EventEmitter();
  const counters = buildConnectionStats(latencies);
  const sendBuffer = createSendBuffer();
  const openedAtMs = performance.now();
  const ackTimesByNumber = new Map();
  const timer = setInterval(handleTick, ACK_INTERVAL_MS);
  let lastSentAtMs = openedAtMs;
  let lastReceivedAtMs = openedAtMs;
  let expectedSequenceNumber = initialSequenceNumber;
  let lastAckNumber = 0;
  let isAckDue = false;
  let rttMs = null;
  let isClosed = false;

  function transformPayload(sequenceNumber, payload) {
    return streamKey ? applyKeystream(streamKey, sequenceNumber, payload) : payload;
  }

  function sendPacket(encodePacket, fields) {
    lastSentAtMs = performance.now();
    const timestampUs = (lastSentAtMs - openedAtMs) * 1000;
    sendDatagram(encodePacket({...fields, timestampUs, destinationId: peerSocketId}));
  }

  function sendPayload(payload) {
    const sequenceNumber = (initialSequenceNumber + counters.sentPacketCount) & SEQUENCE_MASK;
    const byteCount = payload.length + PACKET_OVERHEAD_BYTE_COUNT;
    counters.sentPacketCount += 1;
    counters.sentByteCount += byteCount;
    sendBuffer.addPacket(sequenceNumber, byteCount);
    sendPacket(encodeDataPacket, {
      sequenceNumber,
      messageNumber: counters.sentPacketCount,
      isEncrypted: Boolean(streamKey),
      body: transformPayload(sequenceNumber, payload),
    });
  }

  function sendAck() {
    const rttUs = (rttMs ?? INITIAL_RTT_MS) * 1000;
    const rttVarianceUs = rttUs / 2;
    isAckDue = false;
    lastAckNumber += 1;
    ackTimesByNumber.set(lastAckNumber, performance.now());
    sendPacket(encodeControlPacket, {
      controlType: CONTROL_TYPES.ack,
      ackNumber: lastAckNumber,
      body: encodeWords([
        expectedSequenceNumber,
        rttUs,
        rttVarianceUs,
        AVAILABLE_BUFFER_PACKET_COUNT,
      ]),
    });
  }

  function handleTick() {
    const dropDelayMs = Math.max(latencies.sendLatencyMs, MIN_SEND_DROP_DELAY_MS);
    counters.sendDropPacketCount += sendBuffer.dropOlderThan(dropDelayMs);
    if (performance.now() - lastReceivedAtMs > PEER_IDLE_TIMEOUT_MS) {
      markClosed();
    } else if (isAckDue && !isAckSuppressed()) {
      sendAck();
    } else if (performance.now() - lastSentAtMs > KEEPALIVE_INTERVAL_MS) {
      sendPacket(encodeControlPacket, {controlType: CONTROL_TYPES.keepalive});
    }
  }

  function handleData({sequenceNumber, body}) {
    const lostPacketCount = getSequenceOffset(expectedSequenceNumber, sequenceNumber);
    counters.receivedPacketCount += 1;
    counters.receivedByteCount += body.length + PACKET_OVERHEAD_BYTE_COUNT;
    isAckDue = true;
    if (lostPacketCount >= 0) {
      counters.receiveLossPacketCount += lostPacketCount;
      counters.receiveDropPacketCount += lostPacketCount;
      expectedSequenceNumber = (sequenceNumber + 1) & SEQUENCE_MASK;
      emitter.emit('data', transformPayload(sequenceNumber, body));
    }
  }

  function handleAck({ackNumber, body}) {
    const [nextSequenceNumber, peerRttUs] = decodeWords(body);
    counters.receivedAckCount += 1;
    sendBuffer.acknowledgeBefore(nextSequenceNumber);
    // A light ACK carries only the sequence number and gets no reply.
    if (peerRttUs !== undefined) {
      rttMs = peerRttUs / 1000;
      sendPacket(encodeControlPacket, {controlType: CONTROL_TYPES.ackAck, ackNumber});
    }
  }

  function handleAckAck({ackNumber}) {
    if (ackTimesByNumber.has(ackNumber)) {
      const sampleMs = performance.now() - ackTimesByNumber.get(ackNumber);
      ackTimesByNumber.delete(ackNumber);
      rttMs = rttMs === null ? sampleMs : rttMs + (sampleMs - rttMs) * RTT_SMOOTHING_FACTOR;
    }
  }

  function handleNak({body}) {
    counters.sendLossPacketCount += countLostPackets(body);
  }

  function markClosed() {
    isClosed = true;
    clearInterval(timer);
    emitter.emit('close');
  }

  const controlHandlers = {
    [CONTROL_TYPES.ack]: handleAck,
    [CONTROL_TYPES.ackAck]: handleAckAck,
    [CONTROL_TYPES.nak]: handleNak,
    [CONTROL_TYPES.shutdown]: markClosed,
  };

  return Object.assign(emitter, {
    streamId,
    pbKeyLen: streamKey?.key.length ?? null,

    /** Returns the engine interface's `ConnectionStats`. */
    getStats: () => ({
      ...counters,
      ...sendBuffer.getStats(),
      rttMs: rttMs ?? INITIAL_RTT_MS,
    }),

    handlePacket(packet) {
      lastReceivedAtMs = performance.now();
      const handler =
        packet.controlType === null ? handleData : controlHandlers[packet.controlType];
      handler?.(packet);
    },

    send(bytes) {
      for (let offset = 0; offset < bytes.length && !isClosed; offset += MAX_PAYLOAD_BYTE_COUNT) {
        sendPayload(bytes.subarray(offset, offset + MAX_PAYLOAD_BYTE_COUNT));
      }
    },

    close() {
      if (!isClosed) {
        sendPacket(encodeControlPacket, {controlType: CONTROL_TYPES.shutdown});
        markClosed();
      }
    },
  });
}
