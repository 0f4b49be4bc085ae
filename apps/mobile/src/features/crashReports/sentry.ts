import Constants from 'expo-constants';

import { loadSentry } from '../../device/sentrySdk';
import { allowedEvent } from './allowedEvent';

/** The phones' handlers and the browser's. Every other integration only gathers context. */
const ERROR_HANDLERS = ['ReactNativeErrorHandlers', 'GlobalHandlers'];

/**
 * The native SDK only queues and sends our events. One of its own would bypass `beforeSend` and
 * hold an installation id and the native exception's message, so all that make one are off.
 */
const NATIVE_AS_TRANSPORT_ONLY = {
  enableNativeCrashHandling: false,
  enableNdk: false,
  enableAppHangTracking: false,
  enableWatchdogTerminationTracking: false,
  enableAutoSessionTracking: false,
  enableAutoPerformanceTracing: false,
  enableCaptureFailedRequests: false,
  attachScreenshot: false,
  attachViewHierarchy: false,
};

export async function startSentry(dsn: string): Promise<(error: unknown) => void> {
  const { captureException, getClient, init } = await loadSentry();
  const parseStack = (stack: string) => getClient()?.getOptions().stackParser(stack) ?? [];
  init({
    dsn,
    release: `avregs@${Constants.expoConfig?.version}`,
    ...NATIVE_AS_TRANSPORT_ONLY,
    sendDefaultPii: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    integrations: (defaults) => defaults.filter(({ name }) => ERROR_HANDLERS.includes(name)),
    beforeSend: (event, hint) => allowedEvent(event, hint.originalException, parseStack),
  });
  return (error) => captureException(error);
}
