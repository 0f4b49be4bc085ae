/** A file of its own in the export, which is fetched only when asked for. */
export const loadSentry = () => import('@sentry/react-native');
