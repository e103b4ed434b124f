import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../assets/styles/layout';
import {useStore} from '../../hooks/useStore';
import {BitrateGraph} from '../BitrateGraph';
import {buildSenderStats} from '../buildSenderStats';
import {LinkHealth} from '../LinkHealth';
import {StatRow} from '../StatRow';

/** The only component of Live that subscribes to telemetry, which changes every second. */
export const LiveStats = ({telemetryStore}) => {
  const {latest, history} = useStore(telemetryStore);
  return (
    <>
      <View style={styles.row}>
        <StatRow stats={buildSenderStats(latest)} labelColor="overlayText" style={styles.figures} />
        <BitrateGraph
          valuesKbps={history.map(record => record.sendKbps)}
          height={36}
          color={latest?.linkHealth === 'good' ? 'success' : 'warning'}
          style={styles.graph}
        />
      </View>
      <LinkHealth telemetry={latest} textColor="text" detailColor="overlayText" />
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  figures: {flexGrow: 1, flexShrink: 1, flexBasis: 228},
  graph: {flexGrow: 2, flexBasis: 40},
});
