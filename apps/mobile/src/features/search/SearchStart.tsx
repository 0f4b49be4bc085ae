import { EntryRow } from '../../ui/EntryRow';
import { GroupTitle } from '../../ui/GroupTitle';
import { PageScroll } from '../../ui/PageScroll';
import { LabelButton } from '../../ui/LabelButton';
import { QueryChoices } from './QueryChoices';
import { SearchMessage } from './SearchMessage';
import { forgetSearches, useRecentSearches } from './recentSearches';

const EXAMPLES = ['61.57(c)', 'AIM 4-3-13', 'night currency', 'How low can I fly?'];

const shortened = (query: string) => query.replace(/^(.{90}\S{0,20}).{10,}/s, '$1…');

/** What the Search tab shows before there is a query. */
export function SearchStart({ onPick }: { onPick(query: string): void }) {
  const recent = useRecentSearches();
  if (!recent) return null;

  return (
    <PageScroll>
      {recent.length === 0 ? (
        <SearchMessage
          icon="search"
          title="Search all three books"
          detail="Type a citation, a topic or a question. Put an exact phrase in quotes."
        >
          <QueryChoices queries={EXAMPLES} onPick={onPick} />
        </SearchMessage>
      ) : (
        <GroupTitle
          title="Recent searches"
          action={<LabelButton look="quiet" label="Clear" onPress={forgetSearches} />}
        />
      )}
      {recent.map((query) => (
        <EntryRow
          key={query}
          icon="time-outline"
          title={shortened(query)}
          onPress={() => onPick(query)}
        />
      ))}
    </PageScroll>
  );
}
