import getPort from 'get-port';

import {getButton, getStatus} from '../../test/e2e/support/locators';
import {captureState, expect, simulateDevice, test} from './support/fixtures';

const captureLiveState = (page, stateName, options) =>
  captureState(page, stateName, {landscape: true, ...options});

const changeEndpoint = (profile, endpointName, changes) => ({
  ...profile,
  [endpointName]: {...profile[endpointName], ...changes},
});

async function openLive(openPhone, profile, options) {
  const page = await openPhone({profiles: [profile], ...options});
  await getButton(page, profile.name).click();
  return page;
}

async function goLive(page) {
  await getButton(page, 'Go Live').click();
  await expect(page.getByText(/^Target /)).toBeVisible();
}

test('permissions', async ({openPhone, sampleProfiles}) => {
  const permissions = {camera: 'undetermined', microphone: 'undetermined'};
  const page = await openLive(openPhone, sampleProfiles.streamer, {permissions});
  await expect(getButton(page, 'Continue')).toBeVisible();
  await captureLiveState(page, 'permissions-explanation');

  await simulateDevice(page, 'setPermissions', {camera: 'denied', microphone: 'granted'});
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Open device settings')).toBeVisible();
  await captureLiveState(page, 'permissions-denied');
});

test('idle and camera panel', async ({openPhone, sampleProfiles}) => {
  const page = await openLive(openPhone, sampleProfiles.streamer);
  await expect(getButton(page, 'Go Live')).toBeEnabled();
  await captureLiveState(page, 'idle');

  await getButton(page, 'Camera').click();
  await page.mouse.click(170, 220);
  await page.getByRole('switch', {name: 'Lock focus'}).click();
  await page.getByRole('radio', {name: 'Manual'}).click();
  await captureLiveState(page, 'camera-panel');
});

test('live', async ({openPhone, sampleProfiles}) => {
  const page = await openLive(openPhone, sampleProfiles.streamer);
  await goLive(page);
  await getButton(page, 'Mute').click();
  await captureLiveState(page, 'muted');

  await getButton(page, 'Unmute').click();
  await simulateDevice(page, 'setPhoneCall', true);
  await captureLiveState(page, 'phone-call');

  await simulateDevice(page, 'setPhoneCall', false);
  await captureLiveState(page, 'live');

  await getButton(page, 'Close').click();
  await captureLiveState(page, 'leave-confirmation');
});

test('connecting and reconnecting', async ({openPhone, sampleProfiles, fakeSrt}) => {
  const page = await openLive(openPhone, sampleProfiles.streamer);
  await goLive(page);
  fakeSrt.setMode('drop');
  await expect(getStatus(page, 'Reconnecting')).toBeVisible();
  await captureLiveState(page, 'reconnecting');

  await simulateDevice(page, 'setOnline', false);
  await captureLiveState(page, 'no-network');

  await simulateDevice(page, 'setOnline', true);
  await captureLiveState(page, 'connecting', {
    async prepare() {
      await getButton(page, 'Stop').click();
      await getButton(page, 'Go Live').click();
    },
  });
});

test('waiting for a caller, and errors', async ({openPhone, sampleProfiles, fakeSrt}) => {
  const listenOn = port =>
    changeEndpoint(sampleProfiles.streamer, 'outbound', {
      callMode: 'listener',
      host: '0.0.0.0',
      port,
    });
  const page = await openLive(openPhone, listenOn(fakeSrt.port));
  await getButton(page, 'Go Live').click();
  await expect(getStatus(page, 'Error')).toBeVisible();
  await captureLiveState(page, 'error');
  await page.close();

  const listenerPage = await openLive(openPhone, listenOn(await getPort()));
  await getButton(listenerPage, 'Go Live').click();
  await expect(listenerPage.getByText('Waiting for caller')).toBeVisible();
  await captureLiveState(listenerPage, 'waiting-for-caller');
});

test('fallback toast', async ({openPhone, sampleProfiles: {streamer}}) => {
  const page = await openLive(openPhone, {...streamer, video: {...streamer.video, codec: 'hevc'}});
  await goLive(page);
  await captureLiveState(page, 'fallback-toast', {
    async prepare() {
      await getButton(page, 'Stop').click();
      await goLive(page);
    },
  });
});

test('return playing', async ({openPhone, sampleProfiles}) => {
  const page = await openLive(openPhone, sampleProfiles.duplex);
  await goLive(page);
  const returnFeed = getButton(page, 'Enlarge the studio');
  await expect(returnFeed).toBeVisible();
  await captureLiveState(page, 'return-playing');

  await returnFeed.hover();
  await page.mouse.down();
  await page.mouse.move(120, 560, {steps: 8});
  await page.mouse.up();
  await captureLiveState(page, 'return-dragged');

  await returnFeed.click();
  await expect(getButton(page, 'Enlarge your camera')).toBeVisible();
  await captureLiveState(page, 'return-swapped');
});

for (const {stateName, streamId, text} of [
  {stateName: 'return-waiting', streamId: 'read:offline', text: 'Waiting for return'},
  {stateName: 'return-audio-only', streamId: 'read:studio-audio', text: 'Audio only'},
]) {
  test(stateName, async ({openPhone, sampleProfiles}) => {
    const page = await openLive(
      openPhone,
      changeEndpoint(sampleProfiles.duplex, 'inbound', {streamId}),
    );
    await expect(page.getByText(text)).toBeVisible();
    await captureLiveState(page, stateName);
  });
}

test('passphrase mismatch', async ({openPhone, sampleProfiles, fakeSrt}) => {
  fakeSrt.setMode('wrongPassphrase');
  const page = await openLive(openPhone, sampleProfiles.duplex);
  await expect(getButton(page, 'Retry the return feed')).toBeVisible();
  await captureLiveState(page, 'return-failed');

  await getButton(page, 'Go Live').click();
  await expect(getStatus(page, 'Error')).toBeVisible();
  await captureLiveState(page, 'passphrase-mismatch');
});
