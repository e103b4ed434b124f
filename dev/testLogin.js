import {
  DEFAULT_AUDIO,
  DEFAULT_KEY_LENGTH,
  DEFAULT_LATENCY_MS,
  DEFAULT_VIDEO,
} from '../src/profiles/profileOptions';

export const TEST_LOGIN_EMAIL = 'demo@example.com';
export const SAMPLE_PASSPHRASE = 'cueline-sample';

/** The preview's account while no server runs. No server accepts its token. */
export const OFFLINE_ACCOUNT = {
  token: 'offline',
  user: {
    id: '00000000-0000-4000-8000-000000000000',
    email: TEST_LOGIN_EMAIL,
    isAnonymous: false,
    displayName: 'Demo',
    createdAt: '2027-01-01T00:00:00.000Z',
  },
};

/** Returns a caller endpoint for the fakeSrt at `host` and `port`. */
export function buildFakeSrtEndpoint({host, port, passphrase}, streamId) {
  return {
    host,
    port,
    callMode: 'caller',
    streamId,
    passphrase,
    hasPassphrase: Boolean(passphrase),
    latencyMs: DEFAULT_LATENCY_MS,
    pbKeyLen: DEFAULT_KEY_LENGTH,
  };
}

/** Returns a profile for each mode. Player shows the Streamer's stream; Duplex serves 16 guests. */
export function buildSampleProfiles(fakeSrt, video = DEFAULT_VIDEO) {
  const buildSample = (mode, name, outboundStreamId, inboundStreamId) => ({
    mode,
    name,
    outbound: outboundStreamId && buildFakeSrtEndpoint(fakeSrt, outboundStreamId),
    inbound: inboundStreamId && buildFakeSrtEndpoint(fakeSrt, inboundStreamId),
    video,
    audio: DEFAULT_AUDIO,
  });

  return {
    player: buildSample('player', 'Field monitor', null, 'read:camera1'),
    duplex: buildSample('duplex', 'Studio interview', 'publish:guest{slot}', 'read:studio'),
    streamer: buildSample('streamer', 'Field camera', 'publish:camera{slot}', null),
  };
}
