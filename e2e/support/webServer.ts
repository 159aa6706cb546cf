import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import type {AddressInfo} from 'node:net';

import sirv from 'sirv';

import {API_PATH, WEB_APP_DIRECTORY} from './exportWebApp';

/** Serves the exported web app on a free port, and passes requests under API_PATH to handleApi. */
export async function startWebServer(handleApi: RequestListener) {
  const serveWebApp = sirv(WEB_APP_DIRECTORY, {single: true, dev: true, etag: true});
  const httpServer = createServer((request, response) => {
    if (request.url?.startsWith(`${API_PATH}/`)) {
      request.url = request.url.slice(API_PATH.length);
      handleApi(request, response);
    } else {
      serveWebApp(request, response);
    }
  }).listen(0, '127.0.0.1');
  // An idle connection that the server closes can race with a client that reuses it.
  httpServer.keepAliveTimeout = 0;
  await once(httpServer, 'listening');

  return {
    origin: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    stop: () => httpServer.close().closeAllConnections(),
  };
}
