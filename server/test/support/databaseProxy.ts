import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';
import {pipeline} from 'node:stream';

import {onTestFinished} from 'vitest';

type ProxyMode = 'forwarding' | 'resetting' | 'unresponsive';

/** A TCP proxy before the test database, which imitates a stopped or hung PostgreSQL. */
export async function startDatabaseProxy(databaseUrl: string) {
  const {hostname, port} = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'forwarding';

  function trackSocket(socket: Socket) {
    sockets.add(socket.on('error', () => {}).on('close', () => sockets.delete(socket)));
    return socket;
  }

  function setMode(nextMode: ProxyMode) {
    mode = nextMode;
    sockets.forEach(socket => (mode === 'unresponsive' ? socket.unpipe() : socket.destroy()));
  }

  const server = createServer(client => {
    trackSocket(client);
    if (mode === 'resetting') {
      client.resetAndDestroy();
    } else if (mode === 'forwarding') {
      pipeline(client, trackSocket(connect(Number(port || 5432), hostname)), client, () => {});
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    setMode('resetting');
    server.close();
  });

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {url: url.href, setMode};
}
