import {screen} from '@testing-library/react-native';
import {buildProfile} from '../../fakes/builders';
import {advanceTime, renderApp} from '../../renderApp';
import {chooseSegment, fillField, pressButton} from '../../userActions';

describe('with a host and a port', () => {
  let engine;

  beforeEach(async () => {
    ({engine} = (await renderApp()).services);
    await pressButton('New profile');
    await fillField('Host', '192.0.2.10');
    await fillField('Port', '9000');
  });

  test('shows progress until the peer answers', async () => {
    engine.peer.setMode('drop');

    await pressButton('Test connection');

    expect(screen.getByText('Testing…')).toBeOnTheScreen();
  });

  test('reports the negotiated latency', async () => {
    engine.peer.update({latencyMs: 2000});

    await pressButton('Test connection');

    expect(await screen.findByText(/agreed latency is 2000 ms/)).toBeOnTheScreen();
  });

  test('reports a wrong passphrase', async () => {
    engine.peer.setMode('wrongPassphrase');

    await pressButton('Test connection');

    expect(await screen.findByText('Passphrase mismatch')).toBeOnTheScreen();
  });

  test('tests the bind of a listener', async () => {
    await chooseSegment('Listener');
    await pressButton('Test connection');

    expect(await screen.findByText('Port 9000 is free.')).toBeOnTheScreen();
  });
});

test('is disabled while a stream runs', async () => {
  const profile = buildProfile({mode: 'player'});
  await renderApp({profiles: [profile]});
  await pressButton(profile.name);
  await advanceTime(1000);

  await pressButton('Profiles');
  await pressButton('New profile');

  expect(screen.getByRole('button', {name: 'Test connection'})).toBeDisabled();
});
