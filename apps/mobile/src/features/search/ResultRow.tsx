import { BOOK_TRAITS } from '@avregs/edition/format';
import { snippetRuns, type SearchResult } from '@avregs/edition/search';
import { Text } from 'react-native';

import { AppText } from '../../ui/AppText';
import { EntryRow } from '../../ui/EntryRow';
import { shortCitation } from '../reader/citation';
import { TrackMark } from '../study/TrackMark';

const placeOf = (result: SearchResult) =>
  BOOK_TRAITS[result.book].isAlphabetical
    ? BOOK_TRAITS.GLOSSARY.name
    : shortCitation(result, result.path);

export function ResultRow({ result, onPress }: { result: SearchResult; onPress(): void }) {
  return (
    <EntryRow lead={placeOf(result)} title={result.heading} onPress={onPress}>
      {result.snippet.text !== '' && (
        <AppText kind="small" tone="muted">
          {snippetRuns(result.snippet).map(({ text, bold }, index) =>
            bold ? (
              <Text key={index} className="font-bold text-ink">
                {text}
              </Text>
            ) : (
              text.replace(/\s*\t\s*/g, ' · ')
            ),
          )}
        </AppText>
      )}
      {result.kind === 'section' && <TrackMark sectionId={result.id} />}
    </EntryRow>
  );
}
