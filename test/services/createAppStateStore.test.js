import {createAppStateStore} from '../../src/services/createAppStateStore';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('the state %s has isForeground %s', (state, isForeground) => {
  const appState = {currentState: 'unknown', addEventListener: (name, listener) => listener(state)};

  expect(createAppStateStore(appState).getSnapshot()).toEqual({isForeground});
});
