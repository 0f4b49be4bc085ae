import { BOOK_TRAITS } from '@avregs/edition/format';

import { PageScroll } from '../../ui/PageScroll';
import { LabelButton } from '../../ui/LabelButton';
import { Absences } from './Absences';
import { QueryChoices } from './QueryChoices';
import { SearchMessage } from './SearchMessage';
import type { AnsweredSearch } from './useSearch';

interface Props {
  answer: AnsweredSearch;
  /** Suggestions are glossary terms, so picking one also widens the filter. */
  onSearchAll(query: string): void;
}

export function NoMatches({ answer, onSearchAll }: Props) {
  const { query, filter, notices, suggestions, message } = answer;
  const isFiltered = filter !== 'ALL';
  const advice =
    suggestions.length > 0
      ? 'Did you mean one of these glossary terms?'
      : 'Try other words, or a citation such as 91.103.';
  return (
    <PageScroll>
      <Absences notices={notices} />
      {message ? (
        <SearchMessage icon="alert-circle-outline" title={message} />
      ) : (
        <SearchMessage
          icon="search"
          title="No matches"
          detail={isFiltered ? `Nothing in the ${BOOK_TRAITS[filter].name}. ${advice}` : advice}
        >
          <QueryChoices queries={suggestions} onPick={onSearchAll} />
          {isFiltered && (
            <LabelButton look="quiet" label="Search all books" onPress={() => onSearchAll(query)} />
          )}
        </SearchMessage>
      )}
    </PageScroll>
  );
}
