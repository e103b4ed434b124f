import {createStore} from '../../utils/createStore';

const HISTORY_DURATION_MS = 60000;
const STALE_TIMEOUT_MS = 4000;

/**
 * Holds the last 60 s of a guest's telemetry. `latest` turns null when records stop arriving, well
 * before the server marks the guest offline, so old figures never pass as current.
 */
export function createTelemetryHistory() {
  const store = createStore({latest: null, history: []});
  let staleTimer = null;

  function addRecord(event) {
    const record = {...event, at: Date.parse(event.at)};
    const {history} = store.getSnapshot();
    const recentRecords = history.filter(({at}) => record.at - at < HISTORY_DURATION_MS);
    store.update({latest: record, history: [...recentRecords, record]});
    clearTimeout(staleTimer);
    staleTimer = setTimeout(() => store.update({latest: null}), STALE_TIMEOUT_MS);
  }

  return {store, addRecord, release: () => clearTimeout(staleTimer)};
}
