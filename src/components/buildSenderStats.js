import {getBitrateParts} from '../utils/format';

/** Returns StatRow's `stats` for a sender's telemetry `record`, which may be null. */
export function buildSenderStats(record) {
  return [
    {label: 'Bitrate', ...(record && getBitrateParts(record.sendKbps))},
    {label: 'RTT', ...(record && {value: Math.round(record.rttMs), unit: 'ms'})},
    {label: 'Loss', ...(record && {value: record.lossPct.toFixed(1), unit: '%'})},
  ];
}
