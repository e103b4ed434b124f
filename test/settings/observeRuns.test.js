import {observeRuns} from '../../src/settings/observeRuns';
import {createStore} from '../../src/utils/createStore';

const IDLE_RUN = {state: 'idle', startedAt: null, reconnectCount: 0, lastError: null};

jest.useFakeTimers();

function startObservedRun() {
  const runStore = createStore(IDLE_RUN);
  const onEnd = jest.fn();
  const stopObserving = observeRuns(runStore, {onStart: jest.fn(), onEnd});
  runStore.update({state: 'connecting'});
  return {runStore, onEnd, stopObserving};
}

test('reports the duration and reconnects of a stopped run', () => {
  const {runStore, onEnd} = startObservedRun();
  runStore.update({state: 'live', startedAt: Date.now(), reconnectCount: 2});
  jest.advanceTimersByTime(90_000);

  runStore.update(IDLE_RUN);

  expect(onEnd.mock.calls).toEqual([[{durationSec: 90, reconnectCount: 2, errorCode: null}]]);
});

test('reports a failed run once', () => {
  const {runStore, onEnd} = startObservedRun();

  runStore.update({state: 'error', lastError: 'PASSPHRASE_MISMATCH'});
  runStore.update(IDLE_RUN);

  expect(onEnd.mock.calls).toEqual([
    [{durationSec: 0, reconnectCount: 0, errorCode: 'PASSPHRASE_MISMATCH'}],
  ]);
});

test('ends a run in progress when observation stops', () => {
  const {onEnd, stopObserving} = startObservedRun();

  stopObserving();

  expect(onEnd).toHaveBeenCalledTimes(1);
});
