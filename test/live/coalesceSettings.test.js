import {coalesceSettings} from '../../src/live/coalesceSettings';

test('skips the values that a later one replaces', async () => {
  const applySetting = jest.fn().mockResolvedValue();
  const changeSetting = coalesceSettings(applySetting);

  await Promise.all([1, 2, 3, 4].map(value => changeSetting('zoomFactor', value)));

  expect(applySetting.mock.calls.map(([, value]) => value)).toEqual([1, 4]);
});

test('a value of one field does not replace another field', async () => {
  const applySetting = jest.fn().mockResolvedValue();
  const changeSetting = coalesceSettings(applySetting);

  await Promise.all([changeSetting('zoomFactor', 2), changeSetting('exposureBias', 1)]);

  expect(applySetting.mock.calls.map(([field]) => field)).toEqual(['zoomFactor', 'exposureBias']);
});

test('applies a field again after a failure', async () => {
  const applySetting = jest.fn().mockRejectedValueOnce(new Error('camera is busy'));
  const changeSetting = coalesceSettings(applySetting);
  await expect(changeSetting('zoomFactor', 2)).rejects.toThrow('camera is busy');

  await changeSetting('zoomFactor', 3);

  expect(applySetting).toHaveBeenLastCalledWith('zoomFactor', 3);
});
