import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const ROOT = path.resolve(__dirname, '..');
export const MOBILE = path.join(ROOT, 'apps/mobile');

/** Where a path that the user typed points. npm keeps their folder in INIT_CWD. */
export const fromUser = (typed: string) => path.resolve(process.env.INIT_CWD ?? '', typed);

export const storeDir = () =>
  process.env.CONTENT_STORE ? fromUser(process.env.CONTENT_STORE) : path.join(ROOT, 'store');

type Env = Record<string, string | undefined>;

function startNode(args: string[], cwd: string, env: Env) {
  const child = spawn(process.execPath, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  const stop = () => child.kill();
  process.once('exit', stop);
  return once(child, 'exit').then(([code]) => {
    process.off('exit', stop);
    if (code !== 0) throw new Error(`${path.basename(args.join(' '))} failed; see above.`);
  });
}

/** Resolves when the command ends well. It is stopped if this process ends first. */
export const runBackend = (args: string[], env: Env = {}) =>
  startNode(['--import', 'tsx', 'apps/backend/src/cli.ts', ...args], ROOT, env);

export const runExpo = (args: string[], env: Env = {}) =>
  startNode([require.resolve('expo/bin/cli'), ...args], MOBILE, {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...env,
  });

export function runScript(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(130));
  main().catch((error: Error) => {
    console.error(`error: ${error.message}`);
    process.exit(1);
  });
}
