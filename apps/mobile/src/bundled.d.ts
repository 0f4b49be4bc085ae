// `@bundled/` is the folder that scripts/bundleContent.ts fills; metro.config.js resolves it.
declare module '@bundled/*.db' {
  const assetId: number;
  export default assetId;
}

declare module '@bundled/build.json' {
  const build: {
    editions: import('@avregs/edition/format').ManifestEntry[];
    /** Ends in a slash. Without it the app never checks for updates. */
    backendUrl?: string;
    sentryDsn?: string;
    /** Shown beside the subscriptions. A store build has both. */
    privacyUrl?: string;
    termsUrl?: string;
  };
  export default build;
}
