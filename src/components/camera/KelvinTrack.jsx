import {useId} from 'react';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

const TRACK_HEIGHT = 4;

/** The colours of light from warm to cool, which are the same in both themes. */
export const KelvinTrack = () => {
  const gradientId = useId();
  return (
    <Svg width="100%" height={TRACK_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
          <Stop offset="0" stopColor="#ffa94d" />
          <Stop offset="0.5" stopColor="#ece6dc" />
          <Stop offset="1" stopColor="#74b3ff" />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={TRACK_HEIGHT} rx={TRACK_HEIGHT / 2} fill={`url(#${gradientId})`} />
    </Svg>
  );
};
