import {swipeLeft} from '../../test/e2e/support/swipeLeft';
import {captureState, expect, simulateDevice, test} from './support/fixtures';

test('no profiles', async ({openPhone}) => {
  const page = await openPhone();
  await expect(page.getByText('No profiles yet')).toBeVisible();
  await captureState(page, 'empty');

  await page.getByRole('button', {name: 'Import a link or QR code'}).click();
  await captureState(page, 'import');
});

test('loading', async ({openPhone}) => {
  const page = await openPhone({isStorageStalled: true});
  await expect(page.getByRole('progressbar', {name: 'Loading profiles'})).toBeVisible();
  await captureState(page, 'loading');
});

test('saved profiles', async ({openPhone, sampleProfiles}) => {
  const page = await openPhone({profiles: Object.values(sampleProfiles)});
  const row = page.getByRole('button', {name: sampleProfiles.streamer.name, exact: true});
  await expect(row).toBeVisible();
  await captureState(page, 'list');

  await swipeLeft(row);
  await captureState(page, 'swiped-row');

  await page.getByRole('button', {name: 'Delete'}).click();
  await captureState(page, 'delete-confirmation');
  await page.getByRole('button', {name: 'Cancel'}).click();

  await page.getByRole('button', {name: `Options for ${sampleProfiles.streamer.name}`}).click();
  await captureState(page, 'row-menu');
  await page.getByRole('button', {name: 'Dismiss'}).click();

  await simulateDevice(page, 'setOnline', false);
  await captureState(page, 'offline');
});

test('long names', async ({openPhone, sampleProfiles: {duplex, player}}) => {
  const outbound = {...duplex.outbound, host: 'contribution-ingest.eu-west.broadcast.example.com'};
  const inbound = {...player.inbound, host: '2001:db8:85a3::8a2e:370:7334', callMode: 'listener'};
  const page = await openPhone({
    profiles: [
      {...duplex, name: 'Championship final, north touchline cam2', outbound},
      {...player, name: 'W'.repeat(40), inbound},
    ],
  });
  await captureState(page, 'long-names');
});
