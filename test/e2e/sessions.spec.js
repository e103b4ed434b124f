import {
  createSession,
  dragSlider,
  getGuestRow,
  goLive,
  joinAsGuest,
  submitJoinForm,
} from './sessionActions';
import {expect, test} from './support/fixtures';
import {getButton, getByRole, getStatus, getText, getTextbox} from './support/locators';

const GUEST_NAME = 'Mara Okafor';

/** Resolves to both pages, with the guest Live and the operator on their Remote Control. */
async function openLiveSession(openPhone, profile) {
  const operator = await openPhone({profiles: [profile]});
  const code = await createSession(operator, profile.name);
  const guest = await joinAsGuest(openPhone, code, GUEST_NAME);
  await goLive(guest);
  await getGuestRow(operator, GUEST_NAME).click();
  return {operator, guest};
}

/** Appends the text of each request and socket frame between `page` and the server to `messages`. */
function recordServerTraffic(page, serverUrl, messages) {
  const isServerUrl = url => new URL(url).host === new URL(serverUrl).host;
  page.on('request', request => {
    if (isServerUrl(request.url())) {
      messages.push(`${request.url()} ${JSON.stringify(request.headers())} ${request.postData()}`);
    }
  });
  page.on('websocket', socket => {
    if (isServerUrl(socket.url())) {
      socket.on('framesent', ({payload}) => messages.push(String(payload)));
      socket.on('framereceived', ({payload}) => messages.push(String(payload)));
    }
  });
}

function getPublishingStreamIds(fakeSrt) {
  const connections = fakeSrt
    .getConnections()
    .filter(({receivedByteCount}) => receivedByteCount > 0);
  return connections.map(({streamId}) => streamId).sort();
}

test('acceptance check 8: a guest who enters the code is listed within 3 s, with Live preloaded', async ({
  openPhone,
  sampleProfiles,
}) => {
  const operator = await openPhone({profiles: [sampleProfiles.streamer]});
  const code = await createSession(operator, sampleProfiles.streamer.name);
  const guest = await openPhone({isSignedIn: false});
  await getButton(guest, 'Join as guest').click();

  await submitJoinForm(guest, code, GUEST_NAME);

  await expect(getGuestRow(operator, GUEST_NAME)).toBeVisible({timeout: 3000});
  await expect(getText(guest, sampleProfiles.streamer.name)).toBeVisible();
  await expect(getButton(guest, 'Go Live')).toBeEnabled();
});

test('acceptance check 9: a remote change to 25 fps is applied, and telemetry measures it', async ({
  openPhone,
  sampleProfiles,
}) => {
  const {operator} = await openLiveSession(openPhone, sampleProfiles.streamer);

  await getByRole(operator, 'radio', '25').click();

  await expect(getStatus(operator, 'Frame rate: Applied')).toBeVisible();
  await expect(getByRole(operator, 'radio', '25')).toBeChecked();
  await expect(operator.getByLabel('FPS 25', {exact: true})).toBeVisible();
});

test('acceptance check 10: a bitrate change after "Take back control" is rejected', async ({
  openPhone,
  sampleProfiles,
}) => {
  const {operator, guest} = await openLiveSession(openPhone, sampleProfiles.streamer);
  await getButton(guest, 'Take back control').click();

  await dragSlider(operator, 'Bitrate', 0.2);

  await expect(getStatus(operator, 'Bitrate: Rejected')).toBeVisible();
  await expect(getText(operator, 'The guest has taken back control.')).toBeVisible();
  await expect(getText(guest, 'Remote')).toBeHidden();
});

test('field scenario: two guests use one code for encrypted Duplex, and the server never sees the passphrase', async ({
  openPhone,
  sampleProfiles,
  fakeSrt,
  server,
}) => {
  const messages = [];
  const openRecordedPhone = async options => {
    const page = await openPhone(options);
    recordServerTraffic(page, server.url, messages);
    return page;
  };
  const operator = await openRecordedPhone({profiles: [sampleProfiles.duplex]});
  const code = await createSession(operator, sampleProfiles.duplex.name);
  const guests = [
    await joinAsGuest(openRecordedPhone, code.toLowerCase(), GUEST_NAME),
    await joinAsGuest(openRecordedPhone, `${code.slice(0, 3)}-${code.slice(3)}`, 'Jon Lindqvist'),
  ];

  await Promise.all(guests.map(goLive));

  await expect
    .poll(() => getPublishingStreamIds(fakeSrt))
    .toEqual(['publish:guest1', 'publish:guest2']);
  for (const guest of guests) {
    await expect(getButton(guest, 'Enlarge the studio')).toBeVisible();
  }
  const serverData = [...messages, server.getLogText(), await server.dumpDatabase()].join('\n');
  expect(serverData).toContain('passphrases:update');
  for (const encoding of ['utf8', 'base64url', 'hex']) {
    expect(serverData).not.toContain(Buffer.from(fakeSrt.passphrase).toString(encoding));
  }
});

test('a server restart clears the badge, keeps the stream Live, and control returns unaided', async ({
  openPhone,
  sampleProfiles,
  fakeSrt,
  server,
}) => {
  const {operator, guest} = await openLiveSession(openPhone, sampleProfiles.streamer);
  const stateChanges = await getStatus(guest, 'Live').evaluateHandle(chip => {
    const labels = [];
    const observer = new MutationObserver(() => labels.push(chip.ariaLabel));
    observer.observe(chip, {attributeFilter: ['aria-label']});
    return labels;
  });

  await server.stop();
  await expect(getText(guest, 'Remote')).toBeHidden();
  await server.start();
  await expect(getText(guest, 'Remote')).toBeVisible();
  await getButton(operator, 'Mute guest').click();

  await expect(getButton(guest, 'Unmute')).toBeVisible();
  expect(await stateChanges.jsonValue()).toEqual([]);
  expect(fakeSrt.getHandshakeCount()).toBe(1);
});

test('a new guest is Live four taps after opening the invite', async ({
  openPhone,
  sampleProfiles,
  server,
  page,
}) => {
  const operator = await openPhone({profiles: [sampleProfiles.streamer]});
  const code = await createSession(operator, sampleProfiles.streamer.name);
  await page.goto(`${server.url}/join/${code}`);

  // The first tap is on the invite page's button, whose link the system hands to the app.
  const link = await page.locator('a[href^="cueline:"]').getAttribute('href');
  const guest = await openPhone({
    isSignedIn: false,
    link,
    permissions: {camera: 'undetermined', microphone: 'undetermined'},
  });
  await getTextbox(guest, 'Your name').fill(GUEST_NAME);
  await getButton(guest, 'Join').click();
  await getButton(guest, 'Continue').click();
  await getButton(guest, 'Go Live').click();

  await expect(getStatus(guest, 'Live')).toBeVisible();
});
