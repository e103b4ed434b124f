const STANDARD_DYNAMIC_RANGE = {bitDepth: 'sdr-8-bit', colorSpace: 'srgb', colorRange: 'video'};

/** Returns VisionCamera's CameraSessionConnection. Probes and sessions share it, so they agree. */
export function buildConnection({device, previewOutput, encoderOutput, fps}) {
  return {
    input: device,
    outputs: [
      {output: previewOutput, mirrorMode: 'auto'},
      {output: encoderOutput, mirrorMode: 'off'},
    ],
    constraints: [
      {fps},
      {resolutionBias: encoderOutput},
      {videoDynamicRange: STANDARD_DYNAMIC_RANGE},
    ],
  };
}
