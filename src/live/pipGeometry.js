import {clampToRange} from './cameraState';

const ASPECT_RATIO = 16 / 9;
const MAX_LONG_SIDE = 168;
const LONG_SIDE_PER_WINDOW_SIDE = 0.45;

export const DEFAULT_PIP_CORNER = {isTop: true, isLeft: false};

/**
 * Returns the size of the picture-in-picture. The camera's picture is upright in a portrait window,
 * and then shrinks towards `maxHeight`.
 */
export function getPipSize({windowSize: {width, height}, isCamera, maxHeight}) {
  const longSide = Math.min(
    MAX_LONG_SIDE,
    Math.round(Math.min(width, height) * LONG_SIDE_PER_WINDOW_SIDE),
  );
  const shortSide = Math.round(longSide / ASPECT_RATIO);
  if (!isCamera || width > height) {
    return {width: longSide, height: shortSide};
  }
  const uprightHeight = clampToRange(maxHeight, {min: shortSide, max: longSide});
  return {width: Math.round(uprightHeight / ASPECT_RATIO), height: uprightHeight};
}

/** Returns the rectangle of `size` in `corner` of the rectangle `bounds`. */
export function getPipFrame(bounds, size, corner) {
  return {
    x: corner.isLeft ? bounds.x : bounds.x + bounds.width - size.width,
    y: corner.isTop ? bounds.y : bounds.y + bounds.height - size.height,
    ...size,
  };
}

/** Returns the corner of `bounds` that is nearest to `frame` after it has moved by `offset`. */
export function getNearestCorner(bounds, frame, offset) {
  return {
    isLeft: frame.x + frame.width / 2 + offset.x < bounds.x + bounds.width / 2,
    isTop: frame.y + frame.height / 2 + offset.y < bounds.y + bounds.height / 2,
  };
}
