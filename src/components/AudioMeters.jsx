import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {spacing} from '../../assets/styles/layout';
import {usePolling} from '../hooks/usePolling';
import {useTheme} from '../hooks/useTheme';
import {AppText} from './AppText';
import {Icon} from './Icon';

const POLL_INTERVAL_MS = 100;
const SILENCE_DB = -60;
const DB_PER_SEGMENT = 2;
const SEGMENT_PITCH = 10;
const SEGMENT_WIDTH = 8;
const SEGMENT_HEIGHT = 6;

const countSegments = levelDb => Math.round((levelDb - SILENCE_DB) / DB_PER_SEGMENT);

const SEGMENT_COUNT = countSegments(0);
const ZONES = [
  {color: 'success', startIndex: 0, endIndex: countSegments(-12)},
  {color: 'warning', startIndex: countSegments(-12), endIndex: countSegments(-4)},
  {color: 'error', startIndex: countSegments(-4), endIndex: SEGMENT_COUNT},
];

function buildSegmentsPath(startIndex, endIndex) {
  let path = 'M0,0';
  for (let index = startIndex; index < endIndex; index += 1) {
    path += `M${index * SEGMENT_PITCH},0h${SEGMENT_WIDTH}v${SEGMENT_HEIGHT}h-${SEGMENT_WIDTH}z`;
  }
  return path;
}

const ChannelMeter = ({name, icon, litCount}) => {
  const {colors} = useTheme();
  return (
    <View
      accessible
      role="meter"
      aria-label={`${name} audio level`}
      aria-valuemin={SILENCE_DB}
      aria-valuemax={0}
      aria-valuenow={SILENCE_DB + litCount * DB_PER_SEGMENT}
      style={styles.channel}>
      {icon ? (
        <Icon name={icon} size={16} color="secondaryText" />
      ) : (
        <AppText variant="caption" allowFontScaling={false} style={styles.name}>
          {name[0]}
        </AppText>
      )}
      <View style={styles.segments}>
        <Svg
          width="100%"
          height={SEGMENT_HEIGHT}
          viewBox={`0 0 ${SEGMENT_COUNT * SEGMENT_PITCH} ${SEGMENT_HEIGHT}`}
          preserveAspectRatio="none">
          <Path
            d={buildSegmentsPath(litCount, SEGMENT_COUNT)}
            fill={colors.track}
            fillOpacity={0.7}
          />
          {ZONES.map(({color, startIndex, endIndex}) => (
            <Path
              key={color}
              d={buildSegmentsPath(startIndex, Math.min(endIndex, litCount))}
              fill={colors[color]}
            />
          ))}
        </Svg>
      </View>
    </View>
  );
};

/** Polls `source.getAudioLevels()`, so that a level change re-renders only the meters. */
export const AudioMeters = ({source, style}) => {
  const [leftCount, setLeftCount] = useState(0);
  const [rightCount, setRightCount] = useState(0);

  usePolling(() => {
    const {leftDb, rightDb} = source.getAudioLevels();
    setLeftCount(countSegments(leftDb));
    setRightCount(countSegments(rightDb));
  }, POLL_INTERVAL_MS);

  return (
    <View style={style}>
      <ChannelMeter name="Left" litCount={leftCount} />
      <ChannelMeter name="Right" litCount={rightCount} />
    </View>
  );
};

/** One meter for a level that the caller already has. */
export const LevelMeter = ({name, icon, levelDb}) => (
  <ChannelMeter name={name} icon={icon} litCount={countSegments(Math.max(levelDb, SILENCE_DB))} />
);

const styles = StyleSheet.create({
  channel: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  name: {width: 12, lineHeight: 14},
  segments: {flex: 1},
});
