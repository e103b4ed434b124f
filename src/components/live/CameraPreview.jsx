import {useRef} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  useLongPressGesture,
  usePinchGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {darkColors} from '../../../assets/styles/colors';
import {useServices} from '../../hooks/useServices';
import {useStore} from '../../hooks/useStore';
import {clampToRange} from '../../live/cameraState';
import {toFocusPoint, toViewPoint} from '../../live/focusGeometry';
import {FocusIndicator} from './FocusIndicator';

/** These dim the preview, so that being off air shows at a glance. */
const INTERRUPTED_STATES = ['reconnecting', 'error'];

/** While it fills the window, a tap focuses, a long press also locks the focus, and a pinch zooms. */
export const CameraPreview = ({broadcast, actions: {changeSetting}, isPip = false}) => {
  const {CameraView} = useServices();
  const {width, height} = useWindowDimensions();
  const {camera, capabilities, isReady} = useStore(broadcast.store);
  const isInterrupted = useStore(broadcast.outbound.runStore, run =>
    INTERRUPTED_STATES.includes(run.state),
  );
  const initialZoomFactorRef = useRef(camera.zoomFactor);
  const preview = {width, height, isMirrored: camera.position === 'front'};
  const isInteractive = isReady && !isPip;
  const canFocus = isInteractive && capabilities.supportsFocus;

  const tapGesture = useTapGesture({
    enabled: canFocus,
    disableReanimated: true,
    testID: 'focus-tap',
    onActivate: point => changeSetting('focusPoint', toFocusPoint(point, preview)),
  });
  const longPressGesture = useLongPressGesture({
    enabled: canFocus,
    disableReanimated: true,
    testID: 'focus-long-press',
    onActivate: point => {
      changeSetting('focusPoint', toFocusPoint(point, preview));
      changeSetting('focusMode', 'locked');
    },
  });
  const pinchGesture = usePinchGesture({
    enabled: isInteractive,
    disableReanimated: true,
    testID: 'zoom-pinch',
    onActivate: () => {
      initialZoomFactorRef.current = camera.zoomFactor;
    },
    onUpdate: ({scale}) =>
      changeSetting(
        'zoomFactor',
        clampToRange(initialZoomFactorRef.current * scale, capabilities.zoomRange),
      ),
  });
  const gesture = useCompetingGestures(pinchGesture, longPressGesture, tapGesture);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <CameraView cameraSession={broadcast.cameraSession} style={StyleSheet.absoluteFill} />
        <View
          accessible
          role="img"
          aria-label={`Preview of the ${camera.position} camera`}
          style={[StyleSheet.absoluteFill, isInterrupted && styles.dimmed]}
        />
        {camera.focusPoint && !isPip && (
          <FocusIndicator
            {...toViewPoint(camera.focusPoint, preview)}
            isLocked={camera.focusMode === 'locked'}
          />
        )}
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  dimmed: {opacity: 0.45, backgroundColor: darkColors.video},
});
