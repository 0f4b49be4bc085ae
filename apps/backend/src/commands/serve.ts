import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { OFFICIAL_SOURCE } from '@avregs/edition/format';

import { createServer } from '../http/createServer';
import { heldSource } from '../publish/store';
import { keepChecking, keepReleasing, type WriteFaults } from '../publish/upkeep';

export interface ServeOptions {
  source?: string;
  port: number;
  host: string;
}

/** In a process of its own, a build can't stall the server, and its memory is all given back. */
async function buildInChild(storeDir: string, named: string | undefined, signal: AbortSignal) {
  const source = named || heldSource(storeDir, [OFFICIAL_SOURCE, 'sample']);
  const thisProgram = [...process.execArgv, ...process.argv.slice(1, 2)];
  const args = ['build', '--if-new', '--store', storeDir, ...(source ? ['--source', source] : [])];
  const child = spawn(process.execPath, [...thisProgram, ...args], {
    stdio: ['ignore', 'ignore', 'inherit'],
    signal,
  });
  const [code, killedBy] = await once(child, 'exit');
  if (code !== 0)
    throw new Error(`the build ended with ${killedBy ?? `code ${code}`}; see the log`);
}

export async function runServe(storeDir: string, { source, port, host }: ServeOptions) {
  const faults: WriteFaults = {};
  const server = createServer(storeDir, faults);
  const address = await server.listen({ port, host });
  console.error(`Serving ${storeDir} at ${address}`);

  const stopping = new AbortController();
  const { signal } = stopping;
  for (const name of ['SIGINT', 'SIGTERM']) process.once(name, () => stopping.abort());
  signal.addEventListener('abort', () => void server.close());

  await Promise.allSettled([
    keepReleasing(storeDir, signal, faults),
    keepChecking(storeDir, () => buildInChild(storeDir, source, signal), signal, faults),
  ]);
}
