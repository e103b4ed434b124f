import {useEffect, useRef} from 'react';
import {View, useWindowDimensions} from 'react-native';

import {FRAME_SIZES} from '../../../src/profiles/profileOptions';
import {throttleRepaint} from '../throttleRepaint';

const {width: LONG_SIDE, height: SHORT_SIDE} = FRAME_SIZES['480p'];
const REPAINT_INTERVAL_MS = 33;

/** Covers its bounds with the 16:9 picture that `drawFrame(context)` paints. */
export const Viewfinder = ({drawFrame, position, testID, style}) => {
  const canvasRef = useRef(null);
  const {width, height} = useWindowDimensions();
  const isPortrait = height > width;

  useEffect(() => {
    const context = canvasRef.current.getContext('2d', {alpha: false});
    const timer = setInterval(throttleRepaint(drawFrame), REPAINT_INTERVAL_MS, context);
    context.canvas.width = isPortrait ? SHORT_SIDE : LONG_SIDE;
    context.canvas.height = isPortrait ? LONG_SIDE : SHORT_SIDE;
    drawFrame(context);
    return () => clearInterval(timer);
  }, [drawFrame, isPortrait]);

  return (
    <View style={style}>
      <canvas
        ref={canvasRef}
        className="viewfinder"
        data-position={position}
        data-testid={testID}
      />
    </View>
  );
};
