import {StyleSheet, useWindowDimensions} from 'react-native';
import Modal from 'react-native-modal';

const ANIMATION_MS = 220;

/**
 * The one use of react-native-modal. iOS presents one modal at a time, so open the next one
 * from `onHidden`, which fires after the closing animation.
 */
export const AppModal = ({isVisible, onClose, onHidden, children}) => {
  const {width, height} = useWindowDimensions();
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
      onBackdropPress={onClose}
      onModalHide={onHidden}
      style={styles.modal}>
      {children}
    </Modal>
  );
};

const styles = StyleSheet.create({
  modal: {margin: 0, justifyContent: 'flex-end'},
});
