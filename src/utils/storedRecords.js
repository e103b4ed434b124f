import {parseVersionedJson} from './versionedJson';

/** Copies the record, so that the next write to `key` loses nothing. */
export async function backUpUnreadableRecord(storage, key) {
  await storage.setItem(`${key}.unreadable`, (await storage.getItem(key)) ?? '');
}

/** Resolves to the data under `key`, or to null. Backs up an unreadable record, and rejects. */
export async function readRecord(storage, key) {
  const text = await storage.getItem(key);
  try {
    return parseVersionedJson(text);
  } catch (error) {
    await backUpUnreadableRecord(storage, key);
    throw error;
  }
}
