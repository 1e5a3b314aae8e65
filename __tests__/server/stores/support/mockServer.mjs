import {once} from 'node:events';
import {createServer} from 'node:http';

/**
 * Starts a loopback server for one test. The returned `fetch` sends every URL
 * to it, so no request leaves the machine. `getResponse(request)` returns
 * `{status, body}`, or null to leave the request unanswered.
 */
export const startMockServer = async (context, getResponse) => {
  const requests = [];
  const server = createServer((incoming, outgoing) => {
    const request = {
      url: new URL(incoming.headers['x-original-url']),
      authorization: incoming.headers.authorization,
    };
    requests.push(request);
    const response = getResponse(request);
    if (response === null) {
      return;
    }
    const {status = 200, body} = response;
    const isText = typeof body === 'string';
    outgoing.writeHead(status, {
      'content-type': isText ? 'text/html' : 'application/json',
    });
    outgoing.end(isText ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;

  const fetchFromMock = (url, options) => {
    const headers = new Headers(options.headers);
    headers.set('x-original-url', url);
    return fetch(origin, {...options, headers});
  };

  const stopServer = () => {
    server.close();
    server.closeAllConnections();
  };
  context.after(stopServer);

  return {fetch: fetchFromMock, requests, stopServer};
};
