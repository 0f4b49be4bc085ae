import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { startBackend } from '../../../../tests/support/backendProcess';
import { REPO_ROOT } from '../../../../tests/support/shared';

test('the packed backend builds and serves with only the files in its tarball', async () => {
  // Inside the workspace, so that its dependencies are found without installing them again.
  const cache = path.join(REPO_ROOT, 'apps/backend/.cache');
  mkdirSync(cache, { recursive: true });
  const folder = mkdtempSync(path.join(cache, 'packed-'));
  let backend;
  try {
    const pack = ['pack', '--silent', '-w', 'apps/backend', '--pack-destination', folder];
    execFileSync('npm', pack, { cwd: REPO_ROOT });
    execFileSync('tar', ['-xzf', readdirSync(folder)[0]], { cwd: folder });
    const { bin } = JSON.parse(readFileSync(path.join(folder, 'package/package.json'), 'utf8'));
    const program = [path.join(folder, 'package', bin['avregs-content'])];

    backend = await startBackend(path.join(folder, 'store'), 'sample', { program });

    const { ok, sources } = await backend.checked();
    expect(ok).toBe(true);
    expect((await fetch(`${backend.url}/editions/${sources[0].edition}`)).status).toBe(200);
  } finally {
    await backend?.stop();
    rmSync(folder, { recursive: true });
  }
});
