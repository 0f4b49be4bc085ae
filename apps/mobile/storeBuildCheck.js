const isHttps = (address) => URL.canParse(address) && new URL(address).protocol === 'https:';

/**
 * Throws unless a build with these settings may go to pilots.
 * @param {{ editions: { id: string, sourceId: string }[], backendUrl?: string }} build
 */
function assertFitForStore({ editions, backendUrl }) {
  const faults = editions
    .filter((edition) => edition.sourceId !== 'official')
    .map((edition) => `${edition.id} is test content, built from "${edition.sourceId}"`);
  if (!isHttps(backendUrl)) faults.push('BACKEND_URL is not an https:// address');
  if (faults.length > 0) {
    throw new Error(`Not fit for a store: ${faults.join('; ')}. See docs/releasing.md.`);
  }
}

module.exports = { assertFitForStore };
