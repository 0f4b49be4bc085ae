import type { HtmlSpan } from '@avregs/edition/markup';
import { useContext, useLayoutEffect, useState } from 'react';
import type { Text, TextLayoutEvent } from 'react-native';

import { textLines, type TextLine } from '../../../device/textLines';
import { DrawnPassagesContext, type DrawnPassage } from './drawnLines';

/**
 * Lets the reader measure a passage. Gives the props for each of its outermost `Text`s, of which
 * there are several where a picture interrupts it.
 */
export function useLineReports(passage: HtmlSpan, repeated: boolean) {
  const passages = useContext(DrawnPassagesContext);
  const [parts] = useState<{ node?: Text | null; reported: TextLine[] }[]>([]);

  useLayoutEffect(() => {
    const drawn: DrawnPassage = {
      passage,
      repeated,
      linesIn: (ancestor) =>
        parts.flatMap(({ node, reported }) => (node ? textLines(node, ancestor, reported) : [])),
    };
    passages?.add(drawn);
    return () => void passages?.delete(drawn);
  }, [passages, parts, passage, repeated]);

  return (index: number) => {
    const part = (parts[index] ??= { reported: [] });
    return {
      ref: (node: Text | null) => void (part.node = node),
      onTextLayout: (event: TextLayoutEvent) => void (part.reported = event.nativeEvent.lines),
    };
  };
}
