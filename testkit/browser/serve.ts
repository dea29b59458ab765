import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import handler from 'serve-handler';

export interface Site {
  url: string;
  close(): void;
}

/** Serves the web build in `dist/` on a free loopback port. */
export async function serveBuild(): Promise<Site> {
  const server = createServer((request, response) =>
    handler(request, response, { public: 'dist' }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}/`, close: () => server.close() };
}
