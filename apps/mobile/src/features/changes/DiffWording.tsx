import { diffWords, type DiffCell } from '@avregs/edition/changes';
import { useMemo } from 'react';
import type { TextStyle } from 'react-native';

import { DiffPictures } from './DiffPictures';
import { MarkedText, type Side } from './MarkedText';

function runsOf({ before, after, weight }: DiffCell) {
  const [old, now] = [before?.text ?? '', after?.text ?? ''];
  return weight === 'none' ? [{ changed: false, before: now, after: now }] : diffWords(old, now);
}

/** The words and pictures of a paragraph or a cell, with what changed in them marked. */
export function DiffWording(props: { cell: DiffCell; side: Side; style: TextStyle }) {
  const { cell, side, style } = props;
  const runs = useMemo(() => runsOf(cell), [cell]);
  return (
    <>
      <MarkedText runs={runs} side={side} style={style} />
      <DiffPictures cell={cell} side={side} />
    </>
  );
}
