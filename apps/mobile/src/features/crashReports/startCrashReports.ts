import build from '@bundled/build.json';

import { startSentry } from './sentry';

let reporter: Promise<((error: unknown) => void) | undefined> | undefined;

/** Without a DSN the SDK is never loaded. */
export function startCrashReports(): void {
  // The app runs on without reports, as in a browser that is offline and can't fetch the SDK.
  if (build.sentryDsn) reporter = startSentry(build.sentryDsn).catch(() => undefined);
}

/** For an error that a boundary caught, which the SDK's global handlers never see. */
export function reportCrash(error: unknown): void {
  void reporter?.then((report) => report?.(error));
}
