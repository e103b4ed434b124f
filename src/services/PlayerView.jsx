import {SrtPlayerView} from '@cueline/srt-engine';
import {StyleSheet, View} from 'react-native';

// Nitro rejects a null prop, and its Android views do not implement border radius.
export const PlayerView = ({receiver, style}) => (
  <View style={style} pointerEvents="none">
    {receiver ? <SrtPlayerView receiver={receiver} style={StyleSheet.absoluteFill} /> : null}
  </View>
);
