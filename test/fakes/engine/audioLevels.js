export const SPEECH_LEVELS = {leftDb: -18, rightDb: -20};
export const SILENT_LEVELS = {leftDb: -60, rightDb: -60};
