import {View} from 'react-native';
import Svg, {Line, Path} from 'react-native-svg';
import {useTheme} from '../hooks/useTheme';

const MAX_SAMPLE_COUNT = 60;
/** Fewer samples than this fill only part of the width. */
const MIN_COLUMN_COUNT = 5;
const VIEW_HEIGHT = 100;
const BASELINE = 97;
const PEAK_HEIGHT = 80;

/** Draws the last 60 one-second samples of `valuesKbps`, with the newest at the right edge. */
export const BitrateGraph = ({valuesKbps, height = 56, color = 'success', style}) => {
  const {colors} = useTheme();
  const samples = valuesKbps.slice(-MAX_SAMPLE_COUNT);
  const peakKbps = Math.max(1, ...samples);
  const columnCount = Math.max(samples.length, MIN_COLUMN_COUNT);
  const firstIndex = columnCount - samples.length;
  const points = samples.map(
    (kbps, index) => `${firstIndex + index},${BASELINE - (kbps / peakKbps) * PEAK_HEIGHT}`,
  );
  const linePath = `M${points.join('L')}`;

  return (
    <View accessible role="img" aria-label="Graph of the last 60 seconds" style={[{height}, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${columnCount - 1} ${VIEW_HEIGHT}`}
        preserveAspectRatio="none">
        <Line
          x1={0}
          x2={columnCount - 1}
          y1={BASELINE}
          y2={BASELINE}
          stroke={colors.track}
          vectorEffect="non-scaling-stroke"
        />
        {samples.length > 1 && (
          <>
            <Path
              d={`${linePath}V${BASELINE}H${firstIndex}Z`}
              fill={colors[color]}
              fillOpacity={0.16}
            />
            <Path
              d={linePath}
              fill="none"
              stroke={colors[color]}
              strokeWidth={2}
              strokeLinejoin="round"
              vectorEffect="non-scaling-stroke"
            />
          </>
        )}
      </Svg>
    </View>
  );
};
