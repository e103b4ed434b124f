/** Returns the segment in force `elapsedMs` into a trace. The last one stays in force. */
export function getTraceSegment(segments, elapsedMs) {
  let endMs = 0;
  for (const segment of segments) {
    endMs += segment.durationMs;
    if (elapsedMs < endMs) {
      return segment;
    }
  }
  return segments.at(-1);
}
