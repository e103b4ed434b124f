import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from '../../hooks/useStore';
import {isRunActive} from '../../live/runState';
import {CameraPreview} from './CameraPreview';
import {ReturnFeed} from './ReturnFeed';
import {VideoPane} from './VideoPane';

/** The camera and the return feed. A swap changes only styles, so both native views stay mounted. */
export const DuplexVideo = ({broadcast, actions, endpoint, session, pip}) => {
  const {inbound} = broadcast;
  const {frame, isSwapped, setIsSwapped, snapToCorner} = pip;
  const hasPicture = useStore(inbound.runStore, run => isRunActive(run) && run.hasVideo);
  const paneProps = {pipFrame: frame, onDragEnd: snapToCorner};

  useEffect(() => {
    if (!hasPicture) {
      setIsSwapped(false);
    }
  }, [hasPicture, setIsSwapped]);

  return (
    <View style={styles.container}>
      <VideoPane
        {...paneProps}
        name="You"
        testID="camera-pane"
        isPip={isSwapped}
        swapLabel="Enlarge your camera"
        onSwap={() => setIsSwapped(false)}>
        <CameraPreview broadcast={broadcast} actions={actions} isPip={isSwapped} />
      </VideoPane>
      <VideoPane
        {...paneProps}
        name="Studio"
        testID="return-pane"
        isPip={!isSwapped}
        swapLabel="Enlarge the studio"
        onSwap={hasPicture ? () => setIsSwapped(true) : undefined}>
        <ReturnFeed
          inbound={inbound}
          endpoint={endpoint}
          session={session}
          onRetry={broadcast.retryReturnFeed}
        />
      </VideoPane>
    </View>
  );
};

const styles = StyleSheet.create({
  // The stacking context keeps the raised pane below the controls.
  container: {position: 'absolute', inset: 0, zIndex: 0},
});
