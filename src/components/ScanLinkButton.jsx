import {useState} from 'react';
import {Keyboard} from 'react-native';
import {QrScannerModal} from '../modals/QrScannerModal';
import {Button} from './Button';

export const ScanLinkButton = ({onScan, ...buttonProps}) => {
  const [isScanning, setIsScanning] = useState(false);

  const openScanner = () => {
    Keyboard.dismiss();
    setIsScanning(true);
  };

  return (
    <>
      <Button icon="qrcode-scan" onPress={openScanner} {...buttonProps} />
      <QrScannerModal
        isVisible={isScanning}
        hint="Point the camera at an SRT link’s QR code"
        onScan={onScan}
        onClose={() => setIsScanning(false)}
      />
    </>
  );
};
