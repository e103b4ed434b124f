import {createStore} from '../utils/createStore';

const PERMISSION_NAMES = ['camera', 'microphone'];

/** Ordered so that the user answers every system dialog before being sent to device settings. */
const BLOCKING_STATUSES = ['checking', 'undetermined', 'denied'];

/** Returns the combined status of both permissions in a snapshot of the media access store. */
export function getAccessStatus({camera, microphone}) {
  return BLOCKING_STATUSES.find(status => camera === status || microphone === status) ?? 'granted';
}

/** Tracks the camera and microphone permissions, which can change in device settings. */
export function createMediaAccess({permissions, appState}) {
  const store = createStore({camera: 'checking', microphone: 'checking'});

  async function storeStatus(name, statusPromise) {
    store.update({[name]: await statusPromise.catch(() => 'denied')});
  }

  function refreshStatuses() {
    PERMISSION_NAMES.forEach(name => storeStatus(name, permissions.getStatus(name)));
  }

  async function requestAccess() {
    // The system shows one permission dialog at a time.
    for (const name of PERMISSION_NAMES) {
      if (store.getSnapshot()[name] === 'undetermined') {
        await storeStatus(name, permissions.request(name));
      }
    }
  }

  const release = appState.subscribe(({isForeground}) => {
    if (isForeground) {
      refreshStatuses();
    }
  });
  refreshStatuses();

  return {
    store,
    isGranted: () => getAccessStatus(store.getSnapshot()) === 'granted',
    requestAccess,
    release,
  };
}
