const SILENCE_DB = -60;

const ignoreCall = () => {};

/** The audio methods of a sender and a receiver. A host has no microphone, decoder or speaker. */
export const AUDIO_STAND_INS = {
  setMuted: ignoreCall,
  getAudioLevels: () => ({leftDb: SILENCE_DB, rightDb: SILENCE_DB}),
};

/** The capture methods of a sender. They act before the encoder, which the source replaces. */
export const CAPTURE_STAND_INS = {
  createCameraOutput: ignoreCall,
  setBlackVideo: ignoreCall,
  setEchoCancellation: ignoreCall,
  setMicrophoneEnabled: ignoreCall,
};
