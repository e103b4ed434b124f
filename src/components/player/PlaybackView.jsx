import {useIsFocused} from '@react-navigation/native';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {DarkThemeProvider} from '../../context/ThemeContext';
import {useHardwareBack} from '../../hooks/useHardwareBack';
import {useIsLandscape} from '../../hooks/useIsLandscape';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {ScreenHeader} from '../ScreenHeader';
import {PlaybackDetails} from './PlaybackDetails';
import {PlaybackVideo} from './PlaybackVideo';

/** Rotation and full screen change only styles around the video, so its native view stays mounted. */
export const PlaybackView = ({
  playback,
  source,
  isFullScreen,
  onToggleFullScreen,
  onEditProfile,
}) => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const isShortWindow = useIsShortWindow();
  // An invite link can open Join over full screen, and Join needs the status bar and Back.
  const isCoveringWindow = useIsFocused() && isFullScreen;
  const isStacked = !isFullScreen && !isLandscape;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  useHardwareBack(isCoveringWindow, onToggleFullScreen);

  return (
    <View style={[styles.screen, isLandscape && styles.row, !isFullScreen && safeAreaStyle]}>
      {isCoveringWindow && <StatusBar hidden />}
      {isStacked && !isShortWindow && <ScreenHeader title="Player" />}
      <View style={[styles.video, isStacked ? styles.stackedVideo : styles.fillingVideo]}>
        <DarkThemeProvider>
          <PlaybackVideo
            playback={playback}
            source={source}
            isFullScreen={isFullScreen}
            onToggleFullScreen={onToggleFullScreen}
          />
        </DarkThemeProvider>
      </View>
      {!isFullScreen && (
        <PlaybackDetails playback={playback} source={source} onEditProfile={onEditProfile} />
      )}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.background},
    row: {flexDirection: 'row'},
    video: {backgroundColor: colors.video},
    stackedVideo: {width: '100%', aspectRatio: 16 / 9},
    fillingVideo: {flex: 1.1},
  });
