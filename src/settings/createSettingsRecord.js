import {createStore} from '../utils/createStore';
import {parseVersionedJson, stringifyVersionedJson} from '../utils/versionedJson';

/** Keeps one object of settings under the storage key `key`. */
export function createSettingsRecord({storage, key, defaults}) {
  const store = createStore({isLoaded: false, isUnreadable: false, values: defaults});

  async function load() {
    try {
      const storedValues = parseVersionedJson(await storage.getItem(key));
      store.update({isLoaded: true, values: {...defaults, ...storedValues}});
    } catch {
      store.update({isLoaded: true, isUnreadable: true});
    }
  }

  async function backUpUnreadableRecord() {
    await storage.setItem(`${key}.unreadable`, (await storage.getItem(key)) ?? '');
    store.update({isUnreadable: false});
  }

  /** Shows `changes` at once. When the write fails, it restores the previous values and rejects. */
  async function update(changes) {
    const {values: previousValues, isUnreadable} = store.getSnapshot();
    const values = {...previousValues, ...changes};
    store.update({values});
    try {
      if (isUnreadable) {
        await backUpUnreadableRecord();
      }
      await storage.setItem(key, stringifyVersionedJson(values));
    } catch (error) {
      store.update({values: previousValues});
      throw error;
    }
  }

  return {store, load, update};
}
