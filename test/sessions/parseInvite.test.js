import {parseCodeInput, parseInvite, parseInviteLink} from '../../src/sessions/parseInvite';

const CONFIG = {isHttpAllowed: false};
const SERVER_URL = 'https://live.example.com';

describe('parseInviteLink', () => {
  test.each([
    'https://live.example.com/join/K7M4QX',
    'HTTPS://Live.Example.com:443/JOIN/k7m-4qx/',
    'live.example.com/join/K7M4QX',
    '  "https://live.example.com/join/K7M4QX"\n',
    'Join us here: https://live.example.com/join/K7M4QX. See you!',
    'Link:https://live.example.com/join/K7M4QX?utm_source=mail',
    'cueline://join/K7M4QX?server=https%3A%2F%2Flive.example.com',
    '(cueline://join/k7m4qx?server=https://live.example.com/).',
  ])('reads the code and server of %j', text => {
    expect(parseInviteLink(text, CONFIG)).toEqual({code: 'K7M4QX', serverUrl: SERVER_URL});
  });

  test('keeps the port and base path of the server', () => {
    const {serverUrl} = parseInviteLink('https://example.com:8443/cueline/join/K7M4QX', CONFIG);

    expect(serverUrl).toBe('https://example.com:8443/cueline');
  });

  test('returns a null server for an app link that names none', () => {
    expect(parseInviteLink('cueline://join/K7M4QX', CONFIG).serverUrl).toBeNull();
  });

  test.each([
    ['http://live.example.com/join/K7M4QX', 'INSECURE_INVITE'],
    ['cueline://join/K7M4QX?server=http://live.example.com', 'INSECURE_INVITE'],
    ['https://live.example.com/join/K7M4', 'INVALID_INVITE'],
    ['cueline://join/K7M4QX?server=https://live.example.com@other.example', 'INVALID_INVITE'],
  ])('refuses %s with %s', (text, errorCode) => {
    expect(parseInviteLink(text, CONFIG)).toEqual({errorCode});
  });

  test('returns null for another kind of link', () => {
    expect(parseInviteLink('srt://studio.example.com:9000', CONFIG)).toBeNull();
  });
});

describe('parseInvite', () => {
  test.each([
    'K7M4QX',
    'k7m 4qx',
    '“K7M–4QX”',
    'Your code is K7M4QX, thanks',
    'STREAM CODE: K7M4QX',
  ])('reads the code in %j', text => {
    expect(parseInvite(text, CONFIG)).toEqual({code: 'K7M4QX', serverUrl: null});
  });

  test.each(['', 'https://example.com/menu/ABCDEF', 'see you at noon'])('refuses %j', text => {
    expect(parseInvite(text, CONFIG)).toEqual({errorCode: 'NOT_AN_INVITE'});
  });
});

describe('parseCodeInput', () => {
  test.each([
    ['upper-cases a typed character', 'K7', 'K7m', 'K7M'],
    ['ignores a typed dash', 'K7M', 'K7M-', 'K7M'],
    ['removes a deleted character', 'K7M', 'K7', 'K7'],
    ['ignores a seventh character', 'K7M4QX', 'K7M4QXa', 'K7M4QX'],
    ['replaces the code by a pasted one', 'B3N', 'B3Nk7m-4qx', 'K7M4QX'],
    ['replaces the code by a pasted link', 'B3N', `B3N${SERVER_URL}/join/K7M4QX`, 'K7M4QX'],
  ])('%s', (_title, previousCode, text, expectedCode) => {
    expect(parseCodeInput(text, previousCode, CONFIG).code).toBe(expectedCode);
  });
});
