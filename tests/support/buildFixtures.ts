import { execFile } from 'node:child_process';
import { cpSync, existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { build } from 'esbuild';

import { hashFolders, sha256 } from '../../apps/backend/src/hashing';
import { withFolderLock } from '../../apps/backend/src/publish/lock';
import { fixtureStore, hasCorpus, NO_CORPUS, REPO_ROOT, sharedPath } from './shared';

const inBackend = (name) => path.join(REPO_ROOT, 'apps/backend', name);

/** `source` is what the build is told and `folder` is where that lies. */
const RECIPES = {
  sample: { source: 'sample', folder: inBackend('sample') },
  older: { folder: sharedPath('corpus/older') },
  newer: { folder: sharedPath('corpus/newer') },
  both: { folder: sharedPath('corpus/newer'), onTopOf: 'older' },
};

/** Bundling finds exactly the code that a build runs, so other edits cost no rebuild. */
async function hashOfBuilder() {
  const { outputFiles } = await build({
    entryPoints: [inBackend('src/commands/build.ts')],
    bundle: true,
    minify: true,
    write: false,
    platform: 'node',
    format: 'esm',
    external: Object.keys(JSON.parse(readFileSync(inBackend('package.json'), 'utf8')).dependencies),
  });
  return sha256(outputFiles[0].text + hashFolders([inBackend('data')]));
}

function swapIn(fresh, store) {
  const retired = `${store}.old`;
  rmSync(retired, { recursive: true, force: true });
  if (existsSync(store)) renameSync(store, retired);
  renameSync(fresh, store);
  rmSync(retired, { recursive: true, force: true });
}

async function rebuild(name) {
  const { source, folder, onTopOf } = RECIPES[name];
  const fresh = `${fixtureStore(name)}.new`;
  rmSync(fresh, { recursive: true, force: true });
  if (onTopOf) cpSync(fixtureStore(onTopOf), fresh, { recursive: true });
  console.error(`Building the ${name} store`);
  const command = [
    inBackend('src/cli.ts'),
    'build',
    '--source',
    source ?? folder,
    '--store',
    fresh,
  ];
  await promisify(execFile)(process.execPath, ['--import', 'tsx', ...command], { cwd: REPO_ROOT });
  swapIn(fresh, fixtureStore(name));
}

/** Returns the stamp of the store's inputs, once the store matches it. */
async function ensure(name, builder) {
  const { folder, onTopOf } = RECIPES[name];
  const stamp = sha256(
    (onTopOf ? await ensure(onTopOf, builder) : builder) + hashFolders([folder]),
  );
  const stampFile = `${fixtureStore(name)}.stamp`;
  await withFolderLock(`${fixtureStore(name)}.lock`, async () => {
    const isBuilt = existsSync(fixtureStore(name)) && existsSync(stampFile);
    if (isBuilt && readFileSync(stampFile, 'utf8') === stamp) return;
    await rebuild(name);
    writeFileSync(stampFile, stamp);
  });
  return stamp;
}

async function buildFixtures(names) {
  const builder = await hashOfBuilder();
  const results = await Promise.allSettled(
    names.map(async (name) => {
      if (!Object.hasOwn(RECIPES, name)) throw new Error(`No fixture store is called ${name}`);
      if (name !== 'sample' && !hasCorpus) return console.error(`The ${name} store: ${NO_CORPUS}`);
      await ensure(name, builder);
    }),
  );
  for (const { reason } of results.filter(({ status }) => status === 'rejected')) {
    console.error(reason.message);
    process.exitCode = 1;
  }
}

const named = process.argv.slice(2);
buildFixtures(named.length > 0 ? named : Object.keys(RECIPES));
