import type { WordRun } from '@avregs/edition/changes';
import { Fragment } from 'react';
import { Text, View, type TextStyle } from 'react-native';

import { AppText } from '../../ui/AppText';

export const REMOVED_WORDS = 'bg-dangerSoft text-danger line-through';
export const ADDED_WORDS = 'bg-successSoft text-success underline';

export type Side = 'before' | 'after' | 'both';

function spoken(runs: WordRun[], side: Side): string {
  const say = (verb: string, words: string) => (words ? ` (${verb}: ${words}) ` : '');
  const parts = runs.map(({ changed, before, after }) => {
    if (!changed) return after;
    return (
      say('removed', side === 'after' ? '' : before) + say('added', side === 'before' ? '' : after)
    );
  });
  return parts.join('');
}

/** The space after the last word stays unmarked. */
function Marked({ words, look }: { words: string; look: string }) {
  const marked = words.trimEnd();
  return (
    <>
      <Text className={look}>{marked}</Text>
      {words.slice(marked.length)}
    </>
  );
}

interface Props {
  runs: WordRun[];
  side: Side;
  style: TextStyle;
}

/** Struck through or underlined as well as coloured, and spelled out for a screen reader. */
export function MarkedText({ runs, side, style }: Props) {
  const label = runs.some((run) => run.changed) ? spoken(runs, side) : undefined;
  return (
    <View accessible role="group" aria-label={label}>
      <AppText style={style}>
        {runs.map(({ changed, before, after }, index) => {
          if (!changed) {
            // Removed words follow on with the spacing that they had.
            const readsOld = side === 'before' || (side === 'both' && runs[index + 1]?.before);
            return readsOld ? before : after;
          }
          return (
            <Fragment key={index}>
              {side !== 'after' && <Marked words={before} look={REMOVED_WORDS} />}
              {side === 'both' && after !== '' && /\S$/.test(before) && ' '}
              {side !== 'before' && <Marked words={after} look={ADDED_WORDS} />}
            </Fragment>
          );
        })}
      </AppText>
    </View>
  );
}
