import path from 'node:path';

import { REPO_ROOT } from '../../support/shared';

/** The production web export that bundles the fixture store of the same name. */
export const webBuild = (name) =>
  path.join(process.env.E2E_BUILDS ?? path.join(REPO_ROOT, 'apps/mobile/dist/test'), name);

/** Where those builds look for updates. Nothing answers there unless a test routes it. */
export const BACKEND_PATH = '/backend/';
