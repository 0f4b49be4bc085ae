import { commonPath, fullCitation } from '@avregs/edition/citations';

import { formatDay } from '../../../ui/formatDay';
import { useActiveEdition, useIsTestContent } from '../../library/editions';
import { pathAt } from '../place/offsets';
import type { OpenSection } from '../useSection';
import { quotedText } from './quotedText';
import type { Selection } from './selection';

/** The selected text as it is copied or shared: with its citation and the edition's date. */
export function useQuotation(section: OpenSection, { start, end }: Selection): string {
  const edition = useActiveEdition(section.book);
  const { blocks } = section;
  const credit = [
    fullCitation(section, commonPath(pathAt(blocks, start), pathAt(blocks, end - 1))),
    edition && `edition of ${formatDay(edition.effectiveDate)}`,
    useIsTestContent(section.book) && 'test content, not for flight',
  ];
  return `${quotedText(blocks, { start, end })}\n\n— ${credit.filter(Boolean).join(', ')}`;
}
