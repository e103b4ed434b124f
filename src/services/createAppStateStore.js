import {createStore} from '../utils/createStore';

// iOS is `inactive` under Control Centre and system alerts, where the camera keeps running.
const toSnapshot = state => ({isForeground: state !== 'background'});

export function createAppStateStore(appState) {
  const store = createStore(toSnapshot(appState.currentState));
  appState.addEventListener('change', state => store.update(toSnapshot(state)));
  return store;
}
