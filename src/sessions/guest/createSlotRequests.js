import {CodedError} from '../../utils/CodedError';
import {createTaskQueue} from '../../utils/createTaskQueue';
import {ignoreFailure} from '../../utils/ignoreFailure';
import {getOwnerKey} from '../../utils/ownerKeys';
import {readRecord} from '../../utils/storedRecords';
import {stringifyVersionedJson} from '../../utils/versionedJson';

const RETRY_DELAY_MS = 10000;

/** After these refusals no request can free a slot. */
const FINAL_ERROR_CODES = ['SESSION_NOT_FOUND', 'UNAUTHORIZED'];

/**
 * Takes and frees this guest's slots, one request at a time so that a leave never overtakes a rejoin.
 * A leave is stored and repeated until the server answers, so leaving works offline.
 */
export function createSlotRequests({services: {storage}, userId, api}) {
  const key = getOwnerKey(userId, 'pendingLeaves');
  const enqueue = createTaskQueue();
  let leftSessionIds = [];
  let retryTimer = null;
  let isReleased = false;

  function saveLeftSessionIds(sessionIds) {
    leftSessionIds = sessionIds;
    return sessionIds.length > 0
      ? storage.setItem(key, stringifyVersionedJson(sessionIds))
      : storage.removeItem(key);
  }

  const removePendingLeave = sessionId =>
    saveLeftSessionIds(leftSessionIds.filter(id => id !== sessionId));

  async function sendLeave(sessionId) {
    await api.removeParticipant(sessionId, userId).catch(error => {
      if (!FINAL_ERROR_CODES.includes(error.code)) {
        throw error;
      }
    });
    if (!isReleased) {
      await removePendingLeave(sessionId);
    }
  }

  async function sendPendingLeaves() {
    await Promise.allSettled(leftSessionIds.map(sendLeave));
    clearTimeout(retryTimer);
    if (leftSessionIds.length > 0 && !isReleased) {
      retryTimer = setTimeout(() => enqueue(sendPendingLeaves), RETRY_DELAY_MS);
    }
  }

  async function resumeLeaves() {
    leftSessionIds = (await readRecord(storage, key)) ?? [];
    await sendPendingLeaves();
  }

  async function joinSession(request) {
    const result = await api.joinSession(request);
    if (isReleased) {
      throw new CodedError('ACCOUNT_CHANGED', `User ${userId} signed out during the join`);
    }
    if (leftSessionIds.includes(result.session.id)) {
      await removePendingLeave(result.session.id);
    }
    return result;
  }

  async function leaveSession(sessionId) {
    // Without the record, the leave is still repeated until the app closes.
    await saveLeftSessionIds([...leftSessionIds, sessionId]).catch(ignoreFailure);
    await sendPendingLeaves();
  }

  function release() {
    isReleased = true;
    clearTimeout(retryTimer);
  }

  return {
    resumeLeaves: () => enqueue(resumeLeaves),
    joinSession: request => enqueue(() => joinSession(request)),
    leaveSession: sessionId => enqueue(() => leaveSession(sessionId)),
    release,
  };
}
