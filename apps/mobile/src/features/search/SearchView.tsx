import { BOOK_TRAITS, BOOKS } from '@avregs/edition/format';
import type { SearchFilter } from '@avregs/edition/search';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Narrowing } from './DivisionChoices';
import { NoMatches } from './NoMatches';
import { rememberSearch } from './recentSearches';
import { ResultList } from './ResultList';
import { SearchStart } from './SearchStart';
import { useSearch } from './useSearch';
import { Page } from '../../ui/Page';
import { SearchField } from '../../ui/SearchField';
import { SegmentPicker } from '../../ui/SegmentPicker';

const FILTERS: { value: SearchFilter; label: string }[] = [
  { value: 'ALL', label: 'All' },
  ...BOOKS.map((book) => ({ value: book, label: BOOK_TRAITS[book].name })),
];

interface Props {
  /** Opens with the keyboard up and this selected, so that typing replaces it. */
  lastQuery?: string;
  renderHead(field: ReactNode, filters: ReactNode): ReactNode;
}

export function SearchView({ lastQuery, renderHead }: Props) {
  const [query, setQuery] = useState(lastQuery ?? '');
  const [filter, setFilter] = useState<SearchFilter>('ALL');
  const [narrowing, setNarrowing] = useState<Narrowing>();
  const answer = useSearch(query, filter, narrowing?.chosen?.id);

  /** A new search is never narrowed, lest a forgotten choice hide its answer. */
  function ask(text: string, book = filter) {
    setQuery(text);
    setFilter(book);
    setNarrowing(undefined);
  }

  const field = (
    <SearchField
      label="Search the books"
      placeholder="Citation, topic or question"
      value={query}
      autoFocus={lastQuery !== undefined}
      selectTextOnFocus={query === lastQuery}
      onChangeText={ask}
      onSubmitEditing={() => rememberSearch(query)}
    />
  );
  const filters = (
    <SegmentPicker
      label="Search in"
      options={FILTERS}
      value={filter}
      onChange={(book) => ask(query, book)}
    />
  );

  return (
    <Page>
      {renderHead(field, filters)}
      {answer ? (
        <View testID={`answer:${answer.query}`} className="flex-1">
          {answer.results.length > 0 ? (
            <ResultList answer={answer} narrowing={narrowing} onNarrow={setNarrowing} />
          ) : (
            <NoMatches answer={answer} onSearchAll={(text) => ask(text, 'ALL')} />
          )}
        </View>
      ) : (
        <SearchStart onPick={ask} />
      )}
    </Page>
  );
}
