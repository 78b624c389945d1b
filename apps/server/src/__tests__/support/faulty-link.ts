import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Stands between a shop and its PostgreSQL, which then looks paused, or killed and started again. */
export async function faultyLinkTo(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port) || 5432 };
  const sockets = new Set();
  let swallowed;

  const server = createServer((shopSide) => {
    const databaseSide = connect(target);
    for (const [from, to] of [
      [shopSide, databaseSide],
      [databaseSide, shopSide],
    ]) {
      sockets.add(from);
      from.on('data', (bytes) => (swallowed ? swallowed.push(bytes) : to.write(bytes)));
      from.on('close', () => to.destroy()).on('error', () => undefined);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;

  function restart() {
    for (const socket of sockets) socket.destroy();
    swallowed = undefined;
  }
  return {
    url: url.href,
    /** Gives the messages that go unanswered, as they come. */
    pause: () => (swallowed = []),
    restart,
    close: () => server.close() && restart(),
  };
}
