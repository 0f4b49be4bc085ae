import { BOOK_TRAITS, BOOKS } from '@avregs/edition/format';
import type { SearchFilter } from '@avregs/edition/search';
import { useState } from 'react';
import { View } from 'react-native';

import { NoMatches } from '../features/search/NoMatches';
import { rememberSearch } from '../features/search/recentSearches';
import { ResultList } from '../features/search/ResultList';
import { SearchStart } from '../features/search/SearchStart';
import { useSearch } from '../features/search/useSearch';
import { Page } from '../ui/Page';
import { SearchField } from '../ui/SearchField';
import { SegmentPicker } from '../ui/SegmentPicker';
import { TabTitle } from '../ui/TabTitle';

const FILTERS: { value: SearchFilter; label: string }[] = [
  { value: 'ALL', label: 'All' },
  ...BOOKS.map((book) => ({ value: book, label: BOOK_TRAITS[book].name })),
];

export function SearchScreen() {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<SearchFilter>('ALL');
  const answer = useSearch(query, filter);

  function searchAll(text: string) {
    setQuery(text);
    setFilter('ALL');
  }

  return (
    <Page>
      <TabTitle title="Search">
        <SearchField
          label="Search the books"
          placeholder="Citation, topic or question"
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => rememberSearch(query)}
        />
        <SegmentPicker label="Search in" options={FILTERS} value={filter} onChange={setFilter} />
      </TabTitle>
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
