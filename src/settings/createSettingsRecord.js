import {createStore} from '../utils/createStore';
import {createTaskQueue} from '../utils/createTaskQueue';
import {backUpUnreadableRecord} from '../utils/storedRecords';
import {parseVersionedJson, stringifyVersionedJson} from '../utils/versionedJson';

/** Keeps one object of settings under the storage key `key`. */
export function createSettingsRecord({storage, key, defaults}) {
  const store = createStore({isLoaded: false, isUnreadable: false, values: defaults});
  const enqueue = createTaskQueue();
  const unsavedChanges = [];
  let savedValues = defaults;

  const getValues = () => Object.assign({}, savedValues, ...unsavedChanges);

  async function readValues() {
    try {
      savedValues = {...defaults, ...parseVersionedJson(await storage.getItem(key))};
      store.update({isLoaded: true, values: getValues()});
    } catch {
      store.update({isLoaded: true, isUnreadable: true});
    }
  }

  async function writeChanges(changes) {
    if (store.getSnapshot().isUnreadable) {
      await backUpUnreadableRecord(storage, key);
      store.update({isUnreadable: false});
    }
    const values = {...savedValues, ...changes};
    await storage.setItem(key, stringifyVersionedJson(values));
    savedValues = values;
  }

  /** Shows `changes` at once. When the write fails, it withdraws them and rejects. */
  async function update(changes) {
    unsavedChanges.push(changes);
    store.update({values: getValues()});
    try {
      await enqueue(() => writeChanges(changes)).finally(() => unsavedChanges.shift());
    } catch (error) {
      store.update({values: getValues()});
      throw error;
    }
  }

  return {store, load: () => enqueue(readValues), update};
}
