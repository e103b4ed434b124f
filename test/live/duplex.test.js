import {buildEndpoint, buildProfile} from '../fakes/builders';
import {
  advanceTime,
  CONNECT_MS,
  enableFakeTimers,
  openBroadcast,
  openLiveBroadcast,
} from './broadcastFixtures';

enableFakeTimers();

const profile = buildProfile({mode: 'duplex'});

const failReturnFeed = engine => engine.receivers[0].callbacks.onCodecFailure('decoder failed');

test('the return plays before Go Live', async () => {
  const {getRunState, getReturnState} = await openBroadcast({profile});

  expect([getRunState(), getReturnState()]).toEqual(['idle', 'live']);
});

test('the return continues after Stop', async () => {
  const {broadcast, getReturnState} = await openLiveBroadcast({profile});

  broadcast.stop();

  expect(getReturnState()).toBe('live');
});

test('a failed return does not stop sending', async () => {
  const {engine, getRunState, getReturnState} = await openLiveBroadcast({profile});

  failReturnFeed(engine);

  expect([getRunState(), getReturnState()]).toEqual(['live', 'error']);
});

test('Go Live restarts a failed return', async () => {
  const {broadcast, engine, getReturnState} = await openBroadcast({profile});
  failReturnFeed(engine);

  await broadcast.start();
  await advanceTime(CONNECT_MS);

  expect(getReturnState()).toBe('live');
});

test('an encrypted return connects only once its passphrase arrives', async () => {
  const inbound = buildEndpoint({port: 9100, hasPassphrase: true});
  const {broadcast, engine} = await openBroadcast({profile: {...profile, inbound}});

  broadcast.setEndpoints({
    outbound: profile.outbound,
    inbound: {...inbound, passphrase: 'studio-return'},
  });

  expect(engine.connections.map(({options}) => options.passphrase)).toEqual(['studio-return']);
});

test('field scenario: Duplex on the loudspeaker cancels the echo', async () => {
  const {services, sender} = await openLiveBroadcast({profile});

  services.deviceStatus.update({isLoudspeakerActive: true});

  expect(sender.isEchoCancellationEnabled).toBe(true);
});

test('headphones end echo cancellation', async () => {
  const {services, sender} = await openLiveBroadcast({profile});
  services.deviceStatus.update({isLoudspeakerActive: true});

  services.deviceStatus.update({isLoudspeakerActive: false});

  expect(sender.isEchoCancellationEnabled).toBe(false);
});

test('a Streamer never cancels echo', async () => {
  const {services, sender} = await openLiveBroadcast();

  services.deviceStatus.update({isLoudspeakerActive: true});

  expect(sender.isEchoCancellationEnabled).toBe(false);
});
