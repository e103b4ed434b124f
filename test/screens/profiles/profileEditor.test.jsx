import {fireEvent, screen} from '@testing-library/react-native';
import {createProfileRepository} from '../../../src/profiles/createProfileRepository';
import {buildEndpoint, buildProfile, buildUser} from '../../fakes/builders';
import {advanceTime, renderApp} from '../../renderApp';
import {
  chooseSegment,
  fillField,
  pickOption,
  pressButton,
  pressSheetButton,
  releaseSlider,
  toggleSwitch,
} from '../../userActions';

let services;

async function readSavedProfiles() {
  const repository = createProfileRepository(services, buildUser().id);
  await repository.load();
  return Promise.all(
    repository.store
      .getSnapshot()
      .profiles.map(({id}) => repository.loadProfileWithPassphrases(id)),
  );
}

describe('a new profile', () => {
  beforeEach(async () => {
    ({services} = await renderApp());
    await pressButton('New profile');
    await fillField('Name', ' Stadium ');
    await fillField('Host', ' ingest.example.com ');
    await fillField('Port', '8890');
  });

  test('acceptance check 2: port 70000 and a short passphrase show errors and save nothing', async () => {
    await fillField('Port', '70000');
    await fillField('Passphrase', 'short');
    await pressButton('Save');

    expect(screen.getByText('Use 1–65535')).toBeOnTheScreen();
    expect(screen.getByText('Leave empty or use 10–79 characters')).toBeOnTheScreen();
    expect(await readSavedProfiles()).toEqual([]);
  });

  test('shows an error once its field loses focus', async () => {
    await fillField('Latency', '9');
    expect(screen.queryByRole('alert')).toBeNull();

    fireEvent(screen.getByLabelText('Latency'), 'blur');

    expect(screen.getByRole('alert')).toHaveTextContent('Use 20–8000 ms');
  });

  test('appears on Profiles after Save', async () => {
    await pressButton('Save');

    expect(screen.getByRole('button', {name: 'Stadium'})).toBeOnTheScreen();
  });

  test('is saved once by a double tap', async () => {
    const saveButton = screen.getByRole('button', {name: 'Save'});
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(0);

    expect(await readSavedProfiles()).toHaveLength(1);
  });

  test('saves its video and audio settings', async () => {
    await pickOption('Codec', 'HEVC');
    await pickOption('Resolution', '1080p');
    await pickOption('Keyframe interval', '4 s');
    await pickOption('Sample rate', '44.1 kHz');
    await releaseSlider('Video bitrate', 8000);
    await toggleSwitch('Adaptive bitrate');
    await pressButton('Save');

    expect(await readSavedProfiles()).toMatchObject([
      {
        video: {
          codec: 'hevc',
          resolution: '1080p',
          keyframeSec: 4,
          bitrateKbps: 8000,
          isAdaptiveBitrateEnabled: false,
        },
        audio: {sampleRate: 44100},
      },
    ]);
  });

  test('warns of a bitrate above the cap of its resolution', async () => {
    await releaseSlider('Video bitrate', 9000);

    expect(screen.getByText(/720p is capped at 6000 kbps/)).toBeOnTheScreen();
  });

  test('needs a return endpoint in Duplex mode', async () => {
    await chooseSegment('Duplex');
    await pressButton('Save');

    expect(screen.getByText('Enter a host')).toBeOnTheScreen();
  });

  test('saves both endpoints in Duplex mode', async () => {
    await chooseSegment('Duplex');
    await fillField('Return: Host', 'return.example.com');
    await fillField('Return: Port', '9100');
    await pressButton('Save');

    expect(await readSavedProfiles()).toMatchObject([
      {
        outbound: {host: 'ingest.example.com', port: 8890},
        inbound: {host: 'return.example.com', port: 9100},
      },
    ]);
  });

  test('plays from the typed address in Player mode', async () => {
    await chooseSegment('Player');
    await pressButton('Save');

    expect(await readSavedProfiles()).toMatchObject([{outbound: null, inbound: {port: 8890}}]);
  });

  test('keeps its text when saving fails', async () => {
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk full'));

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(screen.getByLabelText('Port')).toHaveDisplayValue('8890');
  });

  test('keeps its text when the user declines to discard it', async () => {
    await pressButton('Back');
    await pressSheetButton('Keep editing');

    expect(screen.getByLabelText('Port')).toHaveDisplayValue('8890');
  });

  test('is discarded after confirmation', async () => {
    await pressButton('Back');
    await pressSheetButton('Discard');

    expect(screen.getByText('No profiles yet')).toBeOnTheScreen();
  });
});

describe('an encrypted profile', () => {
  const profile = buildProfile({outbound: buildEndpoint({passphrase: 'example-pass-01'})});

  async function openEditor() {
    await pressButton(`Options for ${profile.name}`);
    await pressSheetButton('Edit');
  }

  beforeEach(async () => {
    ({services} = await renderApp({profiles: [profile]}));
  });

  test('keeps its passphrase through an edit', async () => {
    await openEditor();
    await fillField('Port', '9001');
    await pressButton('Save');

    expect(await readSavedProfiles()).toMatchObject([
      {outbound: {...profile.outbound, port: 9001}},
    ]);
  });

  test('becomes unencrypted when its passphrase is cleared', async () => {
    await openEditor();
    await fillField('Passphrase', '');
    await pressButton('Save');

    expect(await readSavedProfiles()).toMatchObject([{outbound: {hasPassphrase: false}}]);
  });

  test('still requires a lost passphrase after Save', async () => {
    services.secretStore.items.clear();
    await openEditor();
    await pressButton('Save');

    expect(await readSavedProfiles()).toMatchObject([{outbound: {hasPassphrase: true}}]);
  });
});
