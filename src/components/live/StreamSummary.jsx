import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../assets/styles/layout';
import {useStore} from '../../hooks/useStore';
import {formatAddress} from '../../utils/format';
import {AppText} from '../AppText';
import {Tag} from '../Tag';
import {LiveStats} from './LiveStats';
import {OverlayCard} from './OverlayCard';

function describeEndpoint(endpoint) {
  return endpoint.callMode === 'listener'
    ? `Listens on port ${endpoint.port}`
    : formatAddress(endpoint);
}

const Destination = ({profile, isInSession}) => (
  <View style={styles.destination}>
    <View style={styles.texts}>
      <AppText variant="labelBold" numberOfLines={1} isCompact>
        {profile.name}
      </AppText>
      <AppText variant="caption" color="overlayText" numberOfLines={1} isCompact>
        {isInSession ? 'Nobody can see or hear you' : describeEndpoint(profile.outbound)}
      </AppText>
    </View>
    {profile.outbound.hasPassphrase && <Tag icon="lock" label="Encrypted" />}
  </View>
);

/** The destination in Idle and the statistics in Live, above `children`. */
export const StreamSummary = ({outbound, profile, isInSession, style, children}) => {
  const state = useStore(outbound.runStore, run => run.state);
  if (state !== 'idle' && state !== 'live' && !children) {
    return null;
  }
  return (
    <OverlayCard style={style}>
      {state === 'idle' && <Destination profile={profile} isInSession={isInSession} />}
      {state === 'live' && <LiveStats telemetryStore={outbound.telemetryStore} />}
      {children}
    </OverlayCard>
  );
};

const styles = StyleSheet.create({
  destination: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  texts: {flex: 1},
});
