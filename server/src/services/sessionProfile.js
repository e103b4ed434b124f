const {ApiError} = require('../utils/ApiError');

const MAX_STREAM_ID_BYTES = 512;

function parseEndpoint(profile, endpointName) {
  const endpoint = profile[endpointName];
  const path = `profile.${endpointName}`;
  if (!endpoint) {
    throw new ApiError('INVALID_REQUEST', `${path} is required in ${profile.mode} mode`);
  }
  if (endpoint.callMode === 'caller' && endpoint.host === '') {
    throw new ApiError('INVALID_REQUEST', `${path}.host is required for a caller`);
  }
  const byteCount = Buffer.byteLength(endpoint.streamId ?? '');
  if (byteCount > MAX_STREAM_ID_BYTES) {
    throw new ApiError(
      'INVALID_REQUEST',
      `${path}.streamId must be at most ${MAX_STREAM_ID_BYTES} bytes, received ${byteCount}`,
    );
  }
  return {...endpoint, streamId: endpoint.streamId || null};
}

/** Applies the rules that the SessionProfile schema cannot express. */
function parseSessionProfile(profile) {
  return {
    ...profile,
    outbound: parseEndpoint(profile, 'outbound'),
    inbound: profile.mode === 'duplex' ? parseEndpoint(profile, 'inbound') : null,
  };
}

module.exports = {parseSessionProfile};
