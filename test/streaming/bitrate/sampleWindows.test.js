import {createSampleHistory} from '../../../src/streaming/bitrate/createSampleHistory';
import {createSlidingMinimum} from '../../../src/streaming/bitrate/createSlidingMinimum';

test('the sliding minimum forgets a value after its duration', () => {
  const addValue = createSlidingMinimum(20);

  const minimums = [5, 3, 8, 6, 9, 9, 9].map((value, index) => addValue(value, index * 10));

  expect(minimums).toEqual([5, 3, 3, 3, 6, 6, 9]);
});

test.each([
  [0, 20],
  [40, 40],
  [59, 40],
  [500, 80],
])('the sample for %i ms in a 60 ms history is the one from %i ms', (timeMs, expectedMs) => {
  const history = createSampleHistory(60);
  [0, 20, 40, 60, 80].forEach(sampleTimeMs => history.addSample({timeMs: sampleTimeMs}));

  expect(history.getSampleAt(timeMs).timeMs).toBe(expectedMs);
});
