import { ECFR_SITE, FAA_SITE, SourceError } from '../source';

const SITE_FOLDERS = [
  [ECFR_SITE, 'ecfr'],
  [FAA_SITE, 'faa'],
] as const;

/** Where a folder or mirror keeps the file that has this official address, still URL-encoded. */
export function pathInCopy(url: string): string {
  const { href = '', pathname = '', searchParams } = URL.parse(url) ?? {};
  const folder = SITE_FOLDERS.find(([site]) => href.startsWith(site))?.[1];
  if (!folder) throw new SourceError(url, 'outside the two sites that this source copies');
  const part = searchParams?.get('part');
  if (part) return folder + pathname.replace(/\.xml$/, `.part-${encodeURIComponent(part)}.xml`);
  return `${folder}${pathname}${pathname.endsWith('/') ? 'index.html' : ''}`;
}
