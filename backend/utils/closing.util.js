import { once } from 'node:events';

/**
 * Gives a function that closes the server as soon as the requests in hand are answered. Node's own `close` would also
 * wait for connections that are kept alive or have sent nothing yet. Call this before adding the request handler.
 * @param {import('node:http').Server} server
 */
export function closerOf(server) {
  const inHand = new Set();
  let closing = false;

  function hangUpAfter(res) {
    if (!res.headersSent) res.setHeader('Connection', 'close');
  }

  function finishIfIdle() {
    if (closing && !inHand.size) server.closeAllConnections();
  }

  server.on('request', (_req, res) => {
    if (closing) hangUpAfter(res);
    inHand.add(res);
    res.on('close', () => {
      inHand.delete(res);
      finishIfIdle();
    });
  });

  return () => {
    closing = true;
    server.close();
    inHand.forEach(hangUpAfter);
    finishIfIdle();
    return once(server, 'close');
  };
}
