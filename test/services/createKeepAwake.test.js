import {createKeepAwake} from '../../src/services/createKeepAwake';

test('keeps the screen on until the last holder releases', () => {
  let isAwake = false;
  const keepAwake = createKeepAwake({
    activateKeepAwake: () => (isAwake = true),
    deactivateKeepAwake: () => (isAwake = false),
  });
  const releaseFirst = keepAwake.acquire();
  const releaseSecond = keepAwake.acquire();

  releaseFirst();
  releaseFirst();
  expect(isAwake).toBe(true);

  releaseSecond();
  expect(isAwake).toBe(false);
});
