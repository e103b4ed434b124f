import axios from 'axios';
import axiosRetry from 'axios-retry';
import {ApiError} from './ApiError';

/** @typedef {import('./schema').components['schemas']} Schemas */

const REQUEST_TIMEOUT_MS = 10000;
const RETRY_COUNT = 1;
const NO_CONTENT_STATUS = 204;

function createUnexpectedResponseError({status}) {
  const message = `The response with status ${status} is not an API response`;
  return new ApiError({code: 'UNEXPECTED_RESPONSE', message, status});
}

function toApiError({response, message}) {
  if (!response) {
    return new ApiError({code: 'NETWORK_ERROR', message});
  }
  if (typeof response.data?.code !== 'string') {
    return createUnexpectedResponseError(response);
  }
  return new ApiError({...response.data, status: response.status});
}

/** Captive portals and unrelated sites answer 200 with HTML, which must not pass as a result. */
function getResponseBody(response) {
  if (response.status === NO_CONTENT_STATUS) {
    return undefined;
  }
  if (typeof response.data !== 'object') {
    throw createUnexpectedResponseError(response);
  }
  return response.data;
}

/**
 * Each method resolves to the response body or rejects with an ApiError.
 *
 * @param {object} options
 * @param {string} options.serverUrl
 * @param {string | null} [options.token]
 * @param {() => void} [options.onUnauthorized] Called when the server refuses `token`.
 */
export function createApiClient({serverUrl, token, onUnauthorized}) {
  const http = axios.create({baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS});
  axiosRetry(http, {
    retries: RETRY_COUNT,
    shouldResetTimeout: true,
    retryCondition: ({response}) => !response || response.status >= 500,
  });

  function sendPublicRequest(method, url, data) {
    return http.request({method, url, data}).then(getResponseBody, error => {
      throw toApiError(error);
    });
  }

  function sendRequest(method, url, data, {revokesToken = false} = {}) {
    const headers = token ? {Authorization: `Bearer ${token}`} : {};
    return http.request({method, url, data, headers}).then(getResponseBody, error => {
      const apiError = toApiError(error);
      if (apiError.code === 'UNAUTHORIZED') {
        // The first attempt succeeded and revoked the token, but its response was lost.
        if (revokesToken && error.config['axios-retry'].retryCount > 0) {
          return undefined;
        }
        onUnauthorized?.();
      }
      throw apiError;
    });
  }

  return {
    /** @type {(email: string) => Promise<void>} */
    requestCode: email => sendPublicRequest('post', '/auth/code', {email}),

    /** @type {(email: string, code: string) => Promise<Schemas['Credentials']>} */
    verifyCode: (email, code) => sendPublicRequest('post', '/auth/verify', {email, code}),

    /** @type {() => Promise<Schemas['Credentials']>} */
    createGuest: () => sendPublicRequest('post', '/auth/guest'),

    /** @type {() => Promise<void>} */
    logOut: () => sendRequest('post', '/auth/logout', undefined, {revokesToken: true}),

    /** @type {() => Promise<Schemas['User']>} */
    getMe: () => sendRequest('get', '/me'),

    /** @type {(changes: Schemas['UserChanges']) => Promise<Schemas['User']>} */
    updateMe: changes => sendRequest('patch', '/me', changes),

    /** @type {() => Promise<void>} */
    deleteMe: () => sendRequest('delete', '/me', undefined, {revokesToken: true}),

    /** @type {() => Promise<Schemas['Health']>} */
    getHealth: () => sendPublicRequest('get', '/health'),

    /** @type {(body: Schemas['SessionRequest']) => Promise<Schemas['Session']>} */
    createSession: body => sendRequest('post', '/sessions', body),

    /** @type {(body: Schemas['JoinRequest']) => Promise<Schemas['JoinResult']>} */
    joinSession: body => sendRequest('post', '/sessions/join', body),

    /** @type {() => Promise<Schemas['SessionList']>} */
    listSessions: () => sendRequest('get', '/sessions'),

    /** @type {(id: string) => Promise<Schemas['SessionDetail']>} */
    getSession: id => sendRequest('get', `/sessions/${id}`),

    /** @type {(id: string, changes: Schemas['SessionChanges']) => Promise<Schemas['Session']>} */
    updateSession: (id, changes) => sendRequest('patch', `/sessions/${id}`, changes),

    /** @type {(sessionId: string, userId: string) => Promise<void>} */
    removeParticipant: (sessionId, userId) =>
      sendRequest('delete', `/sessions/${sessionId}/participants/${userId}`),

    /** @type {(sessionId: string, userId: string, body: Schemas['EncryptedPassphrases']) => Promise<void>} */
    putEncryptedPassphrases: (sessionId, userId, body) =>
      sendRequest(
        'put',
        `/sessions/${sessionId}/participants/${userId}/encrypted-passphrases`,
        body,
      ),

    /** @type {(record: Schemas['DiagnosticsRecord']) => Promise<void>} */
    sendDiagnostics: record => sendPublicRequest('post', '/diagnostics', record),
  };
}
