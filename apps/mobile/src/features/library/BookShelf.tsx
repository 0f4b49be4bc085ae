import { BOOK_NAMES, BOOKS, ROOT_TOC_IDS } from '@avregs/edition/format';

import { useOpen } from '../../navigation/routes';
import { EntryRow } from '../../ui/EntryRow';
import { EditionCurrency } from '../updates/EditionCurrency';

const COVERS = {
  REG: { icon: 'document-text', subtitle: '14 CFR, Aeronautics and Space' },
  AIM: { icon: 'book', subtitle: 'Aeronautical Information Manual' },
  GLOSSARY: { icon: 'chatbubbles', subtitle: 'Pilot/Controller Glossary' },
} as const;

export function BookShelf() {
  const open = useOpen();
  return BOOKS.map((book) => (
    <EntryRow
      key={book}
      title={BOOK_NAMES[book]}
      {...COVERS[book]}
      onPress={() => open('Contents', { id: ROOT_TOC_IDS[book] })}
    >
      <EditionCurrency book={book} />
    </EntryRow>
  ));
}
