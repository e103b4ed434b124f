import {StyleSheet, View} from 'react-native';

import {spacing} from '../../../assets/styles/layout';
import {useGuestTelemetry} from '../../hooks/useGuestTelemetry';
import {getSuggestedLatencyMs} from '../../streaming/linkHealth';
import {getVideoLabels} from '../../utils/format';
import {AppText} from '../AppText';
import {BitrateGraph} from '../BitrateGraph';
import {buildSenderStats} from '../buildSenderStats';
import {Button} from '../Button';
import {Card} from '../Card';
import {LinkHealth} from '../LinkHealth';
import {StatRow} from '../StatRow';
import {Tag} from '../Tag';
import {DeviceStatus} from './DeviceStatus';
import {GuestAudioLevel} from './GuestAudioLevel';

const RTT_PEAK_RECORD_COUNT = 10;

/** Advice follows the recent peak, so that it does not come and go and shift the controls below. */
function getPeakRttMs(history) {
  return Math.max(...history.slice(-RTT_PEAK_RECORD_COUNT).map(({rttMs}) => rttMs));
}

/** The only part of Remote Control that telemetry re-renders. */
export const TelemetryCard = ({guest, remote}) => {
  const {latest, history} = useGuestTelemetry(guest);
  const {state, sendCommand, disabled} = remote;
  // An idle phone sends records for the audio level only.
  const record = latest?.linkHealth ? latest : null;
  const measuredFps = typeof record?.fps === 'number' ? Math.round(record.fps) : null;
  const linkRecord = record && {...record, rttMs: getPeakRttMs(history)};
  const suggestedLatencyMs = linkRecord && getSuggestedLatencyMs(linkRecord);
  const valuesKbps = history.map(({sendKbps}) => sendKbps);

  return (
    <Card style={styles.card}>
      <View style={styles.stats}>
        <StatRow stats={buildSenderStats(record)} style={styles.flexible} />
        <StatRow stats={[{label: 'FPS', value: measuredFps}]} style={styles.fps} />
      </View>
      <View style={styles.graph}>
        <BitrateGraph valuesKbps={valuesKbps} height={48} color={record ? 'success' : 'track'} />
        {!valuesKbps.some(Boolean) && (
          <AppText variant="label" color="secondaryText" isCompact style={styles.emptyGraph}>
            {state.runState === 'live' ? 'Waiting for figures' : 'Not streaming'}
          </AppText>
        )}
      </View>
      <GuestAudioLevel levelDb={latest?.audioLevelDb} isMuted={state.camera.micMuted} />
      <View style={styles.format}>
        <View style={styles.tags}>
          {getVideoLabels(state.effectiveVideo).map(label => (
            <Tag key={label} label={label} />
          ))}
        </View>
        <DeviceStatus state={state} />
      </View>
      <LinkHealth telemetry={linkRecord} />
      {suggestedLatencyMs !== null && (
        <Button
          label={`Set latency to ${suggestedLatencyMs} ms`}
          isSmall
          disabled={disabled}
          onPress={() => sendCommand('latencyMs', suggestedLatencyMs)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 10},
  stats: {flexDirection: 'row', gap: spacing.xs},
  flexible: {flex: 1},
  fps: {width: 40},
  graph: {justifyContent: 'center'},
  emptyGraph: {position: 'absolute', alignSelf: 'center'},
  format: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  tags: {flexDirection: 'row', gap: spacing.xs},
});
