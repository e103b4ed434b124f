import {createSettingsRecord} from '../../src/settings/createSettingsRecord';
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
