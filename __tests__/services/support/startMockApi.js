import {once} from 'node:events';
import {createServer} from 'node:http';
import {buffer} from 'node:stream/consumers';
import {createDevApiClient} from '../../../dev/devApiClient';
import {createFakeServices} from '../../../dev/fakes/fakeServices';

export const buildRefusal = (statusCode, code) => ({
  status: statusCode,
  json: {statusCode, code, error: 'Error', message: `refused with ${code}`},
});

export const createDeferred = () => {
  const deferred = {};
  deferred.promise = new Promise(resolve => {
    deferred.resolve = resolve;
  });
  return deferred;
};

/**
 * Starts a loopback server and a client that is signed in to it. A test sets
 * `routes['GET /path']` to a function that resolves `{status, json}`,
 * `{status, contentType, body}`, or null to drop the connection.
 */
export const startMockApi = async () => {
  const routes = {};
  const requests = [];
  const server = createServer(async (message, response) => {
    const request = {
      route: `${message.method} ${message.url}`,
      headers: message.headers,
      body: await buffer(message),
    };
    requests.push(request);
    const reply = await routes[request.route](request);
    if (reply === null) {
      response.destroy();
      return;
    }
    const {status = 200, contentType = 'application/json', json, body} = reply;
    response.writeHead(status, {'Content-Type': contentType});
    response.end(body ?? JSON.stringify(json));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const {tokenStorage, networkStatus} = createFakeServices();
  await tokenStorage.writeTokens({
    accessToken: 'access-1',
    refreshToken: 'refresh-1',
  });
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  return {
    routes,
    requests,
    tokenStorage,
    client: createDevApiClient({baseUrl, tokenStorage, networkStatus}),
    stop: () => {
      server.closeAllConnections();
      return once(server.close(), 'close');
    },
  };
};
