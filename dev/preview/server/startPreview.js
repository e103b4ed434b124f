import {once} from 'node:events';
import {createReadStream, readdirSync} from 'node:fs';
import {createServer} from 'node:http';
import path from 'node:path';

import {createConnectMiddleware} from 'metro';

import {LOOPBACK_ADDRESS, getLoopbackOrigins} from '../../stack/loopback';
import {attachBridge} from './attachBridge';
import {getMetroConfig} from './getMetroConfig';

const PUBLIC_DIRECTORY = path.join(__dirname, '../public');
const PUBLIC_FILE_NAMES = readdirSync(PUBLIC_DIRECTORY);
const CONTENT_TYPES = {'.html': 'text/html', '.css': 'text/css', '.js': 'text/javascript'};

/**
 * Serves the preview's pages, its bundle and the SRT bridge on loopback. `pageConfig` becomes
 * `window.cuelinePreviewConfig`. `listenHost` is where the page's SRT listeners bind. Unless
 * `isDevelopment`, the bundle is a production build and files are not watched.
 */
export async function startPreview({
  port = 0,
  listenHost = LOOPBACK_ADDRESS,
  isDevelopment = false,
  pageConfig = {},
} = {}) {
  const metro = await createConnectMiddleware(getMetroConfig(), {watch: isDevelopment});
  const httpServer = createServer(handleRequest);
  await once(httpServer.listen(port, LOOPBACK_ADDRESS), 'listening');
  const allowedOrigins = getLoopbackOrigins(httpServer.address().port);
  const bridge = attachBridge(httpServer, {allowedOrigins, listenHost});
  const [url] = allowedOrigins;
  const bundlePath = `/dev/preview/index.bundle?platform=web&dev=${isDevelopment}&minify=false`;

  function handleRequest(request, response) {
    const fileName = request.url.split('?')[0].slice(1) || 'index.html';
    if (!allowedOrigins.includes(`http://${request.headers.host}`)) {
      response.writeHead(403).end(`The preview answers only at ${url}.`);
    } else if (fileName === 'bundle.js') {
      response.writeHead(302, {Location: bundlePath}).end();
    } else if (fileName === 'config.js') {
      response.setHeader('Content-Type', CONTENT_TYPES['.js']);
      response.end(`window.cuelinePreviewConfig ??= ${JSON.stringify(pageConfig)};`);
    } else if (PUBLIC_FILE_NAMES.includes(fileName)) {
      response.setHeader('Content-Type', CONTENT_TYPES[path.extname(fileName)]);
      createReadStream(path.join(PUBLIC_DIRECTORY, fileName)).pipe(response);
    } else {
      metro.middleware(request, response, () => response.writeHead(404).end());
    }
  }

  return {
    url,

    /** Resolves once Metro holds the bundle, so that the first page does not wait for it. */
    async buildBundle() {
      const response = await fetch(url + bundlePath);
      const body = await response.text();
      if (!response.ok) {
        throw new Error(`The preview bundle failed to build: ${JSON.parse(body).message}`);
      }
    },

    async close() {
      bridge.close();
      httpServer.close().closeAllConnections();
      await metro.end();
    },
  };
}
