import {createSettingsRecord} from '../../src/settings/createSettingsRecord';
import {parseVersionedJson, stringifyVersionedJson} from '../../src/utils/versionedJson';
import {createFakeStorage} from '../fakes/createFakeStorage';

let storage;
let record;

beforeEach(() => {
  storage = createFakeStorage();
  record = createSettingsRecord({storage, key: 'settings', defaults: {theme: 'system'}});
});

test('restores the previous values when the write fails', async () => {
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));

  await expect(record.update({theme: 'dark'})).rejects.toThrow('disk full');

  expect(record.store.getSnapshot().values).toEqual({theme: 'system'});
});

test('a failed write does not undo a later change', async () => {
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

  await Promise.allSettled([record.update({theme: 'dark'}), record.update({theme: 'light'})]);

  expect(record.store.getSnapshot().values).toEqual({theme: 'light'});
});

test('a change during the load keeps the other stored values', async () => {
  await storage.setItem('settings', stringifyVersionedJson({latencyMs: 500}));

  await Promise.all([record.load(), record.update({theme: 'dark'})]);

  expect(parseVersionedJson(await storage.getItem('settings'))).toEqual({
    latencyMs: 500,
    theme: 'dark',
  });
});

describe('an unreadable record', () => {
  beforeEach(async () => {
    await storage.setItem('settings', '{"format');
    await record.load();
  });

  test('is reported, and the defaults apply', () => {
    expect(record.store.getSnapshot()).toMatchObject({
      isUnreadable: true,
      values: {theme: 'system'},
    });
  });

  test('is backed up before a change', async () => {
    await record.update({theme: 'dark'});

    expect(await storage.getItem('settings.unreadable')).toBe('{"format');
  });
});
