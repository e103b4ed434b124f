import {
  getFallbackText,
  getLinkHealthText,
  getStreamErrorText,
} from '../../src/messages/streamMessages';
import {buildEndpoint} from '../fakes/builders';

test.each([
  ['studio.example.com', 'No answer from studio.example.com:9000'],
  ['2001:db8::1', 'No answer from [2001:db8::1]:9000'],
])('a timeout names the address of %s', (host, expectedTitle) => {
  const {title} = getStreamErrorText('NO_ANSWER', {endpoint: buildEndpoint({host})});

  expect(title).toBe(expectedTitle);
});

test('a timeout reads well without an endpoint', () => {
  expect(getStreamErrorText('NO_ANSWER').title).toBe('No answer from the other side');
});

test('a passphrase on one side only is a mismatch that says so', () => {
  expect(getStreamErrorText('ENCRYPTION_MISMATCH')).toEqual({
    title: 'Passphrase mismatch',
    message: expect.stringContaining('Only one side has a passphrase'),
  });
});

test('an unsupported codec is named', () => {
  const {title} = getStreamErrorText('UNSUPPORTED_CODEC', {errorDetail: 'MPEG-2 video'});

  expect(title).toBe('MPEG-2 video is not supported');
});

test('an unknown code from a guest gets a general text', () => {
  expect(getStreamErrorText('NEWER_CODE').title).toBe('The stream stopped');
});

test('the fallback text lists each change', () => {
  const requestedVideo = {fps: 60, resolution: '1080p', bitrateKbps: 9000};
  const effectiveVideo = {fps: 30, resolution: '720p', bitrateKbps: 6000};

  expect(getFallbackText(requestedVideo, effectiveVideo, Object.keys(requestedVideo))).toBe(
    'Using 30 fps instead of 60 fps, 720p instead of 1080p, 6000 kbps instead of 9000 kbps',
  );
});

test('link health has a text before the first record', () => {
  expect(getLinkHealthText(null)).toBe('Measuring the connection…');
});
