import path from 'node:path/posix';

import { OFFICIAL_SOURCE } from '@avregs/edition/format';
import { unzipSync } from 'fflate';

import { SourceError, type Source } from '../sources/source';
import { MAX_FILE_BYTES } from '../sources/transport/limits';
import { OutageError } from '../sources/transport/webSource';
import { GOVINFO_SITE, REGISTER_IMAGES_SITE } from '../sources/transport/webSources';

const GRAPHICS_ZIP = `${GOVINFO_SITE}bulkdata/ECFR/title-14/ECFR-title14-graphics.zip`;
const RULE_GRAPHIC = /^https?:\/\/(?:www\.)?ecfr\.gov\/graphics\//;
const REGISTER_SIZES = ['original_size', 'large'];
const OUTAGES_IN_A_ROW = 6;

type Location = (url: string) => Promise<Uint8Array>;

const foldedNameOf = (url: string) => path.basename(url).toLowerCase();

/** The name that the Federal Register gave an image, where it is served from several places. */
export function registerNameOf(url: string, source: Source): string | undefined {
  return source.id === OFFICIAL_SOURCE && RULE_GRAPHIC.test(url) ? foldedNameOf(url) : undefined;
}

function unzipWanted(zip: Uint8Array, urls: string[]): Map<string, Uint8Array> {
  const wanted = new Set(urls.map(foldedNameOf));
  let room = MAX_FILE_BYTES;
  const files = unzipSync(zip, {
    filter: ({ name, originalSize }) =>
      wanted.has(foldedNameOf(name)) && (room -= originalSize) >= 0,
  });
  return new Map(Object.entries(files).map(([name, bytes]) => [foldedNameOf(name), bytes]));
}

function inGraphicsZip(source: Source, urls: string[]): Location {
  let files: Promise<Map<string, Uint8Array>> | undefined;
  return async (url) => {
    files ??= source.read(GRAPHICS_ZIP).then((zip) => unzipWanted(zip, urls));
    const bytes = (await files).get(foldedNameOf(url));
    if (!bytes) throw new SourceError(url, 'not in the graphics zip');
    return bytes;
  };
}

function atFederalRegister(source: Source, size: string): Location {
  return (url) => {
    const id = path.parse(url).name.toUpperCase();
    return source.read(`${REGISTER_IMAGES_SITE}${id}/${id}_${size}.png`);
  };
}

/** A few waits in a row for a site that is down are enough. */
function untilDown(location: Location): Location {
  let outages: OutageError[] = [];
  return async (url) => {
    if (outages.length >= OUTAGES_IN_A_ROW) throw outages[0];
    try {
      const bytes = await location(url);
      outages = [];
      return bytes;
    } catch (error) {
      outages = error instanceof OutageError ? [...outages, error] : [];
      throw error;
    }
  };
}

/**
 * Gives the places to try for each of `urls`, in order, ending with its own address. That comes
 * last for the regulations because ecfr.gov meets programs with a block page outside its API.
 */
export function createLocator(source: Source, urls: string[]): (url: string) => Location[] {
  const atRegister = REGISTER_SIZES.map((size) => untilDown(atFederalRegister(source, size)));
  const elsewhere = [inGraphicsZip(source, urls), ...atRegister];
  const ownAddress = untilDown((url) => source.read(url.replace(/^http:/, 'https:')));
  return (url) => (registerNameOf(url, source) ? [...elsewhere, ownAddress] : [ownAddress]);
}
