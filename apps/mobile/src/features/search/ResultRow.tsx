import { shortCitation } from '@avregs/edition/citations';
import { BOOK_TRAITS } from '@avregs/edition/format';
import type { Quotation, SearchResult } from '@avregs/edition/search';
import { View } from 'react-native';

import { useTextBeside } from '../../navigation/panes';
import { EntryRow } from '../../ui/EntryRow';
import { TrackMark } from '../study/TrackMark';
import { SnippetText } from './SnippetText';

const placeOf = (result: SearchResult, { path }: Quotation) =>
  BOOK_TRAITS[result.book].isAlphabetical ? BOOK_TRAITS.GLOSSARY.name : shortCitation(result, path);

interface Props {
  result: SearchResult;
  /** The first result is set as a quotation, to be read where it stands. */
  isFirst: boolean;
  onOpen(quotation: Quotation): void;
}

export function ResultRow({ result, isFirst, onOpen }: Props) {
  const { kind, id, heading, snippet, runnerUp } = result;
  const beside = useTextBeside();
  const isOpen = beside?.id === id;
  const isAtRunnerUp = isOpen && !!runnerUp && beside.offset === runnerUp.offset;
  const isQuoted = isFirst && kind === 'section';
  return (
    <View className="gap-1">
      <EntryRow
        lead={placeOf(result, result)}
        title={heading}
        selected={isOpen && !isAtRunnerUp}
        trailing={isQuoted ? false : undefined}
        onPress={() => onOpen(result)}
      >
        <View className={isQuoted ? 'mt-1 gap-1.5 border-l-2 border-accentFill pl-3' : 'gap-0.5'}>
          <SnippetText snippet={snippet} tone={isQuoted ? 'ink' : 'muted'} />
        </View>
        {kind === 'section' && <TrackMark sectionId={id} />}
      </EntryRow>
      {runnerUp && (
        <View className="pl-4">
          <EntryRow
            lead="Also in this section"
            title={shortCitation(result, runnerUp.path)}
            selected={isAtRunnerUp}
            onPress={() => onOpen(runnerUp)}
          >
            <SnippetText snippet={runnerUp.snippet} tone="muted" />
          </EntryRow>
        </View>
      )}
    </View>
  );
}
