import {captureState, expect, simulateDevice, test} from './support/fixtures';

let page;

const pressButton = name => page.getByRole('button', {name, exact: true}).click();
const scrollToTop = locator => () => locator.evaluate(element => element.scrollIntoView());

async function pasteLink(link) {
  await simulateDevice(page, 'setClipboardText', link);
  await pressButton('Paste link');
}

test.beforeEach(async ({openPhone}) => {
  page = await openPhone();
  await pressButton('New profile');
  await page.getByLabel('Name').fill('Evening news');
});

test('modes', async () => {
  await captureState(page, 'streamer');

  await page.getByLabel('Resolution').selectOption('480p');
  await captureState(page, 'bitrate-above-cap', {
    prepare: scrollToTop(page.getByRole('heading', {name: 'Video'})),
  });

  await page.getByRole('radio', {name: 'Duplex'}).click();
  await captureState(page, 'duplex', {
    prepare: scrollToTop(page.getByLabel('Latency', {exact: true})),
  });

  await page.getByRole('radio', {name: 'Player'}).click();
  await page.getByRole('radio', {name: 'Listener'}).click();
  await captureState(page, 'player');
});

test('errors', async () => {
  await page.getByLabel('Host').fill('studio.example.com');
  await page.getByLabel('Port', {exact: true}).fill('70000');
  await page.getByLabel('Passphrase', {exact: true}).fill('short');
  await pressButton('Save');
  await captureState(page, 'inline-errors');

  await pasteLink('srt://studio.example.com:9000?mode=rendezvous');
  await captureState(page, 'bad-link');

  await pressButton('Back');
  await captureState(page, 'discard-confirmation');
});

test('connection test', async ({fakeSrt}) => {
  await pasteLink(
    `srt://${fakeSrt.host}:${fakeSrt.port}?streamid=publish:news&passphrase=${fakeSrt.passphrase}`,
  );
  await captureState(page, 'imported-link');

  const runTest = async (mode, expectedText) => {
    if (await page.getByRole('button', {name: 'Done'}).isVisible()) {
      await pressButton('Done');
    }
    fakeSrt.setMode(mode);
    await pressButton('Test connection');
    await expect(page.getByText(expectedText)).toBeVisible();
  };

  await runTest('accept', 'Connected');
  await captureState(page, 'test-passed');
  await runTest('wrongPassphrase', 'Passphrase mismatch');
  await captureState(page, 'test-failed');
  await captureState(page, 'testing', {prepare: () => runTest('drop', 'Testing…')});
});
