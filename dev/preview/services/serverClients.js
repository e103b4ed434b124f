import {io} from 'socket.io-client';

import {ApiError} from '../../../src/api/ApiError';
import {createApiClient} from '../../../src/api/createApiClient';

/** Returns the app's own API client, whose requests fail while `network` is offline. */
export function createPreviewApiClient(network, options) {
  const guardRequest =
    request =>
    async (...parameters) => {
      if (!network.getSnapshot().isOnline) {
        throw new ApiError({
          code: 'NETWORK_ERROR',
          message: 'The preview is simulating isOnline=false.',
        });
      }
      return request(...parameters);
    };

  const requests = Object.entries(createApiClient(options));
  return Object.fromEntries(requests.map(([name, request]) => [name, guardRequest(request)]));
}

/** Returns a Socket.IO client whose transport closes while `network` is offline. */
export function createPreviewSocket(network, serverUrl, options) {
  const socket = io(serverUrl, options);

  socket.io.on('open', () => {
    const {engine} = socket.io;
    const closeIfOffline = () => !network.getSnapshot().isOnline && engine.close();
    engine.once('close', network.subscribe(closeIfOffline));
    closeIfOffline();
  });
  return socket;
}
