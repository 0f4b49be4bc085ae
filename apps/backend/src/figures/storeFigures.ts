import type { EditionRows } from '@avregs/edition/format';
import pLimit from 'p-limit';

import { picturesOf, type Picture } from '../markup/blocks';
import { sha256 } from '../publish/hashing';
import { groupsOf, sectionsOf, type BookDraft, type Reporter } from '../sources/draft';
import { SourceError, type Source } from '../sources/source';
import { OutageError } from '../sources/transport/webSource';
import { encodeFigure, FIGURE_MIME, type EncodedFigure } from './encodeFigure';
import { createLocator, registerNameOf, type Location } from './locations';

const CONCURRENCY = 4;
/** Past this the site is down, and the last edition is better than one without its figures. */
const MAX_OUTAGES = 5;

type Outcome = (EncodedFigure & { origin: string }) | Error;

function picturesByUrl({ root }: BookDraft): Map<string, Picture[]> {
  const blocks = [
    ...groupsOf(root).flatMap((group) => group.notes),
    ...sectionsOf(root).flatMap((section) => section.blocks),
  ];
  const byUrl = new Map<string, Picture[]>();
  for (const picture of blocks.flatMap(picturesOf)) {
    if (!byUrl.get(picture.url)?.push(picture)) byUrl.set(picture.url, [picture]);
  }
  return byUrl;
}

/** The first location that gives a whole image, or else the last one's fault. */
async function obtain(url: string, source: Source, locations: Location[]): Promise<Outcome> {
  let fault = new Error();
  for (const read of locations) {
    try {
      const original = await read(url);
      const encoded = await encodeFigure(original).catch(({ message }: Error) => {
        throw new SourceError(url, `not a usable image (${message.split('\n')[0]})`);
      });
      // The locations serve one image as different bytes, which must not read as an amendment.
      return { ...encoded, origin: sha256(registerNameOf(url, source) ?? original) };
    } catch (error) {
      fault = error as Error;
    }
  }
  return fault;
}

async function obtainAll(urls: string[], source: Source): Promise<Outcome[]> {
  const locationsOf = createLocator(source, urls);
  const limit = pLimit(CONCURRENCY);
  let outages = 0;
  const obtainOne = async (url: string) => {
    const outcome = await obtain(url, source, locationsOf(url));
    if (outcome instanceof OutageError && ++outages > MAX_OUTAGES) {
      limit.clearQueue();
      throw outcome;
    }
    return outcome;
  };
  return Promise.all(urls.map((url) => limit(obtainOne, url)));
}

/** Sets `stored` on each picture of the draft that can be had, and returns the encoded figures. */
export async function storeFigures(
  draft: BookDraft,
  source: Source,
  report: Reporter,
): Promise<EditionRows['figure']> {
  const pictures = picturesByUrl(draft);
  const outcomes = await obtainAll([...pictures.keys()], source);
  const rows = new Map<string, EditionRows['figure'][number]>();
  const placements = [...pictures.values()];
  for (const [index, outcome] of outcomes.entries()) {
    if (outcome instanceof Error) {
      report(`Figure not available: ${outcome.message}`);
      continue;
    }
    const { bytes, ...details } = outcome;
    const hash = sha256(bytes);
    rows.set(hash, { hash, mime: FIGURE_MIME, bytes });
    for (const picture of placements[index] ?? []) picture.stored = { hash, ...details };
  }
  return [...rows.values()];
}
