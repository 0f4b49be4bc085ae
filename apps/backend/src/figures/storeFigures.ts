import { OFFICIAL_SOURCE, type EditionRows } from '@avregs/edition/format';
import pLimit from 'p-limit';

import { sha256 } from '../hashing';
import { picturesOf, type Picture } from '../markup/blocks';
import { groupsOf, sectionsOf, type BookDraft, type Reporter } from '../sources/draft';
import type { Source } from '../sources/source';
import { FIGURE_MIME } from './encodeFigure';
import { registerNameOf } from './locations';
import { createObtainer, type ObtainedFigure } from './obtainFigures';
import { withholdSharedPictures } from './sharedPictures';

const CONCURRENCY = 4;
/** Past this the site is down, and the last edition is better than one without its figures. */
const MAX_OUTAGES = 5;

/** The figures of the edition that the store has. */
export interface HeldFigures {
  /** Today's code made them, and would encode the same images to the same bytes. */
  isOfThisBuilder: boolean;
  copyOf(picture: Picture): ObtainedFigure | undefined;
  /** Whether it has a placeholder for this picture. */
  lacks(picture: Picture): boolean;
  shownIn(sectionId: string): number;
}

export interface StoredFigures {
  rows: EditionRows['figure'];
  /** The addresses that gave no image, to be tried again at the next check. */
  wanted: string[];
}

function picturesByUrl({ root }: BookDraft): Map<string, [Picture, ...Picture[]]> {
  const blocks = [
    ...groupsOf(root).flatMap((group) => group.notes),
    ...sectionsOf(root).flatMap((section) => section.blocks),
  ];
  const byUrl = new Map<string, [Picture, ...Picture[]]>();
  for (const picture of blocks.flatMap(picturesOf)) {
    if (!byUrl.get(picture.url)?.push(picture)) byUrl.set(picture.url, [picture]);
  }
  return byUrl;
}

/** The store can have a figure that it cannot name, such as one whose file has been renamed. */
function refuseLoss({ root }: BookDraft, outages: Map<string, Error>, held: HeldFigures): void {
  for (const { id, blocks } of sectionsOf(root)) {
    const pictures = blocks.flatMap(picturesOf);
    const outage = pictures.map(({ url }) => outages.get(url)).find(Boolean);
    if (outage && pictures.filter(({ stored }) => stored).length < held.shownIn(id)) throw outage;
  }
}

/** Sets `stored` on each picture of the draft that can be had, and returns the encoded figures. */
export async function storeFigures(
  draft: BookDraft,
  source: Source,
  report: Reporter,
  held?: HeldFigures,
): Promise<StoredFigures> {
  const byUrl = picturesByUrl(draft);
  const obtain = createObtainer(source, [...byUrl.keys()]);
  const limit = pLimit(CONCURRENCY);
  const sought = [...byUrl].map(([url, uses]) => {
    // The Federal Register never gives an image's name to another.
    const settled = held?.isOfThisBuilder && registerNameOf(url, source) && held.copyOf(uses[0]);
    return { url, uses, asked: settled || limit(obtain, url) };
  });

  const images = new Map<string, Uint8Array>();
  function show(uses: Picture[], { bytes, ...details }: ObtainedFigure) {
    const hash = sha256(bytes);
    images.set(hash, bytes);
    for (const picture of uses) picture.stored = { hash, ...details };
  }

  const wanted: string[] = [];
  const outages = new Map<string, Error>();
  for (const { url, uses, asked } of sought) {
    const outcome = await asked;
    if ('bytes' in outcome) {
      show(uses, outcome);
      continue;
    }
    wanted.push(url);
    const { fault, cause } = outcome;
    const copy = cause === 'absent' ? undefined : held?.copyOf(uses[0]);
    if (copy) show(uses, copy);
    else if (cause === 'outage' && !held?.lacks(uses[0])) outages.set(url, fault);
    const why = fault.message.startsWith(url) ? fault.message : `${url}: ${fault.message}`;
    report(`${copy ? 'Figure kept from the last edition' : 'Figure not available'}: ${why}`);
  }

  const [outage] = outages.values();
  if (outages.size > MAX_OUTAGES) {
    throw new Error(`${outages.size} figures are out of reach: ${outage?.message}`);
  }
  if (held) refuseLoss(draft, outages, held);
  const lacking = sought.filter(({ uses }) => !uses[0].stored).length;
  if (source.id === OFFICIAL_SOURCE && lacking > Math.max(MAX_OUTAGES, sought.length / 2)) {
    throw new Error(`${lacking} of ${sought.length} figures are missing; they may have moved`);
  }

  withholdSharedPictures(sectionsOf(draft.root), report);
  const shown = new Set([...byUrl.values()].flat().map(({ stored }) => stored?.hash));
  const rows = [...images].map(([hash, bytes]) => ({ hash, mime: FIGURE_MIME, bytes }));
  return { rows: rows.filter(({ hash }) => shown.has(hash)), wanted };
}
