import {ApiError} from '../../src/api/ApiError';
import {createEventHandler} from './sessions/createEventHandler';
import {createFakeSocket} from './sessions/createFakeSocket';
import {createServerState} from './sessions/createServerState';
import {createSessionRoutes} from './sessions/createSessionRoutes';

/** An in-memory version of the server's session routes and realtime events. */
export function createFakeSessionServer() {
  const state = createServerState();
  const nextErrorCodesByEvent = new Map();
  const handleEvent = createEventHandler(state, nextErrorCodesByEvent);
  const interceptorsByMethod = new Map();
  let latestApiUser = null;

  async function callRoute(methodName, route, parameters) {
    await interceptorsByMethod.get(methodName)?.();
    if (!state.isReachable) {
      throw new ApiError({code: 'NETWORK_ERROR'});
    }
    return route(...parameters);
  }

  function createApiForUser(user) {
    return Object.fromEntries(
      Object.entries(createSessionRoutes(state, user)).map(([methodName, route]) => [
        methodName,
        (...parameters) => callRoute(methodName, route, parameters),
      ]),
    );
  }

  function createSocketForUser(user) {
    const connection = createFakeSocket({user, handleEvent, isReachable: () => state.isReachable});
    state.connections.push(connection);
    return connection.socket;
  }

  const getConnection = userId => state.connections.findLast(({user}) => user.id === userId);

  return {
    createApiForUser,
    createSocketForUser,

    createSessionApi(user) {
      latestApiUser = user ?? latestApiUser;
      return createApiForUser(user);
    },

    /** The app's socket belongs to the user of the latest `createSessionApi` call. */
    createSocket: () => createSocketForUser(latestApiUser),

    /** While false, requests fail and sockets are closed. Sockets reconnect when it turns true. */
    setReachable(isReachable) {
      state.isReachable = isReachable;
      state.connections.forEach(connection =>
        isReachable ? connection.open() : connection.close('transport close'),
      );
    },

    failNextRequest(methodName, code) {
      interceptorsByMethod.set(methodName, () => {
        interceptorsByMethod.delete(methodName);
        throw new ApiError({code});
      });
    },

    failNextEvent: (eventName, code) => nextErrorCodesByEvent.set(eventName, code),

    /** Returns the function that lets the requests continue. */
    blockRequests(methodName) {
      let unblock;
      const unblocked = new Promise(resolve => (unblock = resolve));
      interceptorsByMethod.set(methodName, () => unblocked);
      return unblock;
    },

    stallSocket: userId => getConnection(userId).stall(),
    revokeSocket: userId => getConnection(userId).close('io server disconnect'),
    expireSession: sessionId => state.endSession(state.getRecord(sessionId), 'expired'),
    getRecord: state.getRecord,

    updateParticipant: (sessionId, userId, changes) =>
      state.updateParticipant(state.getRecord(sessionId), userId, changes),
  };
}
