import {ScrollView, StyleSheet, View} from 'react-native';
import {spacing} from '../../../assets/styles/layout';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {useStore} from '../../hooks/useStore';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Card} from '../Card';
import {FeedAudioLevel} from './FeedAudioLevel';
import {FeedDescription, PlaybackFigures, PlaybackGraph} from './PlaybackStats';

/** A short window omits the graph, so that the figures and the meters fit without scrolling. */
const StatCards = ({inbound}) => {
  const figures = <PlaybackFigures telemetryStore={inbound.telemetryStore} />;
  const audioLevel = <FeedAudioLevel inbound={inbound} />;
  return useIsShortWindow() ? (
    <Card>
      {figures}
      {audioLevel}
    </Card>
  ) : (
    <>
      <Card>
        {figures}
        <PlaybackGraph telemetryStore={inbound.telemetryStore} />
      </Card>
      <Card style={styles.audioCard}>
        <AppText variant="overline" color="secondaryText">
          Audio
        </AppText>
        {audioLevel}
      </Card>
    </>
  );
};

export const PlaybackDetails = ({playback, source, onEditProfile}) => {
  const {runStore, telemetryStore} = playback.inbound;
  const hasFailed = useStore(runStore, run => run.state === 'error');

  return (
    <View style={styles.fill}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scrollView}
        contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <View style={styles.fill}>
            <AppText role="heading" variant="heading">
              {source.name}
            </AppText>
            <FeedDescription telemetryStore={telemetryStore} endpoint={source.endpoint} />
          </View>
          {hasFailed && onEditProfile && (
            <Button label="Edit profile" variant="link" isSmall onPress={onEditProfile} />
          )}
        </View>
        <StatCards inbound={playback.inbound} />
      </ScrollView>
      <View style={styles.actions}>
        <Button label="Stop" icon="stop" onPress={playback.stop} style={styles.fill} />
        {hasFailed && (
          <Button
            label="Retry"
            icon="refresh"
            variant="primary"
            onPress={() => playback.play(source)}
            style={styles.fill}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  scrollView: {flexGrow: 0},
  content: {gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md},
  header: {flexDirection: 'row', alignItems: 'center'},
  audioCard: {gap: spacing.sm},
  actions: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
