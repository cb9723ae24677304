import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { connect } from 'node:net';
import { json } from 'node:stream/consumers';
import { register } from '../support/client.js';
import { installationForEach } from '../support/installation.js';

const site = installationForEach();

test.each(['SIGTERM', 'SIGINT'])(
  'Given a request in hand and idle connections, when %s comes twice, then the request is finished and the server exits',
  async (signal) => {
    const server = await site.start();
    const { token } = await register(server.url);
    const agent = new Agent({ keepAlive: true });
    const silent = connect(new URL(server.url).port, '127.0.0.1').resume();
    const inHand = request(`${server.url}/api/varieties`, {
      agent,
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, expect: '100-continue' },
    });
    await once(inHand, 'continue');
    const [polled] = await once(request(`${server.url}/api/health`, { agent }).end(), 'response');
    const idle = polled.socket;
    await json(polled);

    const exitCode = server.stop(signal);
    await once(idle, 'close');
    process.kill(server.pid, signal);
    const [answer] = await once(inHand.end(JSON.stringify({ name: 'Last Light' })), 'response');

    expect(await json(answer)).toMatchObject({ name: 'Last Light' });
    // A server that had waited for a connection would exit with 1 at its deadline.
    expect(await exitCode).toBe(0);
    expect(await site.sql('SELECT name FROM varieties')).toEqual([{ name: 'Last Light' }]);
    silent.destroy();
  },
);
