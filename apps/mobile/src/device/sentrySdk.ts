export type SentrySdk = typeof import('@sentry/react-native');

/** A module in the phone's bundle costs nothing until it is required. */
// eslint-disable-next-line @typescript-eslint/no-require-imports
export const loadSentry = async (): Promise<SentrySdk> => require('@sentry/react-native');
