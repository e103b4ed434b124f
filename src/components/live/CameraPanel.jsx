import {ScrollView, StyleSheet, View} from 'react-native';
import {darkColors} from '../../../assets/styles/colors';
import {radii, spacing} from '../../../assets/styles/layout';
import {useIsLandscape} from '../../hooks/useIsLandscape';
import {useOverlayPadding} from '../../hooks/useOverlayPadding';
import {useStore} from '../../hooks/useStore';
import {useStreamAction} from '../../hooks/useStreamAction';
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
export const CameraPanel = ({broadcast, actions, isStartBlocked, onClose}) => {
  const {changeSetting} = actions;
  const isLandscape = useIsLandscape();
  const {paddingRight, paddingBottom} = useOverlayPadding();
  const {isStart, ...streamButtonProps} = useStreamAction({broadcast, actions, isStartBlocked});
  const {camera, capabilities, isReady} = useStore(broadcast.store);
  const controlProps = {capabilities, disabled: !isReady, isContinuous: true};
  const isFocusLocked = camera.focusMode === 'locked';
  const sideStyle = [styles.sidePanel, {paddingRight: paddingRight - spacing.md}];

  return (
    <View style={[styles.panel, isLandscape ? sideStyle : styles.bottomPanel, {paddingBottom}]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="heading" isCompact>
            Camera
          </AppText>
          <AppText variant="caption" color="secondaryText" isCompact>
            {capabilities.supportsFocus
              ? 'Tap the picture to focus, hold to lock'
              : 'This camera has a fixed focus'}
          </AppText>
        </View>
        <IconButton
          icon={isLandscape ? 'chevron-right' : 'chevron-down'}
          label="Hide camera settings"
          onPress={onClose}
        />
      </View>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.controls}>
        <View style={styles.toggles}>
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
        </View>
        <ExposureControl
          {...controlProps}
          value={camera.exposureBias}
          onChange={value => changeSetting('exposureBias', value)}
        />
        <ZoomControl
          {...controlProps}
          value={camera.zoomFactor}
          onChange={value => changeSetting('zoomFactor', value)}
        />
        <WhiteBalanceControl {...controlProps} value={camera} onChange={changeSetting} />
      </ScrollView>
      <Button
        {...streamButtonProps}
        variant={isStart ? 'primary' : 'live'}
        isSmall={isLandscape}
        style={styles.streamButton}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.sheet,
    backgroundColor: darkColors.background,
  },
  bottomPanel: {maxHeight: '62%', borderTopRightRadius: radii.sheet},
  sidePanel: {width: '48%', maxWidth: 380, borderBottomLeftRadius: radii.sheet},
  header: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg},
  titles: {flex: 1},
  controls: {paddingHorizontal: spacing.lg},
  toggles: {flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.md},
  toggle: {flexGrow: 1},
  streamButton: {marginHorizontal: spacing.lg},
});
