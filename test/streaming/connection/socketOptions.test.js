import {toSocketOptions} from '../../../src/streaming/connection/socketOptions';
import {buildEndpoint} from '../../fakes/builders';

test('omits an unset stream ID and passphrase', () => {
  expect(toSocketOptions(buildEndpoint())).toStrictEqual({
    host: 'studio.example.com',
    port: 9000,
    latencyMs: 120,
    pbKeyLen: 16,
  });
});

test('replaces every {slot} by 1', () => {
  const endpoint = buildEndpoint({streamId: 'guest{slot}/cam{slot}'});

  expect(toSocketOptions(endpoint).streamId).toBe('guest1/cam1');
});

test('keeps an access-control stream ID as typed', () => {
  const streamId = '#!::r=live/a,m=request';

  expect(toSocketOptions(buildEndpoint({streamId})).streamId).toBe(streamId);
});
