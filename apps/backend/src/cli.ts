#!/usr/bin/env node
import path from 'node:path';

import { Command, InvalidArgumentError, Option } from 'commander';

import type { BuildOptions } from './commands/build';
import type { ServeOptions } from './commands/serve';

interface StoreOption {
  store?: string;
}

// npm runs a script in the package's folder, and keeps the folder it was typed in as INIT_CWD.
function storeDirOf({ store }: StoreOption): string {
  return store ? path.resolve(process.env.INIT_CWD ?? '', store) : path.resolve('store');
}

function parsePort(text: string): number {
  if (/^\d{1,5}$/.test(text) && Number(text) <= 65535) return Number(text);
  throw new InvalidArgumentError('A port is a number from 0 to 65535.');
}

const program = new Command('content').description('Builds, inspects and serves editions.');

const storeCommand = (name: string, description: string) =>
  program
    .command(name)
    .description(description)
    .addOption(new Option('--store <dir>', 'the store; ./store if unset').env('CONTENT_STORE'));

const sourceOption = () =>
  new Option('--source <source>', 'official, sample, or a folder or URL').env('CONTENT_SOURCE');

// Each command loads its own code, so that none pays for the libraries of the others.
storeCommand('build', "add the source's editions to the store")
  .addOption(sourceOption())
  .option('--if-new', 'download a book only if its issue, our parsers or our data have changed')
  .option('--allow-mass-removal', 'publish even if more than a tenth of a book is gone')
  .action(async (options: StoreOption & BuildOptions) => {
    await (await import('./commands/build')).runBuild(storeDirOf(options), options);
  });

storeCommand('export', 'print the newest editions, a JSON line per section').action(
  async (options: StoreOption) =>
    (await import('./commands/export')).runExport(storeDirOf(options)),
);

storeCommand('search', 'answer each line of input with a JSON line of results')
  .option('--explain', "add each signal's share of a result's score")
  .action(async (options: StoreOption & { explain?: boolean }) =>
    (await import('./commands/search')).runSearch(storeDirOf(options), options),
  );

storeCommand('changes', 'print what differs between the two newest editions').action(
  async (options: StoreOption) =>
    (await import('./commands/changes')).runChanges(storeDirOf(options)),
);

storeCommand('serve', 'serve the store, and check the source at start and daily')
  .addOption(sourceOption())
  .addOption(new Option('--port <port>').env('PORT').default(8787).argParser(parsePort))
  .addOption(new Option('--host <address>').env('HOST').default('0.0.0.0'))
  .action(async (options: StoreOption & ServeOptions) => {
    await (await import('./commands/serve')).runServe(storeDirOf(options), options);
  });

// A reader that has seen enough, such as `head`, is no fault.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit();
});

program.parseAsync().catch((error: Error) => {
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
});
