import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

export type InternetLink = Awaited<ReturnType<typeof startInternetLink>>;

/** A TCP proxy to the test's server at `targetUrl`, which can drop every connection. */
export async function startInternetLink(targetUrl: string) {
  const { hostname, port } = new URL(targetUrl);
  const sockets: Socket[] = [];
  let isOnline = true;
  const server = createServer((socket) => {
    if (!isOnline) return void socket.destroy();
    sockets.push(socket);
    const target = connect(Number(port), hostname);
    pipeline(socket, target, socket, () => target.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setOnline(isNowOnline: boolean) {
    isOnline = isNowOnline;
    if (!isOnline) sockets.splice(0).forEach((socket) => socket.destroy());
  }

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setOnline,
    async close() {
      setOnline(false);
      await once(server.close(), 'close');
    },
  };
}
