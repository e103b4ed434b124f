import {createBackgroundTask} from '../../src/services/createBackgroundTask';
import {createStore} from '../../src/utils/createStore';

function createTask() {
  const foregroundService = {start: jest.fn(), stop: jest.fn()};
  const appState = createStore({isForeground: true});
  return {foregroundService, appState, task: createBackgroundTask({foregroundService, appState})};
}

test('restarts the service only to add the microphone', () => {
  const {foregroundService, task} = createTask();

  [false, false, true, true, false].forEach(usesMicrophone => task.acquire({usesMicrophone}));

  expect(foregroundService.start.mock.calls).toEqual([[false], [true]]);
});

test('stops the service when the last holder releases', () => {
  const {foregroundService, task} = createTask();
  const releaseFirst = task.acquire({usesMicrophone: true});
  const releaseSecond = task.acquire({usesMicrophone: false});

  releaseFirst();
  releaseFirst();
  expect(foregroundService.stop).not.toHaveBeenCalled();

  releaseSecond();
  expect(foregroundService.stop).toHaveBeenCalledTimes(1);
});

test('defers the start until the app is visible', () => {
  const {appState, foregroundService, task} = createTask();
  appState.update({isForeground: false});

  task.acquire({usesMicrophone: true});
  expect(foregroundService.start).not.toHaveBeenCalled();

  appState.update({isForeground: true});
  expect(foregroundService.start).toHaveBeenCalledWith(true);
});

test('keeps the headless task running until the release', async () => {
  const {task} = createTask();
  const release = task.acquire({usesMicrophone: true});
  const onFinish = jest.fn();

  const headlessTask = task.waitUntilReleased().then(onFinish);
  await new Promise(setImmediate);
  expect(onFinish).not.toHaveBeenCalled();

  release();
  await headlessTask;
  expect(onFinish).toHaveBeenCalled();
});

test('ends a headless task that starts after the release', async () => {
  const {task} = createTask();
  task.acquire({usesMicrophone: true})();

  await expect(task.waitUntilReleased()).resolves.toBeUndefined();
});
