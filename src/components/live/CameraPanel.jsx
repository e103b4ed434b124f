import {ScrollView, StyleSheet, View} from 'react-native';
import {darkColors} from '../../../assets/styles/colors';
import {radii, spacing} from '../../../assets/styles/layout';
import {useIsLandscape} from '../../hooks/useIsLandscape';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {useOverlayPadding} from '../../hooks/useOverlayPadding';
import {useStore} from '../../hooks/useStore';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {ExposureControl} from '../camera/ExposureControl';
import {WhiteBalanceControl} from '../camera/WhiteBalanceControl';
import {ZoomControl} from '../camera/ZoomControl';
import {IconButton} from '../IconButton';

const ToggleButton = ({isChecked, ...buttonProps}) => (
  <Button
    role="switch"
    aria-checked={isChecked}
    variant={isChecked ? 'accent' : 'secondary'}
    isSmall
    style={styles.toggle}
    {...buttonProps}
  />
);

/** Takes the rail's position and leaves the rest of the preview free for focus taps. */
export const CameraPanel = ({broadcast, actions, streamAction, onClose}) => {
  const {changeSetting} = actions;
  const isLandscape = useIsLandscape();
  const isShortWindow = useIsShortWindow();
  const {paddingRight, paddingBottom} = useOverlayPadding();
  const {camera, capabilities, isReady} = useStore(broadcast.store);
  const controlProps = {capabilities, disabled: !isReady, isContinuous: true};
  const isFocusLocked = camera.focusMode === 'locked';
  const sideStyle = [styles.sidePanel, {paddingRight: paddingRight - spacing.md}];

  const toggleStream = () => {
    onClose();
    streamAction.onPress();
  };

  return (
    <View style={[styles.panel, isLandscape ? sideStyle : styles.bottomPanel, {paddingBottom}]}>
      <View style={styles.header}>
        <ToggleButton
          label={isFocusLocked ? 'Focus locked' : 'Lock focus'}
          icon={isFocusLocked ? 'lock' : 'lock-open-variant-outline'}
          isChecked={isFocusLocked}
          disabled={!isReady || !capabilities.supportsFocus}
          onPress={() => changeSetting('focusMode', isFocusLocked ? 'auto' : 'locked')}
        />
        <ToggleButton
          label="Torch"
          icon={camera.isTorchEnabled ? 'flashlight' : 'flashlight-off'}
          isChecked={camera.isTorchEnabled}
          disabled={!isReady || !capabilities.hasTorch}
          onPress={() => changeSetting('isTorchEnabled', !camera.isTorchEnabled)}
        />
        <IconButton
          icon={isLandscape ? 'chevron-right' : 'chevron-down'}
          label="Hide camera settings"
          onPress={onClose}
        />
      </View>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.controls}>
        {capabilities.supportsFocus && (
          <AppText variant="caption" color="secondaryText" isCompact>
            Tap the picture to focus. Hold to lock.
          </AppText>
        )}
        <View style={styles.sliders}>
          <View style={styles.slider}>
            <ExposureControl
              {...controlProps}
              value={camera.exposureBias}
              onChange={value => changeSetting('exposureBias', value)}
            />
          </View>
          <View style={styles.slider}>
            <ZoomControl
              {...controlProps}
              value={camera.zoomFactor}
              onChange={value => changeSetting('zoomFactor', value)}
            />
          </View>
        </View>
        <WhiteBalanceControl {...controlProps} value={camera} onChange={changeSetting} />
        <View style={styles.footer}>
          <Button
            label={streamAction.label}
            icon={streamAction.icon}
            disabled={streamAction.disabled}
            isDebouncing={streamAction.isDebouncing}
            onPress={toggleStream}
            variant={streamAction.isStart ? 'primary' : 'live'}
            isSmall={isShortWindow}
          />
        </View>
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.sheet,
    backgroundColor: darkColors.background,
  },
  bottomPanel: {maxHeight: '66%', borderTopRightRadius: radii.sheet},
  sidePanel: {width: '45%', minWidth: 310, maxWidth: 380, borderBottomLeftRadius: radii.sheet},
  header: {flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg},
  toggle: {flexGrow: 1, flexShrink: 1},
  controls: {flexGrow: 1, paddingHorizontal: spacing.lg},
  sliders: {flexDirection: 'row', gap: spacing.xl, marginTop: spacing.sm},
  slider: {flex: 1},
  footer: {marginTop: 'auto', paddingTop: spacing.md},
});
