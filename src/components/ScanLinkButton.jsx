import {useState} from 'react';
import {QrScannerModal} from '../modals/QrScannerModal';
import {Button} from './Button';

export const ScanLinkButton = ({onScan, ...buttonProps}) => {
  const [isScanning, setIsScanning] = useState(false);
  return (
    <>
      <Button icon="qrcode-scan" onPress={() => setIsScanning(true)} {...buttonProps} />
      <QrScannerModal
        isVisible={isScanning}
        hint="Point the camera at an SRT link’s QR code"
        onScan={onScan}
        onClose={() => setIsScanning(false)}
      />
    </>
  );
};
