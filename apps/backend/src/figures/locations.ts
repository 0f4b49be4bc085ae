import path from 'node:path/posix';

import { OFFICIAL_SOURCE } from '@avregs/edition/format';
import { unzipSync } from 'fflate';

import { SourceError, type Source } from '../sources/source';
import { MAX_FILE_BYTES } from '../sources/transport/limits';
import { OutageError } from '../sources/transport/webSource';
import { GOVINFO_SITE, REGISTER_IMAGES_SITE } from '../sources/transport/webSources';

const GRAPHICS_ZIP = `${GOVINFO_SITE}bulkdata/ECFR/title-14/ECFR-title14-graphics.zip`;
const RULE_GRAPHIC = /^https?:\/\/(?:www\.)?ecfr\.gov\/graphics\//;

export type Location = (url: string) => Promise<Uint8Array>;

const fileNameOf = (url: string) => path.basename(url).toLowerCase();

/** The name that the Federal Register gave an image, where it is served from several places. */
export function registerNameOf(url: string, source: Source): string | undefined {
  return source.id === OFFICIAL_SOURCE && RULE_GRAPHIC.test(url) ? fileNameOf(url) : undefined;
}

function unzipWanted(zip: Uint8Array, urls: string[]): Map<string, Uint8Array> {
  const wanted = new Set(urls.map(fileNameOf));
  let room = MAX_FILE_BYTES;
  const files = unzipSync(zip, {
    filter: ({ name, originalSize }) => wanted.has(fileNameOf(name)) && (room -= originalSize) >= 0,
  });
  return new Map(Object.entries(files).map(([name, bytes]) => [fileNameOf(name), bytes]));
}

function inGraphicsZip(source: Source, urls: string[]): Location {
  let files: Promise<Map<string, Uint8Array>> | undefined;
  return async (url) => {
    files ??= source.read(GRAPHICS_ZIP).then((zip) => unzipWanted(zip, urls));
    const bytes = (await files).get(fileNameOf(url));
    if (!bytes) throw new SourceError(url, 'not in the graphics zip');
    return bytes;
  };
}

function atFederalRegister(source: Source): Location {
  let outage: OutageError | undefined;
  return async (url) => {
    // One wait for a site that is down is enough.
    if (outage) throw outage;
    const { name, ext } = path.parse(fileNameOf(url));
    try {
      return await source.read(`${REGISTER_IMAGES_SITE}${name.toUpperCase()}/original${ext}`);
    } catch (error) {
      if (error instanceof OutageError) outage = error;
      throw error;
    }
  };
}

/**
 * Gives the places to try for each of `urls`, in order, ending with its own address. That comes
 * last for the regulations because ecfr.gov meets programs with a block page outside its API.
 */
export function createLocator(source: Source, urls: string[]): (url: string) => Location[] {
  const elsewhere = [inGraphicsZip(source, urls), atFederalRegister(source)];
  const ownAddress: Location = (url) => source.read(url.replace(/^http:/, 'https:'));
  return (url) => (registerNameOf(url, source) ? [...elsewhere, ownAddress] : [ownAddress]);
}
