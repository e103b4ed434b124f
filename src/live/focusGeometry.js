import {clampToRange} from './cameraState';

const PICTURE_ASPECT_RATIO = 16 / 9;
const UNIT_RANGE = {min: 0, max: 1};

/** The size of the upright picture once it covers a view, which crops two of its edges. */
function getCoverSize({width, height}) {
  const aspectRatio = width > height ? PICTURE_ASPECT_RATIO : 1 / PICTURE_ASPECT_RATIO;
  const coverWidth = Math.max(width, height * aspectRatio);
  return {width: coverWidth, height: coverWidth / aspectRatio};
}

/** Converts a point in the preview `{width, height, isMirrored}` to 0-1 in the unmirrored picture. */
export function toFocusPoint(viewPoint, preview) {
  const cover = getCoverSize(preview);
  const offsetX = (viewPoint.x - preview.width / 2) / cover.width;
  const offsetY = (viewPoint.y - preview.height / 2) / cover.height;
  return {
    x: clampToRange(0.5 + (preview.isMirrored ? -offsetX : offsetX), UNIT_RANGE),
    y: clampToRange(0.5 + offsetY, UNIT_RANGE),
  };
}

/** The inverse of `toFocusPoint`. */
export function toViewPoint(focusPoint, preview) {
  const cover = getCoverSize(preview);
  const offsetX = (focusPoint.x - 0.5) * cover.width;
  return {
    x: preview.width / 2 + (preview.isMirrored ? -offsetX : offsetX),
    y: preview.height / 2 + (focusPoint.y - 0.5) * cover.height,
  };
}
