import {createLinkDirection} from '../../../dev/linkEmulator/createLinkDirection';

/** With IP and UDP headers it is 8000 bits: 8 ms at 1000 kbps. */
const PAYLOAD_BYTES = 972;

function transmitBurst(datagramCount, conditions, seed = 'seed') {
  const direction = createLinkDirection({
    seed,
    queueMs: 20,
    getConditions: () => ({capacityKbps: Infinity, lossPct: 0, delayMs: 0, ...conditions}),
  });
  return Array.from({length: datagramCount}, () => direction.transmit(0, PAYLOAD_BYTES));
}

test('spaces a burst at the capacity, headers included', () => {
  expect(transmitBurst(3, {capacityKbps: 1000})).toEqual([8, 16, 24]);
});

test('adds the delay', () => {
  expect(transmitBurst(1, {delayMs: 30})).toEqual([30]);
});

test('drops a datagram that would wait longer than queueMs', () => {
  expect(transmitBurst(4, {capacityKbps: 1000}).at(-1)).toBeNull();
});

test('drops everything at zero capacity', () => {
  expect(transmitBurst(2, {capacityKbps: 0})).toEqual([null, null]);
});

test('loses lossPct of the datagrams', () => {
  const lostCount = transmitBurst(10000, {lossPct: 5}).filter(timeMs => timeMs === null).length;

  expect(lostCount / 10000).toBeCloseTo(0.05, 2);
});

test('the seed determines which datagrams are lost', () => {
  const arrivalTimes = transmitBurst(100, {lossPct: 50}, 'first');

  expect(transmitBurst(100, {lossPct: 50}, 'first')).toEqual(arrivalTimes);
  expect(transmitBurst(100, {lossPct: 50}, 'second')).not.toEqual(arrivalTimes);
});
