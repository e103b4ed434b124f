import {validateEndpoint, validateProfile} from '../../src/profiles/profileSchema';
import {buildEndpoint, buildProfile, buildVideoConfig} from '../fakes/builders';

const validateFields = fields => validateEndpoint(buildEndpoint(fields));

test.each([
  ['port', 1],
  ['port', 65535],
  ['latencyMs', 20],
  ['latencyMs', 8000],
  ['passphrase', 'x'.repeat(10)],
  ['passphrase', 'x'.repeat(79)],
  ['streamId', 'x'.repeat(512)],
])('accepts %s at its limit (%#)', (field, value) => {
  expect(validateFields({[field]: value}).errorCodes).toBeNull();
});

test.each([
  ['port', 0],
  ['port', 65536],
  ['port', '90.5'],
  ['latencyMs', 19],
  ['latencyMs', 8001],
  ['passphrase', 'x'.repeat(9)],
  ['passphrase', 'x'.repeat(80)],
  ['streamId', 'x'.repeat(513)],
  ['host', 'example.com:9000'],
  ['host', 'srt://example.com'],
  ['host', '192.0.2.300'],
  ['host', 'studio one'],
])('rejects an invalid %s (%#)', (field, value) => {
  expect(validateFields({[field]: value}).errorCodes).toEqual({[field]: 'INVALID'});
});

test('counts a passphrase in UTF-8 bytes', () => {
  expect(validateFields({passphrase: 'é'.repeat(40)}).errorCodes).toEqual({
    passphrase: 'TOO_MANY_BYTES',
  });
});

test.each([
  ['host', ' "studio.example.com" ', 'studio.example.com'],
  ['host', '[2001:db8::10]', '2001:db8::10'],
  ['port', ' 9000 ', 9000],
  ['passphrase', '', null],
  ['passphrase', ' with spaces ', ' with spaces '],
  ['streamId', ' Cam 1 ', ' Cam 1 '],
])('reads %s %j as %j', (field, text, expected) => {
  expect(validateFields({[field]: text}).value[field]).toBe(expected);
});

test('requires a host for a caller', () => {
  expect(validateFields({host: ' '}).errorCodes).toEqual({host: 'REQUIRED'});
});

test('binds a listener without a host to every interface', () => {
  expect(validateFields({host: '', callMode: 'listener'}).value.host).toBe('0.0.0.0');
});

test.each([299, 20001])('rejects a bitrate of %d kbps', bitrateKbps => {
  const profile = buildProfile({video: buildVideoConfig({bitrateKbps})});

  expect(validateProfile(profile).errorCodes).toEqual({'video.bitrateKbps': 'INVALID'});
});

test('rejects a name of 41 characters', () => {
  expect(validateProfile(buildProfile({name: 'x'.repeat(41)})).errorCodes).toEqual({
    name: 'INVALID',
  });
});

test('replaces the tabs and line breaks in a name, which the server refuses', () => {
  expect(validateProfile(buildProfile({name: 'Studio\tA\r\nnews'})).value.name).toBe(
    'Studio A news',
  );
});

test('requires both endpoints in a Duplex profile', () => {
  expect(validateProfile(buildProfile({mode: 'duplex', inbound: null})).errorCodes).toEqual({
    inbound: 'INVALID',
  });
});

test('allows only an inbound endpoint in a Player profile', () => {
  const profile = buildProfile({mode: 'player', outbound: buildEndpoint()});

  expect(validateProfile(profile).errorCodes).toEqual({outbound: 'INVALID'});
});
