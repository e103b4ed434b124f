import {useRef} from 'react';
import {StatusBar} from 'react-native';
import {QrScanner} from '../components/QrScanner';
import {DarkThemeProvider} from '../context/ThemeContext';
import {AppModal} from './AppModal';

/** Closes on the first QR code, then calls `onScan(text)` once. */
export const QrScannerModal = ({isVisible, hint, onScan, onClose}) => {
  const scannedTextRef = useRef(null);

  const acceptCode = text => {
    if (isVisible && scannedTextRef.current === null) {
      scannedTextRef.current = text;
      onClose();
    }
  };

  const reportCode = () => {
    if (scannedTextRef.current !== null) {
      onScan(scannedTextRef.current);
      scannedTextRef.current = null;
    }
  };

  return (
    <AppModal isVisible={isVisible} onClose={onClose} onHidden={reportCode}>
      <DarkThemeProvider>
        <StatusBar barStyle="light-content" />
        <QrScanner hint={hint} onScan={acceptCode} onClose={onClose} />
      </DarkThemeProvider>
    </AppModal>
  );
};
