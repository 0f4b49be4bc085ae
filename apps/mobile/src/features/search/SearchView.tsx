import { BOOK_TRAITS, BOOKS } from '@avregs/edition/format';
import type { SearchFilter } from '@avregs/edition/search';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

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
  const answer = useSearch(query, filter);

  function searchAll(text: string) {
    setQuery(text);
    setFilter('ALL');
  }

  const field = (
    <SearchField
      label="Search the books"
      placeholder="Citation, topic or question"
      value={query}
      autoFocus={lastQuery !== undefined}
      selectTextOnFocus={query === lastQuery}
      onChangeText={setQuery}
      onSubmitEditing={() => rememberSearch(query)}
    />
  );
  const filters = (
    <SegmentPicker label="Search in" options={FILTERS} value={filter} onChange={setFilter} />
  );

  return (
    <Page>
      {renderHead(field, filters)}
      {answer ? (
        <View testID={`answer:${answer.query}`} className="flex-1">
          {answer.results.length > 0 ? (
            <ResultList answer={answer} />
          ) : (
            <NoMatches answer={answer} onSearchAll={searchAll} />
          )}
        </View>
      ) : (
        <SearchStart onPick={setQuery} />
      )}
    </Page>
  );
}
