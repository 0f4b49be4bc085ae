import type { Quotation, SearchResult } from '@avregs/edition/search';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';

import { useOpen } from '../../navigation/routes';
import { AppText } from '../../ui/AppText';
import { PageList } from '../../ui/PageList';
import { Absences } from './Absences';
import { DivisionChoices, nameOfDivision, type Narrowing } from './DivisionChoices';
import { rememberSearch } from './recentSearches';
import { ResultRow } from './ResultRow';
import type { AnsweredSearch } from './useSearch';
import { countOf, departures } from './wording';

interface Props {
  answer: AnsweredSearch;
  narrowing?: Narrowing;
  onNarrow(narrowing: Narrowing): void;
}

/** Memoised, so that a keystroke redraws the field at once and the list only with its answer. */
export const ResultList = memo(function ResultList({ answer, narrowing, onNarrow }: Props) {
  const { query, filter, notices, results, divisions, divisionId } = answer;
  const open = useOpen();
  const ref = useRef<FlashListRef<SearchResult>>(null);
  useEffect(() => {
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filter]);

  function openResult({ kind, id }: SearchResult, { path, offset, hitQuery }: Quotation) {
    Keyboard.dismiss();
    rememberSearch(query);
    if (kind === 'toc') open('Contents', { id });
    else open('Reader', { id, path, offset, query: hitQuery, typed: hitQuery && query.trim() });
  }

  const within = divisions.find(({ id }) => id === divisionId);
  const count = countOf(results.length) + (within ? ` in ${nameOfDivision(within)}` : '');
  return (
    <PageList
      ref={ref}
      data={results}
      ListHeaderComponent={
        <View className="gap-2 pb-2">
          <Absences notices={notices} />
          <DivisionChoices
            key={query + filter}
            divisions={divisions}
            {...narrowing}
            onNarrow={onNarrow}
          />
          <AppText role="status" kind="small" tone="muted" className="px-1">
            {[`${count}.`, ...departures(notices)].join(' ')}
          </AppText>
        </View>
      }
      getItemType={(_, index) => (index === 0 ? 'quoted' : 'listed')}
      renderItem={({ item, index }) => (
        <ResultRow result={item} isFirst={index === 0} onOpen={(at) => openResult(item, at)} />
      )}
    />
  );
});
