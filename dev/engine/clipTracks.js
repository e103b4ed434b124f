/** Steps through `units` in time. `getTimeUs()` is Infinity after the last one. */
export function createTrack(units, {startUs, isLooping}) {
  let index = 0;
  let timeUs = startUs;

  return {
    getIndex: () => index,
    getTimeUs: () => (index < units.length ? timeUs : Infinity),

    /** Returns the current unit and moves to the next. */
    takeUnit() {
      const unit = units[index];
      timeUs += unit.durationUs;
      index = isLooping ? (index + 1) % units.length : index + 1;
      return unit;
    },
  };
}

/**
 * Makes recorded frames behave like an encoder's. Each depends on the one before it, so a skip
 * delays the pictures and a keyframe request replays them from the last keyframe. They catch up
 * with the timeline at the clip's next keyframe.
 */
export function createVideoTrack(units, options) {
  const timeline = createTrack(units, options);
  let keyframeIndex = 0;
  let pictureIndex = 0;

  function advanceTimeline() {
    const index = timeline.getIndex();
    if (timeline.takeUnit().isKeyframe) {
      keyframeIndex = index;
      pictureIndex = index;
    }
  }

  return {
    getTimeUs: timeline.getTimeUs,
    skipFrame: advanceTimeline,

    takeFrame() {
      const dtsUs = timeline.getTimeUs();
      advanceTimeline();
      const picture = units[pictureIndex++];
      return {...picture, dtsUs, ptsUs: dtsUs + picture.ptsUs - picture.dtsUs};
    },

    requestKeyframe() {
      pictureIndex = keyframeIndex;
    },
  };
}
