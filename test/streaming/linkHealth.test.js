import {getLinkHealth, getSuggestedLatencyMs} from '../../src/streaming/linkHealth';

const GOOD_RECORD = {sendKbps: 4100, recvKbps: 0, lossPct: 0, dropped: 0, targetBitrateKbps: 4000};

test.each([
  ['no loss at the full bitrate', 'good', [{}]],
  ['one lossy second in four', 'good', [{}, {}, {}, {lossPct: 4}]],
  ['drops that have stopped', 'good', [{dropped: 9}, {dropped: 9}]],
  ['steady loss', 'lossy', [{lossPct: 3}, {lossPct: 4}]],
  ['a lowered target', 'reduced', [{targetBitrateKbps: 1500}]],
  ['heavy loss', 'poor', [{lossPct: 15}]],
  ['new drops', 'poor', [{}, {dropped: 9}]],
  ['no ACKs', 'poor', [{sendKbps: 0}]],
])('a link with %s is %s', (_description, expectedHealth, changes) => {
  const records = changes.map(change => ({...GOOD_RECORD, ...change}));

  expect(getLinkHealth(records, 4000)).toBe(expectedHealth);
});

test.each([
  [120, 30, null],
  [120, 31, 150],
  [120, 180, 750],
  [120, 3000, 8000],
  [8000, 3000, null],
  [null, 100, null],
])('latency %s ms at an RTT of %i ms suggests %s', (latencyMs, rttMs, expectedMs) => {
  expect(getSuggestedLatencyMs({latencyMs, rttMs})).toBe(expectedMs);
});
