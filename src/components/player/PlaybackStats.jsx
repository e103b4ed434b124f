import {useStore} from '../../hooks/useStore';
import {formatAddress, formatCodec, formatFps, getBitrateParts} from '../../utils/format';
import {AppText} from '../AppText';
import {BitrateGraph} from '../BitrateGraph';
import {StatRow} from '../StatRow';

// Each of these subscribes to telemetry itself, so an update re-renders nothing around them.

export const PlaybackFigures = ({telemetryStore, labelColor}) => {
  const {latest} = useStore(telemetryStore);
  const stats = [
    {label: 'Latency', value: latest?.latencyMs, unit: 'ms'},
    {label: 'Bitrate', ...(latest && getBitrateParts(latest.recvKbps))},
    {label: 'Dropped', value: latest?.dropped, color: latest?.dropped > 0 ? 'warning' : 'text'},
  ];
  return <StatRow stats={stats} labelColor={labelColor} />;
};

export const PlaybackGraph = ({telemetryStore}) => {
  const {history} = useStore(telemetryStore);
  return <BitrateGraph valuesKbps={history.map(record => record.recvKbps)} />;
};

/** The feed's address, followed by its format once a frame has been decoded. */
export const FeedDescription = ({telemetryStore, endpoint}) => {
  const {latest} = useStore(telemetryStore);
  const formatLabels = latest?.codec
    ? [
        formatCodec(latest.codec),
        `${Math.min(latest.width, latest.height)}p`,
        formatFps(latest.fps),
      ]
    : [];
  return (
    <AppText variant="label" color="secondaryText">
      {[formatAddress(endpoint), ...formatLabels].join(' · ')}
    </AppText>
  );
};
