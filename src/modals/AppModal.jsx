import {Keyboard, Platform, StyleSheet, useWindowDimensions, View} from 'react-native';
import Modal from 'react-native-modal';
import {useIsDebouncing} from '../hooks/useIsDebouncing';

const ANIMATION_MS = 220;

/**
 * The one use of react-native-modal. iOS presents one modal at a time, so open the next one
 * from `onHidden`, which fires once this one is gone.
 */
export const AppModal = ({isVisible, onClose, onHidden, children}) => {
  const {width, height} = useWindowDimensions();
  const isDebouncing = useIsDebouncing(isVisible);
  // On iOS `onModalHide` precedes the native dismissal, during which a presentation is refused.
  const hiddenEventProps = Platform.OS === 'ios' ? {onDismiss: onHidden} : {onModalHide: onHidden};
  return (
    <Modal
      isVisible={isVisible}
      deviceWidth={width}
      deviceHeight={height}
      animationInTiming={ANIMATION_MS}
      animationOutTiming={ANIMATION_MS}
      backdropTransitionInTiming={ANIMATION_MS}
      backdropTransitionOutTiming={ANIMATION_MS}
      backdropOpacity={0.6}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onBackButtonPress={onClose}
      onBackdropPress={() => !isDebouncing && onClose()}
      onAccessibilityEscape={onClose}
      onModalWillShow={Keyboard.dismiss}
      {...hiddenEventProps}
      style={styles.modal}>
      {children}
      {/* Absorbs the second half of a double tap, which could land on a confirm button. */}
      {isDebouncing && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </Modal>
  );
};

const styles = StyleSheet.create({
  modal: {margin: 0, justifyContent: 'flex-end'},
});
