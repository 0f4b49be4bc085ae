import { existsSync } from 'node:fs';
import path from 'node:path';

export const REPO_ROOT = path.resolve(__dirname, '../..');

export const sharedPath = (...parts) => path.join(REPO_ROOT, '../shared', ...parts);

/** Under CI the tests that need the corpus run whether it is there or not, and so fail without it. */
export const hasCorpus = process.env.CI === 'true' || existsSync(sharedPath('corpus'));

export const NO_CORPUS = 'skipped: needs the test corpus in ../shared';

export function describeWithCorpus(name, tests) {
  return hasCorpus ? describe(name, tests) : describe.skip(`${name} (${NO_CORPUS})`, tests);
}

/**
 * A store that `npm run fixtures` built: `sample`, `older`, `newer`, or `both` (older, then newer).
 * Tests only read these.
 */
export const fixtureStore = (name) => path.join(REPO_ROOT, '.cache/stores', name);
