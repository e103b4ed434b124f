import {ApiError} from '../../src/api/ApiError';
import {buildUser} from './builders';
import {createFakeSessionServer} from './createFakeSessionServer';

export const MAILED_CODE = '482913';

export const GUEST_USER = buildUser({
  id: '33333333-3333-4333-8333-333333333333',
  email: null,
  isAnonymous: true,
  displayName: 'Guest',
});

/** Stands in for the server behind `services.createApiClient`. `requests` records every call. */
export function createFakeBackend() {
  const sessionServer = createFakeSessionServer();
  const usersByToken = new Map();
  const nextResponses = new Map();
  const requests = [];
  let tokenCount = 0;
  let isReachable = true;

  function issueToken(user) {
    tokenCount += 1;
    const token = `token-${tokenCount}`;
    usersByToken.set(token, user);
    return {token, user};
  }

  const publicRoutes = {
    getHealth: () => ({status: 'ok'}),
    requestCode: () => undefined,
    sendDiagnostics: () => undefined,
    createGuest: () => issueToken(GUEST_USER),
    verifyCode(email, code) {
      if (code !== MAILED_CODE) {
        throw new ApiError({code: 'INVALID_CODE', status: 401});
      }
      return issueToken(buildUser({email}));
    },
  };

  const createPrivateRoutes = token => ({
    ...sessionServer.createSessionApi(usersByToken.get(token)),
    getMe: () => usersByToken.get(token),
    updateMe: changes =>
      usersByToken.set(token, {...usersByToken.get(token), ...changes}).get(token),
    logOut: () => usersByToken.delete(token),
    deleteMe: () => usersByToken.delete(token),
  });

  function createApiClient({serverUrl, token, onUnauthorized}) {
    const routes = {...publicRoutes, ...createPrivateRoutes(token)};

    async function sendRequest(name, args) {
      requests.push({name, args, serverUrl, token});
      if (!isReachable) {
        throw new ApiError({code: 'NETWORK_ERROR'});
      }
      if (!(name in publicRoutes) && !usersByToken.has(token)) {
        onUnauthorized();
        throw new ApiError({code: 'UNAUTHORIZED', status: 401});
      }
      const getResponse = nextResponses.get(name) ?? routes[name];
      nextResponses.delete(name);
      return getResponse(...args);
    }

    return Object.fromEntries(
      Object.keys(routes).map(name => [name, (...args) => sendRequest(name, args)]),
    );
  }

  return {
    sessionServer,
    requests,
    createApiClient,
    issueToken,
    getRequests: routeName => requests.filter(({name}) => name === routeName),
    revokeTokens: () => usersByToken.clear(),
    setReachable(nextIsReachable) {
      isReachable = nextIsReachable;
    },
    /** Answers the next call of the client method `name` with `getResponse()`. */
    setNextResponse: (name, getResponse) => nextResponses.set(name, getResponse),
    failNextRequest: (name, errorFields) =>
      nextResponses.set(name, () => Promise.reject(new ApiError(errorFields))),
  };
}
