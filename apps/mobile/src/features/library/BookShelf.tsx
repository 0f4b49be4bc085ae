import { BOOK_TRAITS, BOOKS } from '@avregs/edition/format';

import { useOpen } from '../../navigation/routes';
import { EntryRow } from '../../ui/EntryRow';
import { EditionCurrency } from '../updates/EditionCurrency';

const COVERS = {
  REG: { icon: 'document-text', subtitle: '14 CFR and parts of 49 CFR' },
  AIM: { icon: 'book', subtitle: 'Aeronautical Information Manual' },
  GLOSSARY: { icon: 'chatbubbles', subtitle: 'Pilot/Controller Glossary' },
} as const;

export function BookShelf() {
  const open = useOpen();
  return BOOKS.map((book) => (
    <EntryRow
      key={book}
      title={BOOK_TRAITS[book].name}
      {...COVERS[book]}
      onPress={() => open('Contents', { id: BOOK_TRAITS[book].rootTocId })}
    >
      <EditionCurrency book={book} />
    </EntryRow>
  ));
}
