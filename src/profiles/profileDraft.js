import {DEFAULT_KEY_LENGTH, ENDPOINT_NAMES_BY_MODE, MAX_NAME_LENGTH} from './profileOptions';
import {validateProfile} from './profileSchema';

// A draft is a profile being edited. It keeps both endpoints, so a change of mode loses no text.

/** Stream IDs with which MediaMTX and the SRT access-control syntax request a feed. */
const READ_STREAM_ID_PATTERN = /^read:|\bm=request\b/;

function createBlankEndpoint(latencyMs) {
  return {
    host: '',
    port: '',
    callMode: 'caller',
    streamId: '',
    passphrase: '',
    latencyMs,
    pbKeyLen: DEFAULT_KEY_LENGTH,
  };
}

/** In a draft, `hasPassphrase` marks a passphrase that is required but no longer on the phone. */
function toEndpointDraft(endpoint) {
  return endpoint && {...endpoint, hasPassphrase: endpoint.hasPassphrase && !endpoint.passphrase};
}

/** Returns the draft of `profile`, or of a new profile with the defaults and `importedEndpoint`. */
export function createProfileDraft({
  profile,
  mode = 'streamer',
  importedEndpoint,
  profileDefaults,
}) {
  const {video, audio, latencyMs} = profileDefaults;
  const blankEndpoint = createBlankEndpoint(latencyMs);
  if (profile) {
    return {
      ...profile,
      outbound: toEndpointDraft(profile.outbound) ?? blankEndpoint,
      inbound: toEndpointDraft(profile.inbound) ?? blankEndpoint,
    };
  }
  const draft = {
    name: '',
    mode,
    outbound: blankEndpoint,
    inbound: blankEndpoint,
    video,
    audio,
  };
  if (!importedEndpoint) {
    return draft;
  }
  const name = importedEndpoint.host.slice(0, MAX_NAME_LENGTH);
  return READ_STREAM_ID_PATTERN.test(importedEndpoint.streamId ?? '')
    ? {...draft, name, mode: 'player', inbound: importedEndpoint}
    : {...draft, name, outbound: importedEndpoint};
}

/** Between Streamer and Player, the one address on screen stays on screen. */
export function changeDraftMode(draft, mode) {
  const isDirectionReversed = draft.mode !== 'duplex' && mode !== 'duplex';
  return isDirectionReversed
    ? {...draft, mode, outbound: draft.inbound, inbound: draft.outbound}
    : {...draft, mode};
}

/** Validates the draft without the endpoint that its mode does not use. */
export function validateProfileDraft(draft) {
  const getEndpoint = name =>
    ENDPOINT_NAMES_BY_MODE[draft.mode].includes(name) ? draft[name] : null;
  return validateProfile({
    ...draft,
    outbound: getEndpoint('outbound'),
    inbound: getEndpoint('inbound'),
  });
}
