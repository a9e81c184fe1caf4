import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { expect } from '@playwright/test';
import sirv from 'sirv';

export const FRONTEND_DIRECTORY = path.resolve(__dirname, '../..');

const BACKEND_DIRECTORY = path.resolve(FRONTEND_DIRECTORY, '../backend');
const EXPORT_DIRECTORY = process.env.HEFT_WEB_EXPORT ?? path.join(FRONTEND_DIRECTORY, 'dev/dist');
const BACKEND_START_TIMEOUT_MS = 90_000;

type Server = { url: string; stop: () => Promise<unknown> };

/** Starts the dev backend on a free port, with a temporary database. */
export async function startBackend(): Promise<Server> {
  const { default: getPort } = await import('get-port');
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const backend = spawn(
    'poetry',
    ['-C', BACKEND_DIRECTORY, 'run', 'python', '-m', 'dev', 'test-server', '--port', String(port)],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const exit = once(backend, 'exit');
  const stop = () => {
    backend.kill('SIGTERM');
    return exit;
  };
  const hasSettled = async () =>
    backend.exitCode !== null || fetch(`${url}/health`).then(Boolean, () => false);

  try {
    await expect
      .poll(hasSettled, { timeout: BACKEND_START_TIMEOUT_MS, intervals: [200] })
      .toBe(true);
    expect(backend.exitCode, 'exit code of the backend').toBeNull();
  } catch (error) {
    await stop();
    throw error;
  }
  return { url, stop };
}

/** Serves the dev entry point's web export on a free port. */
export async function startWebServer(): Promise<Server> {
  const server = createServer(
    sirv(EXPORT_DIRECTORY, { single: true, dotfiles: true, ignores: false }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}`,
    stop: () => {
      server.closeAllConnections();
      return once(server.close(), 'close');
    },
  };
}
