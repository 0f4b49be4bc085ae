import { OFFICIAL_SOURCE } from '@avregs/edition/format';

import { ECFR_SITE, FAA_SITE, SourceError, type Source } from '../source';
import { pathInCopy } from './layout';
import { webSource, type Manners } from './webSource';

export const GOVINFO_SITE = 'https://www.govinfo.gov/';
export const REGISTER_IMAGES_SITE = 'https://img.federalregister.gov/';

const OFFICIAL_SITES = [ECFR_SITE, FAA_SITE, GOVINFO_SITE, REGISTER_IMAGES_SITE];

function officialManners(url: string): Manners {
  // Waits of 8, 16 and 32 s outlast the FAA's temporary 403s.
  if (url.startsWith(FAA_SITE)) return { stallMs: 20_000, backoffMs: 8_000, paceMs: 1_000 };
  // eCFR assembles the whole title before it sends the first byte.
  return { stallMs: url.includes('.xml') ? 120_000 : 20_000, backoffMs: 2_000 };
}

export function officialSource(): Source {
  return webSource({
    id: OFFICIAL_SOURCE,
    mannersFor: officialManners,
    locate(url) {
      if (OFFICIAL_SITES.some((site) => url.startsWith(site))) return new URL(url);
      throw new SourceError(url, 'not on an official site');
    },
  });
}

export function mirrorSource(address: string): Source {
  const root = URL.parse(address.endsWith('/') ? address : `${address}/`);
  if (!root) throw new SourceError(address, 'not a valid URL');
  return webSource({
    id: 'mirror',
    mannersFor: () => ({ stallMs: 10_000, backoffMs: 200 }),
    locate: (url) => new URL(pathInCopy(url), root),
  });
}
