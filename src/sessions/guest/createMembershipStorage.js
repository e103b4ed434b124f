import {createTaskQueue} from '../../utils/createTaskQueue';
import {getOwnerKey} from '../../utils/ownerKeys';
import {readRecord} from '../../utils/storedRecords';
import {parseVersionedJson, stringifyVersionedJson} from '../../utils/versionedJson';

/**
 * Stores the membership `{session, profile, isControlTakenBack, keyPair, passphrases}`, with the
 * last two in SecretStore. Operations run in call order, so a deletion outlasts earlier writes.
 */
export function createMembershipStorage({storage, secretStore}, userId) {
  const key = getOwnerKey(userId, 'membership');
  const enqueue = createTaskQueue();

  async function readMembership() {
    const record = await readRecord(storage, key);
    const secrets = record && parseVersionedJson(await secretStore.getSecret(key));
    return secrets && {...record, ...secrets};
  }

  async function writeMembership({keyPair, passphrases, ...record}) {
    await secretStore.setSecret(key, stringifyVersionedJson({keyPair, passphrases}));
    await storage.setItem(key, stringifyVersionedJson(record));
  }

  async function deleteMembership() {
    await secretStore.deleteSecret(key);
    await storage.removeItem(key);
  }

  return {
    readMembership: () => enqueue(readMembership),
    writeMembership: membership => enqueue(() => writeMembership(membership)),
    deleteMembership: () => enqueue(deleteMembership),
  };
}
