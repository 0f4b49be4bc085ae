const { existsSync } = require('node:fs');
const path = require('node:path');

const LOCAL_BILLING = path.join(__dirname, 'src/features/pro/localBilling.ts');

const isHttps = (address) => URL.canParse(address) && new URL(address).protocol === 'https:';

/**
 * Throws unless a build with these settings may go to pilots.
 * @param {{ editions: { id: string, sourceId: string }[], backendUrl?: string,
 *   privacyUrl?: string, termsUrl?: string, isForTesting?: boolean }} build
 */
function assertFitForStore({ editions, backendUrl, privacyUrl, termsUrl, isForTesting }) {
  const faults = editions
    .filter((edition) => edition.sourceId !== 'official')
    .map((edition) => `${edition.id} is test content, built from "${edition.sourceId}"`);
  if (!isHttps(backendUrl)) faults.push('BACKEND_URL is not an https:// address');
  for (const [name, address] of Object.entries({ PRIVACY_URL: privacyUrl, TERMS_URL: termsUrl })) {
    const isNeeded = !isForTesting || address !== undefined;
    if (isNeeded && !isHttps(address)) faults.push(`${name} is not an https:// address`);
  }
  if (!isForTesting && existsSync(LOCAL_BILLING)) {
    faults.push('its billing is the local one, which only a build with FOR_TESTING=1 may have');
  }
  if (faults.length > 0) {
    throw new Error(`Not fit for a store: ${faults.join('; ')}. See docs/releasing.md.`);
  }
}

module.exports = { assertFitForStore };
