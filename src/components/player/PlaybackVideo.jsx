import {useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {spacing} from '../../../assets/styles/layout';
import {useOverlayPadding} from '../../hooks/useOverlayPadding';
import {useRunStatus} from '../../hooks/useRunStatus';
import {useServices} from '../../hooks/useServices';
import {useStore} from '../../hooks/useStore';
import {Button} from '../Button';
import {Chip} from '../Chip';
import {IconButton} from '../IconButton';
import {NoPictureBackdrop} from '../live/NoPictureBackdrop';
import {OverlayCard} from '../live/OverlayCard';
import {StatusCard} from '../live/StatusCard';
import {StateChip} from '../StateChip';
import {FeedAudioLevel} from './FeedAudioLevel';
import {PlaybackFigures} from './PlaybackStats';

const AUDIO_ONLY_STATUS = {icon: 'headphones', tone: 'success', title: 'Audio only'};

const MuteButton = ({playback}) => {
  const isMuted = useStore(playback.store, state => state.isMuted);
  return (
    <IconButton
      icon={isMuted ? 'volume-off' : 'volume-high'}
      label={isMuted ? 'Unmute' : 'Mute'}
      variant="overlay"
      onPress={() => playback.setMuted(!isMuted)}
    />
  );
};

/** The picture with its state and controls. In full screen, a tap on a playing picture hides them. */
export const PlaybackVideo = ({playback, source, isFullScreen, onToggleFullScreen}) => {
  const {PlayerView} = useServices();
  const {inbound} = playback;
  const {run, status} = useRunStatus(inbound, source.endpoint);
  const fullScreenPadding = useOverlayPadding();
  const [isOverlayDismissed, setIsOverlayDismissed] = useState(false);
  const isLive = run.state === 'live';
  const isDismissible = isFullScreen && isLive;
  const visibleStatus = isLive && !run.hasVideo ? AUDIO_ONLY_STATUS : status;

  return (
    <>
      <PlayerView receiver={inbound.receiver} style={StyleSheet.absoluteFill} />
      {visibleStatus && <NoPictureBackdrop hasFrame={run.hasVideo} />}
      {isDismissible && (
        <Pressable
          role="button"
          aria-label={isOverlayDismissed ? 'Show controls' : 'Hide controls'}
          onPress={() => setIsOverlayDismissed(!isOverlayDismissed)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!(isDismissible && isOverlayDismissed) && (
        <View style={[styles.overlay, isFullScreen ? fullScreenPadding : styles.inlinePadding]}>
          <View style={styles.chips}>
            <StateChip state={run.state} />
            {isFullScreen && <Chip label={source.name} style={styles.name} />}
          </View>
          <View style={styles.center}>
            {visibleStatus && (
              <StatusCard {...visibleStatus} isCompact={!isFullScreen} style={styles.status}>
                {isFullScreen && run.state === 'error' && (
                  <Button
                    label="Retry"
                    icon="refresh"
                    variant="primary"
                    isSmall
                    onPress={() => playback.play(source)}
                    style={styles.retry}
                  />
                )}
              </StatusCard>
            )}
          </View>
          {(isLive || isFullScreen) && (
            <View style={styles.footer}>
              {isDismissible && (
                <OverlayCard style={styles.stats}>
                  <PlaybackFigures
                    telemetryStore={inbound.telemetryStore}
                    labelColor="overlayText"
                  />
                  <FeedAudioLevel inbound={inbound} />
                </OverlayCard>
              )}
              <View style={styles.buttons}>
                <MuteButton playback={playback} />
                <IconButton
                  icon={isFullScreen ? 'fullscreen-exit' : 'fullscreen'}
                  label={isFullScreen ? 'Exit full screen' : 'Full screen'}
                  variant="overlay"
                  onPress={onToggleFullScreen}
                />
              </View>
            </View>
          )}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  overlay: {position: 'absolute', inset: 0, gap: spacing.xs, pointerEvents: 'box-none'},
  inlinePadding: {padding: spacing.md},
  chips: {flexDirection: 'row', gap: 6, pointerEvents: 'box-none'},
  name: {flexShrink: 1},
  center: {flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none'},
  status: {backgroundColor: 'transparent'},
  retry: {flex: 1},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  stats: {flexGrow: 1, flexBasis: 250, maxWidth: 300},
  buttons: {flexDirection: 'row', gap: spacing.sm, marginLeft: 'auto'},
});
