import { OFFICIAL_SOURCE, type Book, type ManifestEntry } from '@avregs/edition/format';

import { picturesOf } from '../markup/blocks';
import { groupsOf, sectionsOf, type BookDraft, type Issue } from '../sources/draft';
import type { StoredSection } from './readEdition';

const MAX_SHARE_REMOVED = 0.1;

/** Far below the true counts, and far above what is left of a broken download. */
const OFFICIAL_FLOORS: Record<Book, { sections: number; pictures: number }> = {
  REG: { sections: 4000, pictures: 0 },
  AIM: { sections: 300, pictures: 150 },
  GLOSSARY: { sections: 1200, pictures: 0 },
};

export function refuseTestOverOfficial(held: ManifestEntry[], sourceId: string): void {
  if (sourceId !== OFFICIAL_SOURCE && held.some((entry) => entry.sourceId === OFFICIAL_SOURCE)) {
    throw new Error('this store holds official content; build test content into another store');
  }
}

export function refuseOlderDate(heldDate: string, issue: Issue): void {
  if (issue.effectiveDate < heldDate) {
    throw new Error(
      `the source's edition of ${issue.effectiveDate} is older than the store's of ${heldDate}`,
    );
  }
}

export function refuseRepeatedIds({ root }: BookDraft): void {
  const seen = new Set<string>();
  for (const { id } of [...groupsOf(root), ...sectionsOf(root)]) {
    if (seen.has(id)) throw new Error(`the id ${id} is used twice`);
    seen.add(id);
  }
}

export function refuseTooLittle({ book, root }: BookDraft, sourceId: string): void {
  const sections = sectionsOf(root);
  if (sections.length === 0) throw new Error('the source has no sections');
  if (sourceId !== OFFICIAL_SOURCE) return;
  const pictures = sections.flatMap(({ blocks }) => blocks.flatMap(picturesOf));
  const counts = { sections: sections.length, pictures: pictures.length };
  for (const what of ['sections', 'pictures'] as const) {
    const floor = OFFICIAL_FLOORS[book][what];
    if (counts[what] < floor) {
      throw new Error(`only ${counts[what]} ${what}, below the official book's floor of ${floor}`);
    }
  }
}

/** A section is gone when it is missing, reserved or emptied, but not when it is renumbered. */
export function refuseMassRemoval(held: Iterable<StoredSection>, { root }: BookDraft): void {
  const before = new Map<string, string>();
  for (const { id, heading, reserved, bodyHtml } of held) {
    if (!reserved && bodyHtml) before.set(id, heading);
  }
  const after = sectionsOf(root).filter(({ reserved, blocks }) => !reserved && blocks.length > 0);
  const keptIds = new Set(after.map(({ id }) => id));
  const newHeadings = after.filter(({ id }) => !before.has(id)).map(({ heading }) => heading);
  const movedHeadings = new Set(newHeadings);
  const gone = [...before].filter(
    ([id, heading]) => !keptIds.has(id) && !movedHeadings.has(heading),
  );
  // Headings repeat, so a few new sections must not excuse the loss of many.
  const lost = Math.max(gone.length, before.size - after.length);

  if (lost > before.size * MAX_SHARE_REMOVED) {
    throw new Error(
      `${lost} of ${before.size} sections are gone, more than a tenth. ` +
        'If that is right, build with --allow-mass-removal',
    );
  }
}
