import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

/** Serves a web build on this machine alone, with no caching. Port 0 takes any free one. */
export async function serveBuild(
  port = 0,
  folder = 'dist',
): Promise<{ url: string; close(): void }> {
  const server = createServer(sirv(folder, { single: true, dev: true })).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close(),
  };
}
