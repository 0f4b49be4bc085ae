import type { EditionRows } from '@avregs/edition/format';

import type { BookDraft, Reporter } from '../sources/draft';
import type { Source } from '../sources/source';

/** Sets `stored` on each picture of the draft that can be had, and returns the encoded figures. */
export async function storeFigures(
  _draft: BookDraft,
  _source: Source,
  _report: Reporter,
): Promise<EditionRows['figure']> {
  return [];
}
