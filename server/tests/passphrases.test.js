const {buildEncryptedPassphrases, generatePublicKey} = require('./support/builders');
const {
  connectHostAndGuest,
  connectParticipant,
  createGuest,
  joinSession,
  putPassphrases,
  requestJoin,
  waitForParticipant,
} = require('./support/flows');
const {buildRefusal} = require('./support/refusals');

let host;
let guest;
let passphrases;

beforeEach(async () => {
  ({host, guest} = await connectHostAndGuest());
  passphrases = buildEncryptedPassphrases({recipientPublicKey: guest.publicKey});
});

async function listPassphrasesAfterHello() {
  const {socket} = await connectParticipant(guest);
  return socket.listEvents('passphrases:update');
}

test("the operator sees a new guest's public key, without ciphertext", async () => {
  const publicKey = generatePublicKey();

  const {body} = await requestJoin(await createGuest(), host.session.code, {publicKey});

  expect(await waitForParticipant(host, body.participant)).toMatchObject({
    publicKey,
    hasEncryptedPassphrases: false,
  });
});

test('a connected guest receives the ciphertext', async () => {
  await putPassphrases(host, guest, passphrases);

  expect(await guest.socket.waitForEvent('passphrases:update')).toEqual({
    sessionId: host.sessionId,
    ...passphrases,
  });
});

test('another guest does not receive it', async () => {
  const {socket} = await connectParticipant(await joinSession(host));

  await putPassphrases(host, guest, passphrases);

  await socket.flushEvents();
  expect(socket.listEvents('passphrases:update')).toEqual([]);
});

test('hello repeats it', async () => {
  await putPassphrases(host, guest, passphrases);

  expect(await listPassphrasesAfterHello()).toMatchObject([passphrases]);
});

test('rejoining with the same key keeps it', async () => {
  await putPassphrases(host, guest, passphrases);

  const {body} = await requestJoin(guest, host.session.code, {publicKey: guest.publicKey});

  expect(body.participant.hasEncryptedPassphrases).toBe(true);
});

test('rejoining with a new key clears it', async () => {
  await putPassphrases(host, guest, passphrases);

  await requestJoin(guest, host.session.code, {publicKey: generatePublicKey()});

  expect(await listPassphrasesAfterHello()).toEqual([]);
});

test('ciphertext for a replaced key is refused', async () => {
  await requestJoin(guest, host.session.code, {publicKey: generatePublicKey()});

  const response = await putPassphrases(host, guest, passphrases);

  expect(response).toMatchObject(buildRefusal(409, 'PUBLIC_KEY_CHANGED'));
});
