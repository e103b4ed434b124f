import {useStore} from '../../../src/hooks/useStore';
import {Viewfinder} from './Viewfinder';

export const CameraView = ({cameraSession, style}) => {
  const position = useStore(cameraSession.store, state => state.position);

  return (
    <Viewfinder
      drawFrame={cameraSession.drawFrame}
      position={position}
      testID="camera-view"
      style={style}
    />
  );
};
