import {createAccount} from '../../src/account/createAccount';
import {getOwnerKey} from '../../src/utils/ownerKeys';
import {buildUser} from '../fakes/builders';
import {MAILED_CODE} from '../fakes/createFakeBackend';
import {createFakeServices} from '../fakes/createFakeServices';

const OTHER_SERVER_URL = 'https://other.example.com';

let services;
let account;

async function openAccount() {
  account = createAccount(services);
  await account.load();
  return account.store.getSnapshot();
}

const signIn = () => account.signInWithCode('dana@example.com', MAILED_CODE);

beforeEach(async () => {
  services = createFakeServices();
  await openAccount();
});

test('restores the user after a restart', async () => {
  const {user, token} = await signIn();

  expect(await openAccount()).toMatchObject({user, token});
});

test('keeps the token out of storage', async () => {
  const {token} = await signIn();

  expect([...services.storage.items.values()]).toEqual([expect.not.stringContaining(token)]);
});

test('is signed out after a reinstallation that kept the Keychain', async () => {
  await signIn();
  services.storage.items.clear();

  expect((await openAccount()).user).toBeNull();
});

test('revokes the token on sign-out', async () => {
  const {token} = await signIn();

  await account.signOut();

  expect(services.backend.getRequests('logOut')).toMatchObject([{token}]);
});

test('signs out while the server is unreachable', async () => {
  await signIn();
  services.backend.setReachable(false);

  await account.signOut();

  expect(await openAccount()).toMatchObject({user: null, token: null});
});

test('sends no token to another server', async () => {
  await signIn();

  await account.changeServer(OTHER_SERVER_URL);
  await (await openAccount()).api.getHealth();

  expect(
    services.backend.requests.filter(({serverUrl}) => serverUrl === OTHER_SERVER_URL),
  ).toMatchObject([{token: null}]);
});

test('keeps a token with its server when the default server changes', async () => {
  const {serverUrl, token} = await signIn();
  services.config.defaultServerUrl = OTHER_SERVER_URL;

  expect(await openAccount()).toMatchObject({serverUrl, token});
});

test('ignores a 401 for an earlier token', async () => {
  const {api: earlierApi} = await signIn();
  await account.signOut();
  await signIn();

  await expect(earlierApi.getMe()).rejects.toMatchObject({status: 401});

  expect(account.store.getSnapshot().isTokenRevoked).toBe(false);
});

test('removes the secrets of an anonymous guest on sign-out', async () => {
  const {user} = await account.signInAsGuest();
  await services.secretStore.setSecret(getOwnerKey(user.id, 'session'), 'example-pass-01');

  await account.signOut();

  expect(await services.secretStore.listKeys()).toEqual([]);
});

test('keeps the data of other users when an account is deleted', async () => {
  const otherKey = getOwnerKey('another-user', 'profiles/1');
  await services.secretStore.setSecret(otherKey, 'example-pass-01');
  await signIn();

  await account.deleteAccount();

  expect(await services.secretStore.listKeys()).toEqual([otherKey]);
});

test('keeps the chosen server when the token cannot be read', async () => {
  await account.changeServer(OTHER_SERVER_URL);
  await signIn();
  jest.spyOn(services.secretStore, 'getSecret').mockRejectedValue(new Error('decryption failed'));

  expect(await openAccount()).toMatchObject({serverUrl: OTHER_SERVER_URL, user: null});
});

describe('a late response', () => {
  /** Returns the function that answers the next call of the client method `methodName`. */
  function deferResponse(methodName) {
    let sendResponse;
    const response = new Promise(resolve => (sendResponse = resolve));
    services.backend.setNextResponse(methodName, () => response);
    return sendResponse;
  }

  test.each([
    ['a guest who joined', () => account.signInAsGuest()],
    ['a server that was chosen', () => account.changeServer(OTHER_SERVER_URL)],
  ])('to a sign-in does not replace %s meanwhile', async (_title, changeAccount) => {
    const sendResponse = deferResponse('verifyCode');
    const pendingSignIn = signIn();
    await changeAccount();
    const expected = account.store.getSnapshot();

    sendResponse(services.backend.issueToken(buildUser()));

    await expect(pendingSignIn).rejects.toMatchObject({code: 'ACCOUNT_CHANGED'});
    expect(account.store.getSnapshot()).toBe(expected);
  });

  test('to a name change does not store the token again during a sign-out', async () => {
    const {user} = await signIn();
    const sendResponse = deferResponse('updateMe');
    const pendingChange = account.setDisplayName('Dana Reyes');
    jest.spyOn(services.storage, 'setItem').mockImplementationOnce(() => {
      sendResponse(user);
      return new Promise(setImmediate);
    });

    await Promise.all([account.signOut(), pendingChange]);

    expect(await services.secretStore.listKeys()).toEqual([]);
  });

  test('to a deletion does not sign out the next user', async () => {
    await signIn();
    const sendResponse = deferResponse('deleteMe');
    const pendingDeletion = account.deleteAccount();
    await account.signOut();
    const {user} = await account.signInAsGuest();

    sendResponse();
    await pendingDeletion;

    expect(account.store.getSnapshot().user).toBe(user);
  });
});

test('backs up an unreadable account record', async () => {
  await services.storage.setItem('account', '{"format');
  await openAccount();

  await signIn();

  expect(await services.storage.getItem('account.unreadable')).toBe('{"format');
});

describe('after a deletion request that got no response', () => {
  let secretKey;

  async function revokeToken() {
    account.reportUnauthorized();
    await account.signOut();
  }

  beforeEach(async () => {
    secretKey = getOwnerKey((await signIn()).user.id, 'profiles/1');
    await services.secretStore.setSecret(secretKey, 'example-pass-01');
    services.backend.failNextRequest('deleteMe', {code: 'NETWORK_ERROR'});
    await Promise.allSettled([account.deleteAccount()]);
  });

  test('a revoked token completes the deletion on the phone', async () => {
    await revokeToken();

    expect(await services.secretStore.listKeys()).toEqual([]);
  });

  test('the data is kept once the server has confirmed that the account exists', async () => {
    await account.setDisplayName('Dana');

    await revokeToken();

    expect(await services.secretStore.listKeys()).toEqual([secretKey]);
  });
});
