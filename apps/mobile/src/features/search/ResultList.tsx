import { MAX_RESULTS, type SearchResult } from '@avregs/edition/search';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import { useOpen } from '../../navigation/routes';
import { AppText } from '../../ui/AppText';
import { PageList } from '../../ui/PageList';
import { rememberSearch } from './recentSearches';
import { ResultRow } from './ResultRow';
import type { AnsweredSearch } from './useSearch';

function countOf({ length }: SearchResult[]): string {
  if (length === 1) return '1 result';
  return length === MAX_RESULTS ? `Top ${length} results` : `${length} results`;
}

/** Memoised, so that a keystroke redraws the field at once and the list only with its answer. */
export const ResultList = memo(function ResultList({ answer }: { answer: AnsweredSearch }) {
  const { query, filter, notices, results } = answer;
  const repairedQuery = notices
    .filter((notice) => notice.kind === 'repaired')
    .reduce<string | undefined>(
      (text, { typed, word }) => (text ?? query.trim().toLowerCase()).replace(typed, word),
      undefined,
    );
  const open = useOpen();
  const ref = useRef<FlashListRef<SearchResult>>(null);
  useEffect(() => {
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filter]);

  function openResult({ kind, id, path, offset, hitQuery }: SearchResult) {
    Keyboard.dismiss();
    rememberSearch(repairedQuery ?? query);
    if (kind === 'toc') open('Contents', { id });
    else open('Reader', { id, path, offset, query: hitQuery });
  }

  const count = countOf(results);
  return (
    <PageList
      ref={ref}
      data={results}
      ListHeaderComponent={
        <AppText role="status" kind="small" tone="muted" className="px-1 pb-2">
          {repairedQuery ? `${count} for “${repairedQuery}”` : count}
        </AppText>
      }
      renderItem={({ item }) => <ResultRow result={item} onPress={() => openResult(item)} />}
    />
  );
});
