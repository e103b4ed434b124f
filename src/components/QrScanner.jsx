import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Path} from 'react-native-svg';
import {radii, spacing} from '../../assets/styles/layout';
import {useScannerPermission} from '../hooks/useScannerPermission';
import {useServices} from '../hooks/useServices';
import {useTheme} from '../hooks/useTheme';
import {useThemedStyles} from '../hooks/useThemedStyles';
import {AppText} from './AppText';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {IconButton} from './IconButton';

const CORNERS_PATH =
  'M2 22V12Q2 2 12 2H22M78 2H88Q98 2 98 12V22M98 78V88Q98 98 88 98H78M22 98H12Q2 98 2 88V78';

export const QrScanner = ({hint, onScan, onClose}) => {
  const {QrScannerView, permissions} = useServices();
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const permissionStatus = useScannerPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const isScanning = permissionStatus === 'granted' && !hasCameraFailed;
  const isDenied = permissionStatus !== null && permissionStatus !== 'granted';

  return (
    <View style={styles.scanner}>
      {isScanning && (
        <QrScannerView
          onScan={onScan}
          onError={() => setHasCameraFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {isScanning && (
          <View style={styles.viewfinder}>
            <Svg width={230} height={230} viewBox="0 0 100 100">
              <Path
                d={CORNERS_PATH}
                fill="none"
                stroke={colors.onFill}
                strokeWidth={2}
                strokeLinecap="round"
              />
            </Svg>
            <View style={styles.hint}>
              <AppText variant="labelBold" isCentered>
                {hint}
              </AppText>
            </View>
          </View>
        )}
        {isDenied && (
          <EmptyState
            icon="camera-off-outline"
            title="Camera access is off"
            message="Allow Cueline to use the camera to scan a QR code.">
            <Button
              label="Open device settings"
              variant="primary"
              onPress={permissions.openSettings}
            />
          </EmptyState>
        )}
        {hasCameraFailed && (
          <EmptyState
            icon="camera-off-outline"
            title="The camera didn’t start"
            message="Close other apps that use it, then try again.">
            <Button label="Try again" variant="primary" onPress={() => setHasCameraFailed(false)} />
          </EmptyState>
        )}
      </ScrollView>
      <IconButton
        icon="close"
        label="Close scanner"
        variant="overlay"
        onPress={onClose}
        style={[styles.close, {top: insets.top, left: insets.left}]}
      />
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    scanner: {flex: 1, backgroundColor: colors.background},
    content: {flexGrow: 1, justifyContent: 'center', padding: spacing.lg},
    viewfinder: {alignItems: 'center', gap: spacing.xl},
    hint: {
      paddingHorizontal: spacing.lg,
      paddingVertical: 10,
      borderRadius: radii.sheet,
      backgroundColor: colors.overlay,
    },
    close: {position: 'absolute', marginTop: 10, marginLeft: spacing.lg},
  });
