import { ECFR_SITE, FAA_SITE, SourceError } from '../source';

const SITE_FOLDERS = [
  [ECFR_SITE, 'ecfr'],
  [FAA_SITE, 'faa'],
] as const;

/** Where a folder or mirror keeps the file that has this official address, still URL-encoded. */
export function pathInCopy(url: string): string {
  const { href = '', pathname = '' } = URL.parse(url) ?? {};
  const folder = SITE_FOLDERS.find(([site]) => href.startsWith(site))?.[1];
  if (!folder) throw new SourceError(url, 'outside the two sites that this source copies');
  return `${folder}${pathname}${pathname.endsWith('/') ? 'index.html' : ''}`;
}
