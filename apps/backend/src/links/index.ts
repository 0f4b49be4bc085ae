import type { EditionRows } from '@avregs/edition/format';

import type { BookDraft, Reporter } from '../sources/draft';

/** Everything that can be linked to, in all three books. */
export interface Linkable {
  sections: { id: string; heading: string; bodyHtml: string }[];
  tocIds: string[];
}

/** The linker turns a draft's references and terms into links, and returns who cites what. */
export function createLinker(_linkable: Linkable) {
  return (_draft: BookDraft, _report: Reporter): EditionRows['reference'] => [];
}
