import {DEFAULT_AUDIO, DEFAULT_VIDEO} from '../../src/profiles/profileOptions';

export function buildUser(overrides) {
  return {
    id: '11111111-1111-4111-8111-111111111111',
    email: 'dana@example.com',
    isAnonymous: false,
    displayName: 'Dana',
    createdAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildEndpoint(overrides) {
  return {
    host: 'studio.example.com',
    port: 9000,
    callMode: 'caller',
    streamId: null,
    passphrase: null,
    hasPassphrase: Boolean(overrides?.passphrase),
    latencyMs: 120,
    pbKeyLen: 16,
    ...overrides,
  };
}

export function buildVideoConfig(overrides) {
  return {...DEFAULT_VIDEO, ...overrides};
}

export function buildProfile({mode = 'streamer', ...overrides} = {}) {
  return {
    id: '22222222-2222-4222-8222-222222222222',
    ownerId: buildUser().id,
    name: 'Evening news',
    mode,
    outbound: mode === 'player' ? null : buildEndpoint(),
    inbound: mode === 'streamer' ? null : buildEndpoint({port: 9100}),
    video: buildVideoConfig(),
    audio: DEFAULT_AUDIO,
    createdAt: '2027-01-01T00:00:00.000Z',
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}
