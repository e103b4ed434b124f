import {StyleSheet, View} from 'react-native';
import {NativePreviewView} from 'react-native-vision-camera';

// `compatible` selects Android's TextureView. A SurfaceView ignores the rounded picture-in-picture.
export const CameraView = ({cameraSession, style}) => (
  <View style={style} pointerEvents="none">
    {cameraSession ? (
      <NativePreviewView
        previewOutput={cameraSession.previewOutput}
        resizeMode="cover"
        implementationMode="compatible"
        style={StyleSheet.absoluteFill}
      />
    ) : null}
  </View>
);
