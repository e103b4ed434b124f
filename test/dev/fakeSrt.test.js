import {once} from 'node:events';

import {callListener} from '../../dev/fakeSrt/protocol/callListener';
import {REJECT_REASONS, encodeConclusion} from '../../dev/fakeSrt/protocol/handshake';
import {openUdpSocket} from '../../dev/fakeSrt/protocol/openUdpSocket';
import {startFakeSrt} from '../../dev/fakeSrt/startFakeSrt';
import {applyModeCommand} from '../../dev/fakeSrt/terminal';
import {createDemuxer} from '../../dev/mpegts/createDemuxer';
import {KEY_LENGTHS} from '../../src/profiles/profileOptions';
import {closeAfterTest} from './support/closeAfterTest';
import {waitUntil} from '../waitUntil';

const PASSPHRASE = 'correct horse battery';
const PAYLOAD = Buffer.from('media payload');

let fakeSrt;

beforeEach(async () => {
  fakeSrt = closeAfterTest(await startFakeSrt({passphrase: PASSPHRASE, latencyMs: 500}));
});

async function callFakeSrt(options) {
  const {host, port, passphrase} = fakeSrt;
  return closeAfterTest(await callListener({host, port, passphrase, ...options}));
}

function waitForPacketCount(packetCount) {
  return waitUntil(() => fakeSrt.getConnections()[0].receivedPacketCount === packetCount);
}

describe('handshake', () => {
  test('delivers the whole stream ID', async () => {
    const streamId = '#!::r=live/é,m=request';

    await callFakeSrt({streamId});

    expect(fakeSrt.getConnections()).toMatchObject([{streamId}]);
  });

  test.each([
    [120, 500],
    [2000, 2000],
  ])('negotiates a request for %i ms to %i ms', async (latencyMs, expectedLatencyMs) => {
    const connection = await callFakeSrt({latencyMs});

    expect(connection.getStats().sendLatencyMs).toBe(expectedLatencyMs);
  });

  test.each([
    ['a different passphrase', 'another passphrase', REJECT_REASONS.badSecret],
    ['no passphrase', null, REJECT_REASONS.unsecure],
  ])('refuses a caller with %s', async (_, passphrase, rejectReason) => {
    await expect(callFakeSrt({passphrase})).rejects.toMatchObject({rejectReason});
  });

  test('accepts a caller after receiving truncated handshakes', async () => {
    const socket = closeAfterTest(
      await openUdpSocket({host: fakeSrt.host, port: 0, onPacket() {}}),
    );
    const datagram = encodeConclusion({socketId: 1, initialSequenceNumber: 1, streamId: 'abcde'});
    for (let byteCount = 1; byteCount < datagram.length; byteCount += 1) {
      socket.send(datagram.subarray(0, byteCount), {address: fakeSrt.host, port: fakeSrt.port});
    }

    await callFakeSrt();

    expect(fakeSrt.getHandshakeCount()).toBe(1);
  });

  test('removes a connection that the caller closes', async () => {
    const connection = await callFakeSrt();

    connection.close();

    await expect(waitUntil(() => fakeSrt.getConnections().length === 0)).resolves.toBeUndefined();
  });
});

describe('relay', () => {
  test.each(KEY_LENGTHS)('forwards a payload published with key length %i', async pbKeyLen => {
    const publisher = await callFakeSrt({streamId: 'publish:news', pbKeyLen});
    const reader = await callFakeSrt({streamId: 'read:news'});

    publisher.send(PAYLOAD);

    expect(await once(reader, 'data')).toEqual([PAYLOAD]);
    expect(fakeSrt.getConnections()[0].pbKeyLen).toBe(pbKeyLen);
  });

  test('forwards only the named feed', async () => {
    const otherPublisher = await callFakeSrt({streamId: 'publish:sport'});
    const publisher = await callFakeSrt({streamId: 'publish:news'});
    const firstPayload = once(await callFakeSrt({streamId: 'read:news'}), 'data');

    otherPublisher.send(Buffer.from('another feed'));
    await waitForPacketCount(1);
    publisher.send(PAYLOAD);

    expect(await firstPayload).toEqual([PAYLOAD]);
  });

  test.each([
    ['read:studio', ['h264', 'aac']],
    ['read:studio-audio', ['aac']],
  ])('plays %s without a publisher', async (streamId, expectedCodecs) => {
    const demuxer = createDemuxer(() => {});

    const [payload] = await once(await callFakeSrt({streamId}), 'data');
    demuxer.pushBytes(payload);

    expect(demuxer.getCodecs()).toEqual(expectedCodecs);
  });
});

describe('modes', () => {
  test('accept acknowledges data', async () => {
    const connection = await callFakeSrt();

    connection.send(PAYLOAD);
    await waitUntil(() => connection.getStats().sendBufferByteCount === 0);

    expect(connection.getStats()).toMatchObject({receivedAckCount: 1, sendDropPacketCount: 0});
  });

  test('silent receives data and never acknowledges it', async () => {
    fakeSrt.setMode('silent');
    const connection = await callFakeSrt();

    connection.send(PAYLOAD);
    await waitForPacketCount(1);
    await waitUntil(() => connection.getStats().sendBufferByteCount === 0);

    expect(connection.getStats()).toMatchObject({receivedAckCount: 0, sendDropPacketCount: 1});
  });

  test('wrongPassphrase refuses the correct passphrase', async () => {
    fakeSrt.setMode('wrongPassphrase');

    await expect(callFakeSrt()).rejects.toMatchObject({rejectReason: REJECT_REASONS.badSecret});
  });

  test('drop leaves a handshake unanswered', async () => {
    fakeSrt.setMode('drop');

    await expect(callFakeSrt({timeoutMs: 200})).rejects.toMatchObject({
      rejectReason: REJECT_REASONS.timeout,
    });
  });

  test('drop ends after durationSec', async () => {
    fakeSrt.setMode('drop', {durationSec: 0.1});

    await callFakeSrt();

    expect(fakeSrt.getConnections()).toHaveLength(1);
  });
});

describe('statistics', () => {
  test('count a packet that the link lost', async () => {
    let isLinkDown = false;
    const connection = await callFakeSrt({isLinkDown: () => isLinkDown});

    isLinkDown = true;
    connection.send(PAYLOAD);
    isLinkDown = false;
    connection.send(PAYLOAD);
    await waitForPacketCount(1);

    expect(fakeSrt.getConnections()[0].receiveLossPacketCount).toBe(1);
  });
});

describe('mode commands', () => {
  test('ignore case and spaces', () => {
    const setMode = jest.fn();

    applyModeCommand({setMode}, '  WRONGpassphrase   5s ');

    expect(setMode).toHaveBeenCalledWith('wrongPassphrase', {durationSec: 5});
  });

  test.each([
    ['loud', 'mode must be one of accept, wrongPassphrase, silent, drop, received "loud"'],
    ['drop -1', 'durationSec must be a positive number, received -1'],
  ])('name the fault in "%s"', (command, expectedMessage) => {
    expect(() => applyModeCommand(fakeSrt, command)).toThrow(expectedMessage);
  });
});
