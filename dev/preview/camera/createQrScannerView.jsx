import {useEffect} from 'react';

import {drawScene} from './drawScene';
import {Viewfinder} from './Viewfinder';

const drawFrame = context => drawScene(context, 'back', performance.now() / 1000);

/** Returns a scanner component that reports each `{scan: {text}}` update of the `qrScans` store. */
export function createQrScannerView(qrScans) {
  return function QrScannerView({onScan, style}) {
    useEffect(() => qrScans.subscribe(({scan}) => onScan(scan.text)), [onScan]);

    return (
      <Viewfinder drawFrame={drawFrame} position="back" testID="qr-scanner-view" style={style} />
    );
  };
}
