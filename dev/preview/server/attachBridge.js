import {WebSocketServer} from 'ws';

import {BRIDGE_PATH} from '../engine/bridgeProtocol';
import {serveBridgeClient} from './serveBridgeClient';

/** The bridge sends UDP wherever its client asks, so only pages of `allowedOrigins` may use it. */
export function attachBridge(httpServer, {allowedOrigins, listenHost}) {
  const webSocketServer = new WebSocketServer({
    server: httpServer,
    path: BRIDGE_PATH,
    verifyClient: ({origin}) => allowedOrigins.includes(origin),
  });
  webSocketServer.on('connection', webSocket => serveBridgeClient(webSocket, {listenHost}));

  return {
    close() {
      webSocketServer.clients.forEach(webSocket => webSocket.terminate());
      webSocketServer.close();
    },
  };
}
