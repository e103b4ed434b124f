import {formatBitrate, formatCodec, formatFps} from '../utils/format';
import {getSettingErrorText} from './settingMessages';

const WHITE_BALANCE_LABELS = {auto: 'Auto', locked: 'Lock', manual: 'Manual'};

const formatSwitch = isEnabled => (isEnabled ? 'On' : 'Off');

/** For each command field: its name, its value for the operator, and the guest's notice. */
const FIELD_TEXTS = {
  resolution: {
    label: 'Resolution',
    formatValue: String,
    getNotice: resolution => `set your video to ${resolution}`,
  },
  fps: {
    label: 'Frame rate',
    formatValue: String,
    getNotice: fps => `set your video to ${formatFps(fps)}`,
  },
  codec: {
    label: 'Codec',
    formatValue: formatCodec,
    getNotice: codec => `set your video to ${formatCodec(codec)}`,
  },
  bitrateKbps: {
    label: 'Bitrate',
    formatValue: formatBitrate,
    getNotice: bitrateKbps => `set your video to ${formatBitrate(bitrateKbps)}`,
  },
  latencyMs: {
    label: 'Latency',
    formatValue: latencyMs => `${latencyMs} ms`,
    getNotice: latencyMs => `set your stream’s delay to ${latencyMs} ms`,
  },
  position: {
    label: 'Lens',
    formatValue: position => (position === 'front' ? 'Front' : 'Back'),
    getNotice: position => `switched to your ${position} camera`,
  },
  exposureBias: {label: 'Exposure', getNotice: () => 'adjusted the brightness'},
  focusMode: {
    label: 'Focus',
    formatValue: focusMode => (focusMode === 'auto' ? 'Auto' : 'Lock'),
    getNotice: focusMode => (focusMode === 'auto' ? 'turned on autofocus' : 'locked the focus'),
  },
  focusPoint: {label: 'Focus point', getNotice: () => 'moved the focus'},
  wbMode: {
    label: 'White balance',
    formatValue: wbMode => WHITE_BALANCE_LABELS[wbMode],
    getNotice: () => 'adjusted the colours',
  },
  wbKelvin: {label: 'White balance', getNotice: () => 'adjusted the colours'},
  zoomFactor: {label: 'Zoom', getNotice: () => 'adjusted the zoom'},
  isTorchEnabled: {
    label: 'Torch',
    formatValue: formatSwitch,
    getNotice: isEnabled => `turned your torch ${isEnabled ? 'on' : 'off'}`,
  },
  micMuted: {
    label: 'Microphone',
    formatValue: isMuted => (isMuted ? 'Mute' : 'Unmute'),
    getNotice: isMuted => `${isMuted ? 'muted' : 'unmuted'} your microphone`,
  },
  isStreaming: {
    label: 'Stream',
    formatValue: isStreaming => (isStreaming ? 'Start' : 'Stop'),
    getNotice: isStreaming => `${isStreaming ? 'started' : 'stopped'} your stream`,
  },
  isTallyEnabled: {
    label: 'On air',
    formatValue: formatSwitch,
    getNotice: isEnabled => (isEnabled ? 'put you on air' : 'took you off air'),
  },
  cueText: {label: 'Cue', getNotice: cueText => (cueText ? 'sent you a cue' : 'cleared the cue')},
};

const STATUS_LABELS = {
  pending: 'Pending',
  applied: 'Applied',
  rejected: 'Rejected',
  expired: 'Expired',
};

const REASON_TEXTS = {
  CONTROL_TAKEN_BACK: 'The guest has taken back control.',
  COMMAND_EXPIRED: 'No answer from the guest. Try again.',
  COUNTDOWN_CANCELLED: 'The countdown was cancelled.',
  LIVE_SCREEN_INACTIVE: 'Ask the guest to open Cueline’s Live screen.',
  NOT_CONNECTED: 'Not sent, because this phone is disconnected from the server.',
  NOT_IN_SESSION: 'The session was reconnecting. Try again.',
  RATE_LIMITED: 'Too many changes at once. Try again in a moment.',
  UNSUPPORTED_VALUE: 'The server doesn’t allow that value.',
};

export function getCommandLabel(field) {
  return FIELD_TEXTS[field].label;
}

/** Returns undefined for a field whose values have no short text. */
export function formatCommandValue(field, value) {
  return FIELD_TEXTS[field].formatValue?.(value);
}

/** Returns text such as "Applied", or "Pending: 25" while the control still shows the old value. */
export function getCommandStatusText({field, value, status}) {
  const valueText = status === 'pending' && formatCommandValue(field, value);
  return valueText ? `${STATUS_LABELS[status]}: ${valueText}` : STATUS_LABELS[status];
}

/** Returns why `command` was rejected or expired, or null when it was neither. */
export function getCommandFailureText({status, reason}) {
  if (status === 'expired') {
    return REASON_TEXTS.COMMAND_EXPIRED;
  }
  if (status === 'rejected') {
    return REASON_TEXTS[reason] ?? getSettingErrorText(reason) ?? 'That didn’t work. Try again.';
  }
  return null;
}

/** Returns what the guest reads after `command` is applied. */
export function getCommandNoticeText({field, value}) {
  return `The studio ${FIELD_TEXTS[field].getNotice(value)}`;
}
