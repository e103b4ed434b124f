import getPort from 'get-port';

import {expect, test} from './support/fixtures';
import {getButton, getStatus, getText, getTextbox} from './support/locators';

const EMAIL = 'solo@example.com';
const GO_LIVE_TIMEOUT_MS = 3000;

const getNonZeroBitrate = page => page.getByLabel(/^Bitrate [0.]*[1-9]/);

async function signInWithMailedCode(page, server) {
  await getTextbox(page, 'E-mail').fill(EMAIL);
  await getButton(page, 'Send code').click();
  await getTextbox(page, 'Sign-in code').fill(await server.readMailedCode(EMAIL));
  await expect(getText(page, 'No profiles yet')).toBeVisible();
}

async function createStreamerProfile(page, {name, outbound}) {
  await getButton(page, 'New profile').last().click();
  await getTextbox(page, 'Name').fill(name);
  await getTextbox(page, 'Host').fill(outbound.host);
  await getTextbox(page, 'Port').fill(String(outbound.port));
  await getTextbox(page, 'Stream ID').fill(outbound.streamId);
  await getTextbox(page, 'Passphrase').fill(outbound.passphrase);
  await getButton(page, 'Save').click();
}

test('acceptance check 3: a new user is Live within 3 s, and Player shows the stream', async ({
  openPhone,
  sampleProfiles: {streamer, player},
  server,
}) => {
  const viewer = await openPhone({profiles: [player]});
  const creator = await openPhone({isSignedIn: false});
  await signInWithMailedCode(creator, server);
  await createStreamerProfile(creator, streamer);
  await getButton(creator, streamer.name).click();

  await getButton(creator, 'Go Live').click();

  await expect(getStatus(creator, 'Live')).toBeVisible({timeout: GO_LIVE_TIMEOUT_MS});
  await expect(getNonZeroBitrate(creator)).toBeVisible();

  await getButton(viewer, player.name).click();

  await expect(getStatus(viewer, 'Live')).toBeVisible();
  await expect(getNonZeroBitrate(viewer)).toBeVisible();
  await expect(getText(viewer, /H\.264 · 720p/)).toBeVisible();
});

test('a Player in listener mode shows a phone that calls it', async ({
  openPhone,
  sampleProfiles: {streamer, player},
}) => {
  const outbound = {...streamer.outbound, port: await getPort(), streamId: null};
  const inbound = {...outbound, callMode: 'listener'};
  const viewer = await openPhone({profiles: [{...player, inbound}]});
  const creator = await openPhone({profiles: [{...streamer, outbound}]});
  await getButton(viewer, player.name).click();
  await getButton(creator, streamer.name).click();

  await getButton(creator, 'Go Live').click();

  await expect(getStatus(viewer, 'Live')).toBeVisible();
});
