import {useContext} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../assets/styles/layout';
import {DarkThemeProvider} from '../context/ThemeContext';
import {VisibleToastContext} from '../context/ToastContext';
import {Banner} from './Banner';

/** Clears the tab bar and a screen's footer. A toast over taller controls passes its own. */
const DEFAULT_BOTTOM_OFFSET = 88;
const MAX_WIDTH = 400;

export const ToastHost = () => {
  const toast = useContext(VisibleToastContext);
  const insets = useSafeAreaInsets();
  const {width} = useWindowDimensions();
  if (!toast) {
    return null;
  }
  const {message, tone, bottomOffset = DEFAULT_BOTTOM_OFFSET} = toast;
  const maxWidth = Math.min(MAX_WIDTH, width - 2 * spacing.lg);
  return (
    <View style={[styles.host, {bottom: insets.bottom + bottomOffset}]}>
      <DarkThemeProvider>
        <Banner message={message} tone={tone} style={[styles.toast, {maxWidth}]} />
      </DarkThemeProvider>
    </View>
  );
};

const styles = StyleSheet.create({
  host: {position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'none'},
  toast: {boxShadow: '0 6px 20px rgba(0,0,0,0.35)'},
});
