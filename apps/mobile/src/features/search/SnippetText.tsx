import { snippetRuns, type Snippet } from '@avregs/edition/search';
import { Text } from 'react-native';

import { AppText, type Tone } from '../../ui/AppText';
import { shiftText } from '../reader/html/scripts';

/** Parts a row's cells, and raises a footnote's number. */
const printed = (text: string) =>
  text
    .replace(/\s*\t\s*/g, ' · ')
    .replace(/\^(\d)(?![\d/])/g, (mark, digit: string) => shiftText(digit, 'sup') ?? mark);

function linesOf({ text, bold }: Snippet): Snippet[] {
  return Array.from(text.matchAll(/.+/g), ({ index, 0: line }) => ({
    text: line,
    bold: bold
      .map(({ start, end }) => ({
        start: Math.max(start - index, 0),
        end: Math.min(end - index, line.length),
      }))
      .filter(({ start, end }) => start < end),
  }));
}

/** Never clipped to a number of lines, since the clipped words might be "unless" or "not". */
export function SnippetText({ snippet, tone }: { snippet: Snippet; tone: Tone }) {
  return linesOf(snippet).map((line, place) => (
    <AppText key={place} kind="small" tone={tone}>
      {snippetRuns(line).map(({ text, bold }, index) => (
        <Text key={index} className={bold ? 'font-bold text-ink' : undefined}>
          {printed(text)}
        </Text>
      ))}
    </AppText>
  ));
}
