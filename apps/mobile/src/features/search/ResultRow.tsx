import { BOOK_NAMES } from '@avregs/edition/format';
import { snippetRuns, type SearchResult } from '@avregs/edition/search';
import { Text } from 'react-native';

import { AppText } from '../../ui/AppText';
import { EntryRow } from '../../ui/EntryRow';
import { TrackMark } from '../study/TrackMark';

/** `§ 61.57(c)(1)`, `AIM 5-3-8 j2`. */
function placeOf({ book, citation, path = '' }: SearchResult): string {
  if (book === 'GLOSSARY') return BOOK_NAMES.GLOSSARY;
  return citation.startsWith('§') ? citation + path : `${citation} ${path}`.trim();
}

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
              text
            ),
          )}
        </AppText>
      )}
      {result.kind === 'section' && <TrackMark sectionId={result.id} />}
    </EntryRow>
  );
}
