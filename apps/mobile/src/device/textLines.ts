import type { Text, TextLayoutLine, View } from 'react-native';

export type TextLine = Pick<TextLayoutLine, 'text' | 'y' | 'height'>;

/**
 * The lines of an outermost `Text`, with `y` counted from the top of `ancestor`. A nested one has no
 * layout on a phone, so they come from what `onTextLayout` last `reported`.
 */
export function textLines(text: Text, ancestor: View, reported: TextLine[]): TextLine[] {
  let lines: TextLine[] = [];
  // This answers at once, from the shadow tree.
  text.measureLayout(ancestor, (_x, top) => {
    lines = reported.map((line) => ({ ...line, y: top + line.y }));
  });
  return lines;
}
