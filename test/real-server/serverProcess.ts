import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { waitUntil } from '../waitUntil';

export interface ServerProcess {
  url: string;
  processId: number;
  stop(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** By default, starts the server's dev entry on an empty, temporary database. */
export async function startServerProcess(
  moduleCommand = 'dev --temporary --no-demo-data',
  timeoutMs?: number,
): Promise<ServerProcess> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const command = `-C server run python -m ${moduleCommand} --port ${port}`;
  const child = spawn('poetry', command.split(' '), { stdio: ['ignore', 'ignore', 'pipe'] });
  const exit = once(child, 'exit');
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput = (errorOutput + chunk).slice(-4000)));

  await waitUntil(async () => {
    if (child.exitCode !== null) {
      throw new Error(`The server exited with code ${child.exitCode}: ${errorOutput}`);
    }
    return fetch(`${url}/health`).catch(() => false);
  }, timeoutMs);
  return {
    url,
    processId: child.pid!,
    async stop() {
      child.kill();
      await exit;
    },
  };
}
