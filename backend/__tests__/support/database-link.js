import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A TCP proxy in front of the test database, which can fail as a cable or a database machine does. */
export async function createDatabaseLink(databaseUrl) {
  const target = new URL(databaseUrl);
  const pairs = new Set();
  let state = 'up';
  let trigger;

  const link = {
    /** Closes every connection, and each new one. */
    cut() {
      state = 'cut';
      for (const { sockets } of pairs) sockets.forEach((socket) => socket.destroy());
    },
    /** Passes nothing more on any connection, ever: neither end even hears that the other has hung up. */
    hang() {
      state = 'hung';
      for (const pair of pairs) pair.hung = true;
    },
    mend() {
      state = 'up';
    },
    /** Fails just after passing on the next statement that holds `text`, so that its answer is lost. */
    failAfter(text, fail) {
      trigger = { text, fail };
    },
  };

  const proxy = createServer((app) => {
    if (state === 'cut') return app.destroy();
    const database = connect({ port: target.port, host: target.hostname, noDelay: true });
    const pair = { sockets: [app.setNoDelay(), database], hung: state === 'hung' };
    pairs.add(pair);
    for (const [from, to] of [pair.sockets, [database, app]]) {
      from.on('error', () => {});
      from.on('close', () => pair.hung || to.destroy());
      from.on('data', (data) => pair.hung || to.write(data));
    }
    app.on('data', (data) => {
      if (!trigger || !data.includes(trigger.text)) return;
      trigger.fail();
      trigger = null;
    });
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    ...link,
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${proxy.address().port}` }).href,
    close() {
      link.cut();
      proxy.close();
    },
  };
}
