import {createQrOutputFactory} from '@cueline/srt-engine';
import {useEffect, useRef, useState} from 'react';
import {Platform} from 'react-native';
import {Camera, isScannedCode, VisionCamera} from 'react-native-vision-camera';
import {useServices} from '../../hooks/useServices';
import {useStore} from '../../hooks/useStore';

function createQrOutput(onScan) {
  if (Platform.OS === 'android') {
    return createQrOutputFactory().createQrOutput(onScan);
  }
  const output = VisionCamera.createObjectOutput({enabledObjectTypes: ['qr']});
  output.setOnObjectsScannedCallback(objects => {
    const code = objects.find(object => isScannedCode(object) && object.value);
    if (code) {
      onScan(code.value);
    }
  });
  return output;
}

export const QrScannerView = ({onScan, onError, style}) => {
  const isForeground = useStore(useServices().appState, state => state.isForeground);

  // A new output restarts the camera, so one output calls the latest `onScan`.
  const onScanRef = useRef(onScan);
  const [outputs] = useState(() => [createQrOutput(text => onScanRef.current(text))]);

  useEffect(() => {
    onScanRef.current = onScan;
  }, [onScan]);

  return (
    <Camera
      device="back"
      outputs={outputs}
      isActive={isForeground}
      orientationSource="interface"
      implementationMode="compatible"
      onError={onError}
      style={style}
    />
  );
};
