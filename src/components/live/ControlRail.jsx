import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useIsLandscape} from '../../hooks/useIsLandscape';
import {useOverlayPadding} from '../../hooks/useOverlayPadding';
import {useStore} from '../../hooks/useStore';
import {RailButton} from './RailButton';
import {StreamButton} from './StreamButton';

const REGULAR_SIZES = {size: 58, streamButtonSize: 78};
const COMPACT_SIZES = {size: 52, streamButtonSize: 72};
const MIN_REGULAR_WINDOW_SIDE = 360;

export const ControlRail = ({broadcast, actions, streamAction, onOpenPanel}) => {
  const {changeSetting} = actions;
  const {width, height} = useWindowDimensions();
  const isLandscape = useIsLandscape();
  const padding = useOverlayPadding();
  const {camera, capabilities, isReady, isReturnMuted} = useStore(broadcast.store);
  const {size, streamButtonSize} =
    Math.min(width, height) < MIN_REGULAR_WINDOW_SIDE ? COMPACT_SIZES : REGULAR_SIZES;
  const otherPosition = capabilities?.positions.find(position => position !== camera.position);

  return (
    <View style={[styles.rail, padding, isLandscape ? styles.vertical : styles.horizontal]}>
      <RailButton
        size={size}
        icon={camera.micMuted ? 'microphone-off' : 'microphone'}
        label={camera.micMuted ? 'Unmute' : 'Mute'}
        isHighlighted={camera.micMuted}
        onPress={() => changeSetting('micMuted', !camera.micMuted)}
      />
      {broadcast.inbound ? (
        <RailButton
          size={size}
          icon={isReturnMuted ? 'volume-off' : 'volume-high'}
          label="Return"
          role="switch"
          aria-label="Return sound"
          aria-checked={!isReturnMuted}
          isHighlighted={isReturnMuted}
          onPress={() => broadcast.setReturnMuted(!isReturnMuted)}
        />
      ) : (
        <RailButton
          size={size}
          icon={camera.isTorchEnabled ? 'flashlight' : 'flashlight-off'}
          label="Torch"
          role="switch"
          aria-checked={camera.isTorchEnabled}
          isHighlighted={camera.isTorchEnabled}
          disabled={!isReady || !capabilities.hasTorch}
          onPress={() => changeSetting('isTorchEnabled', !camera.isTorchEnabled)}
        />
      )}
      <StreamButton action={streamAction} size={streamButtonSize} />
      <RailButton
        size={size}
        icon="camera-flip-outline"
        label="Flip"
        disabled={!isReady || !otherPosition}
        onPress={() => changeSetting('position', otherPosition)}
      />
      <RailButton
        size={size}
        icon="tune-variant"
        label="Camera"
        disabled={!isReady}
        onPress={onOpenPanel}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  rail: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  horizontal: {width: '100%', maxWidth: 430, flexDirection: 'row', paddingTop: 0},
  vertical: {height: '100%', maxHeight: 430, flexDirection: 'column-reverse', paddingLeft: 0},
});
