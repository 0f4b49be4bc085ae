import type { Book, EditionRows } from '@avregs/edition/format';

import type { Reporter } from '../sources/draft';

export function trackRows(
  _book: Book,
  _sections: EditionRows['section'],
  _report: Reporter,
): EditionRows['track_section'] {
  return [];
}
