import {createInterface} from 'node:readline';

import {FAKE_SRT_MODES} from './startFakeSrt';

export const MODE_COMMAND_HELP = `Type a fakeSrt mode, with optional seconds ("drop 5"): ${FAKE_SRT_MODES.join(', ')}.`;

export function printFakeSrtEvent({type, mode, streamId, rejectReason}) {
  const reason = rejectReason ? ` (reason ${rejectReason})` : '';
  console.log(`[fakeSrt] ${type} ${JSON.stringify(mode ?? streamId ?? '')}${reason}`);
}

/** Applies a command of the form `MODE [SECONDS]`. */
export function applyModeCommand(fakeSrt, command) {
  const [typedMode, seconds] = command.trim().toLowerCase().split(/\s+/);
  const mode = FAKE_SRT_MODES.find(name => name.toLowerCase() === typedMode) ?? typedMode;
  fakeSrt.setMode(mode, {durationSec: seconds && parseFloat(seconds)});
}

/** Applies each line of standard input as a mode command. */
export function readModeCommands(fakeSrt) {
  createInterface({input: process.stdin}).on('line', line => {
    try {
      if (line.trim()) {
        applyModeCommand(fakeSrt, line);
      }
    } catch (error) {
      console.error(`[fakeSrt] ${error.message}`);
    }
  });
}
