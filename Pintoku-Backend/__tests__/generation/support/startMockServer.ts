import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';

/** A loopback HTTP server that records each request and passes it to `handleRequest`. */
export async function startMockServer(handleRequest) {
  const requests = [];
  const server = createServer(async (incoming, response) => {
    const body = await text(incoming);
    const request = {
      url: new URL(incoming.url, 'http://localhost'),
      headers: incoming.headers,
      body: body && JSON.parse(body),
    };
    requests.push(request);
    handleRequest(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
