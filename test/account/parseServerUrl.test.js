import {parseServerUrl} from '../../src/account/parseServerUrl';

const RELEASE_CONFIG = {isHttpAllowed: false};

test.each(['live.example.com', ' HTTPS://Live.Example.com/ ', '"https://live.example.com:443"'])(
  'normalizes %j',
  text => {
    expect(parseServerUrl(text, RELEASE_CONFIG)).toEqual({serverUrl: 'https://live.example.com'});
  },
);

test('keeps a port and a path', () => {
  expect(parseServerUrl('example.com:8443/Cueline/', RELEASE_CONFIG)).toEqual({
    serverUrl: 'https://example.com:8443/Cueline',
  });
});

test.each(['', 'two words', 'ftp://example.com', 'example.com:70000', 'dana@example.com'])(
  'rejects %j',
  text => {
    expect(parseServerUrl(text, RELEASE_CONFIG)).toEqual({errorCode: 'INVALID_SERVER_URL'});
  },
);

test('rejects HTTP in a release build', () => {
  expect(parseServerUrl('http://example.com', RELEASE_CONFIG)).toEqual({
    errorCode: 'HTTPS_REQUIRED',
  });
});

test('accepts HTTP in a debug build', () => {
  expect(parseServerUrl('http://localhost:3000', {isHttpAllowed: true})).toEqual({
    serverUrl: 'http://localhost:3000',
  });
});

test('takes the server from a pasted invite link', () => {
  expect(parseServerUrl('https://live.example.com/join/K7M4QX', {isHttpAllowed: false})).toEqual({
    serverUrl: 'https://live.example.com',
  });
});
