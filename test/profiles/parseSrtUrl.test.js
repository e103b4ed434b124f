import {parseSrtUrl} from '../../src/profiles/parseSrtUrl';
// The expected values in this fixture are model-labelled.
import linkCases from '../fixtures/srt-urls.json';

const BASE_URL = 'srt://ingest.example.com:9000';

test.each(linkCases.filter(({expected}) => expected))(
  'parses $convention: $name',
  ({input, expected}) => {
    expect(parseSrtUrl(input)).toStrictEqual(expected);
  },
);

test.each(linkCases.filter(({error}) => error))('rejects $convention: $name', ({input, error}) => {
  expect(() => parseSrtUrl(input)).toThrow(expect.objectContaining({field: error}));
});

test.each([
  `“${BASE_URL}”`,
  `'${BASE_URL}'`,
  `<${BASE_URL}>`,
  `\uFEFF${BASE_URL}\u00A0\r\n`,
  BASE_URL.replace('srt', 'SRT'),
])('reads %j like the clean link', input => {
  expect(parseSrtUrl(input)).toEqual(parseSrtUrl(BASE_URL));
});

test('ignores the letter case of the mode', () => {
  expect(parseSrtUrl(`${BASE_URL}?Mode=Server`).callMode).toBe('listener');
});

test('takes the largest of several latency options', () => {
  expect(parseSrtUrl(`${BASE_URL}?rcvlatency=200&peerlatency=400000`).latencyMs).toBe(400);
});

test('keeps a percent escape that is not UTF-8', () => {
  expect(parseSrtUrl(`${BASE_URL}?passphrase=example100%better`).passphrase).toBe(
    'example100%better',
  );
});

test('takes the SRT connection of a Grove link that lists RTMP first', () => {
  const link = `larix://set/v1?conn[][url]=rtmp%3A%2F%2Fa.example.com&conn[][srtlatency]=900&conn[][url]=${encodeURIComponent(BASE_URL)}`;

  expect(parseSrtUrl(link)).toEqual(parseSrtUrl(BASE_URL));
});

test.each(['', 'hello', 'https://example.com/play?name=a', `${BASE_URL}?note=${'x'.repeat(9000)}`])(
  'rejects text that is not a usable link (%#)',
  input => {
    expect(() => parseSrtUrl(input)).toThrow(expect.objectContaining({field: 'url'}));
  },
);

test('keeps the passphrase out of the error message', () => {
  expect(() => parseSrtUrl(`${BASE_URL}?passphrase=secret`)).toThrow(
    expect.objectContaining({message: expect.not.stringContaining('secret')}),
  );
});

test('keeps an invisible character after the link out of the passphrase', () => {
  const link = 'srt://studio.example.com:9000?passphrase=example-pass-01\u200B';

  expect(parseSrtUrl(link).passphrase).toBe('example-pass-01');
});
