import {createStore} from '../utils/createStore';
import {getLinkHealth} from './linkHealth';

const SAMPLE_INTERVAL_MS = 1000;
const HISTORY_LENGTH = 60;
const EMPTY_TELEMETRY = {latest: null, history: []};

/**
 * Publishes one record a second. `buildRecord(interval)` supplies the fields of one direction from:
 * - `stats`: the current counters of `media` (a sender or receiver) and of the connection, if any
 * - `getIncrease(name)`: the growth of a counter since the previous record
 * - `elapsedMs` and `previousRecord`
 */
export function createTelemetry({media, buildRecord, getMaxBitrateKbps}) {
  const store = createStore(EMPTY_TELEMETRY);
  let connection;
  let previousConnectionStats;
  let previousMediaStats;
  let previousAt = 0;
  let timer = null;

  function publishRecord() {
    const at = Date.now();
    const previousStats = {...previousConnectionStats, ...previousMediaStats};
    const connectionStats = connection?.getStats();
    const mediaStats = media.getStats();
    const stats = {...connectionStats, ...mediaStats};
    const {latest, history} = store.getSnapshot();
    const fields = buildRecord({
      stats,
      getIncrease: name => getCounterIncrease(stats[name], previousStats[name]),
      elapsedMs: at > previousAt ? at - previousAt : SAMPLE_INTERVAL_MS,
      previousRecord: latest,
    });
    const linkHealth = getLinkHealth([...history, fields], getMaxBitrateKbps?.());
    const record = {at, ...fields, linkHealth};
    previousAt = at;
    previousConnectionStats = connectionStats;
    previousMediaStats = mediaStats;
    store.update({latest: record, history: [...history, record].slice(-HISTORY_LENGTH)});
  }

  return {
    store,

    /** The first connection of a run starts the records. */
    setConnection(nextConnection) {
      connection = nextConnection;
      previousConnectionStats = undefined;
      if (connection && timer === null) {
        previousAt = Date.now();
        previousMediaStats = media.getStats();
        timer = setInterval(publishRecord, SAMPLE_INTERVAL_MS);
      }
    },

    stop() {
      clearInterval(timer);
      timer = null;
      store.update(EMPTY_TELEMETRY);
    },
  };
}

function getCounterIncrease(count = 0, previousCount = 0) {
  return Math.max(0, count - previousCount);
}
