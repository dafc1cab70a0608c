import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

const IDLE_TIMEOUT_MS = 60_000;
const SHUTDOWN_TIMEOUT_MS = 25_000;

export interface RunningServer {
  port: number;
  /** Waits for running requests, and closes their connections after the shutdown timeout. */
  stopServer: () => Promise<void>;
}

export async function startHttpServer(
  listener: RequestListener,
  { host, port }: { host: string; port: number },
): Promise<RunningServer> {
  // requestTimeout is a deadline for the whole body, which a slow upload would exceed.
  const server = createServer({ requestTimeout: 0, headersTimeout: IDLE_TIMEOUT_MS }, listener);
  server.setTimeout(IDLE_TIMEOUT_MS);
  await once(server.listen(port, host), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async stopServer() {
      const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearTimeout(timeout);
    },
  };
}
