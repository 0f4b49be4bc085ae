import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { REPO_ROOT } from './shared';

/** Node's arguments for running a TypeScript file of this repo. */
export const typeScript = (file) => ['--import', 'tsx', path.join(REPO_ROOT, file)];

export const CLI = typeScript('apps/backend/src/cli.ts');

/** Starts the `content` command. `output` fills as it runs, and `ended` gives it with the code. */
export function startContent(args, { program = CLI, env = {} } = {}) {
  const child = spawn(process.execPath, [...program, ...args], {
    cwd: REPO_ROOT,
    env: { ...process.env, CONTENT_SOURCE: '', ...env },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  return { child, output, ended: once(child, 'close').then(([code]) => ({ code, ...output })) };
}

export const runContent = (args, options = {}) => startContent(args, options).ended;

/** Asks until the answer is truthy, and returns it. */
export async function eventually(ask) {
  for (let tries = 0; tries < 6000; tries++) {
    const answer = await ask();
    if (answer) return answer;
    await sleep(20);
  }
  throw new Error(`Gave up waiting for ${ask}`);
}

/** Starts `serve` on a free loopback port. It builds into `store`, so give it no fixture. */
export async function startBackend(store, source, options = {}) {
  const env = { PORT: '0', HOST: '127.0.0.1', CONTENT_STORE: store, CONTENT_SOURCE: source };
  const startedAt = new Date().toISOString();
  const { child, output, ended } = startContent(['serve'], { ...options, env });
  const url = await eventually(() => {
    if (child.exitCode !== null) throw new Error(output.stderr);
    return /^Serving .* at (\S+)$/m.exec(output.stderr)?.[1];
  });
  return {
    url,
    output,
    pid: child.pid,
    /** The health report, once the check at start has ended. */
    checked: () =>
      eventually(async () => {
        const health = await (await fetch(`${url}/health`)).json();
        return health.sources.every(({ checkedAt }) => checkedAt >= startedAt) && health;
      }),
    stop() {
      child.kill();
      return ended;
    },
  };
}
