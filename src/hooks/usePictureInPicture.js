import {useMemo, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {DEFAULT_PIP_CORNER, getNearestCorner, getPipFrame, getPipSize} from '../live/pipGeometry';

/**
 * Positions the small picture of Duplex in a corner of `bounds`, the area that no control covers.
 * `frame` is null until `setBounds` has been called. While `isSwapped`, the camera is the small one.
 */
export function usePictureInPicture() {
  const windowSize = useWindowDimensions();
  const [bounds, setBounds] = useState(null);
  const [corner, setCorner] = useState(DEFAULT_PIP_CORNER);
  const [isSwapped, setIsSwapped] = useState(false);
  const frame = useMemo(() => {
    if (!bounds) {
      return null;
    }
    const size = getPipSize({windowSize, isCamera: isSwapped, maxHeight: bounds.height});
    return getPipFrame(bounds, size, corner);
  }, [bounds, windowSize, isSwapped, corner]);

  return {
    corner,
    frame,
    isSwapped,
    setBounds,
    setIsSwapped,
    snapToCorner: offset => setCorner(getNearestCorner(bounds, frame, offset)),
  };
}
