import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { BOOKS } from '@avregs/edition/format';

import { readManifest } from '../apps/backend/src/publish/store';
import { MOBILE } from './workspace';

export interface BundleOptions {
  store: string;
  backendUrl?: string;
  /** Names the folder, so that two builds can run at once. Xcode and Gradle read `app`. */
  name: string;
}

export const bundledDir = (name: string) => path.join(MOBILE, 'assets/content', name);

export const buildSettings = () => ({
  sentryDsn: process.env.SENTRY_DSN || undefined,
  privacyUrl: process.env.PRIVACY_URL || undefined,
  termsUrl: process.env.TERMS_URL || undefined,
  isForTesting: process.env.FOR_TESTING === '1',
});

/** Puts a store's editions and the build's settings where Metro finds them as `@bundled/`. */
export function bundleContent({ store, backendUrl, name }: BundleOptions) {
  const { editions } = readManifest(store);
  const missing = BOOKS.filter((book) => !editions.some((entry) => entry.book === book));
  if (missing.length > 0) throw new Error(`${store} has no edition of ${missing.join(', ')}.`);

  const folder = bundledDir(name);
  mkdirSync(folder, { recursive: true });
  for (const { book, url } of editions) {
    copyFileSync(path.join(store, url), path.join(folder, `${book}.db`));
  }
  const build = {
    editions: editions.map((entry) => ({ ...entry, deltas: [] })),
    backendUrl: backendUrl ? backendUrl.replace(/\/?$/, '/') : undefined,
    ...buildSettings(),
  };
  writeFileSync(path.join(folder, 'build.json'), JSON.stringify(build));
  return build;
}
