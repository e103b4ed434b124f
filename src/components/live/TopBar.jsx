import {StyleSheet, View} from 'react-native';
import {sizes} from '../../../assets/styles/layout';
import {useNow} from '../../hooks/useNow';
import {useStore} from '../../hooks/useStore';
import {isRunActive} from '../../live/runState';
import {formatElapsedTime, getVideoLabels} from '../../utils/format';
import {Chip} from '../Chip';
import {IconButton} from '../IconButton';
import {StateChip} from '../StateChip';

const ElapsedTimeChip = ({startedAt}) => {
  const elapsedTime = formatElapsedTime(useNow('second') - startedAt);
  return (
    <Chip
      accessible
      role="timer"
      aria-label={`Elapsed time ${elapsedTime}`}
      label={elapsedTime}
      style={styles.narrowChip}
    />
  );
};

/** `children` are further chips. */
export const TopBar = ({broadcast, isRemoteActive, isNarrow, closeLabel, onClose, children}) => {
  const run = useStore(broadcast.outbound.runStore);
  const effectiveVideo = useStore(broadcast.store, state => state.effectiveVideo);

  return (
    <View style={styles.bar}>
      <IconButton icon="close" label={closeLabel} variant="overlay" onPress={onClose} />
      <StateChip state={run.state} />
      {isRunActive(run) && run.startedAt !== null && <ElapsedTimeChip startedAt={run.startedAt} />}
      {children}
      {isRemoteActive && (
        <Chip label="Remote" icon="remote" fillColor="gradient" style={styles.trailing} />
      )}
      {!isRemoteActive && !isNarrow && run.state === 'idle' && (
        <Chip label={getVideoLabels(effectiveVideo).join(' · ')} style={styles.trailing} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 5,
    pointerEvents: 'box-none',
  },
  narrowChip: {paddingHorizontal: 10},
  trailing: {marginLeft: 'auto', paddingHorizontal: 10},
});
