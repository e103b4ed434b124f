import {screen} from '@testing-library/react-native';
import {renderApp} from '../../renderApp';
import {fillField, pressButton, pressSheetButton, scanQrCode} from '../../userActions';

const LINK =
  'srt://ingest.example.com:8890?streamid=publish:news&passphrase=example-pass-01&latency=500000';
const LINK_FIELDS = {
  Host: 'ingest.example.com',
  Port: '8890',
  'Stream ID': 'publish:news',
  Passphrase: 'example-pass-01',
  Latency: '500',
};

let services;

async function readEndpointFields() {
  await screen.findByLabelText('Host');
  return Object.fromEntries(
    Object.keys(LINK_FIELDS).map(label => [label, screen.getByLabelText(label).props.value]),
  );
}

async function importLink(link) {
  await fillField('SRT link', link);
  await pressSheetButton('Import');
}

beforeEach(async () => {
  ({services} = await renderApp());
});

describe('on Profiles', () => {
  beforeEach(() => pressButton('Import a link or QR code'));

  test('a link opens the editor, filled in', async () => {
    await importLink(LINK);

    expect(await readEndpointFields()).toEqual(LINK_FIELDS);
  });

  test('a QR code opens the editor, filled in', async () => {
    await pressButton('Scan QR code');
    await scanQrCode(LINK);

    expect(await readEndpointFields()).toEqual(LINK_FIELDS);
  });

  test('a link that reads a feed becomes a Player profile', async () => {
    await importLink('srt://ingest.example.com:8890?streamid=read:news');

    expect(screen.getByRole('radio', {name: 'Player'})).toBeChecked();
  });

  test('a bad link names its cause', async () => {
    await importLink('srt://ingest.example.com:70000');

    expect(screen.getByRole('alert')).toHaveTextContent('Check the link’s port. Use 1–65535.');
  });

  test('the scanner offers the device settings when the camera is denied', async () => {
    services.permissions.statuses.camera = 'denied';

    await pressButton('Scan QR code');
    await pressButton('Open device settings');

    expect(services.permissions.openSettings).toHaveBeenCalled();
  });
});

test('a link pasted into Host fills the endpoint', async () => {
  await pressButton('New profile');

  await fillField('Host', LINK);

  expect(await readEndpointFields()).toEqual(LINK_FIELDS);
});

describe('in the editor', () => {
  beforeEach(async () => {
    await pressButton('New profile');
    services.clipboard.setText(LINK);
    await pressButton('Paste link');
  });

  test('a pasted link fills the endpoint', async () => {
    expect(await readEndpointFields()).toEqual(LINK_FIELDS);
  });

  test('a bad link leaves the fields as they were', async () => {
    await pressButton('Scan');
    await scanQrCode('rtmp://ingest.example.com/live');

    expect(screen.getByRole('alert')).toHaveTextContent(/isn’t an SRT link/);
    expect(await readEndpointFields()).toEqual(LINK_FIELDS);
  });
});
