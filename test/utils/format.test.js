import {formatAddress, formatBitrate, formatElapsedTime} from '../../src/utils/format';

test.each([
  [0, '00:00:00'],
  [761_900, '00:12:41'],
  [90_061_000, '25:01:01'],
])('formats %d ms as %s', (elapsedMs, expected) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expected);
});

test.each([
  [0, '0 kbps'],
  [999, '999 kbps'],
  [5840, '5.8 Mbps'],
])('formats %d kbps as %s', (bitrateKbps, expected) => {
  expect(formatBitrate(bitrateKbps)).toBe(expected);
});

test('puts an IPv6 host in brackets', () => {
  expect(formatAddress({host: '2001:db8::10', port: 5000})).toBe('[2001:db8::10]:5000');
});
