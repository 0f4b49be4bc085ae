import { diffLines } from '@avregs/edition/changes';
import { useMemo, useState } from 'react';

import type { ChangeDetail } from '../../db/changesRepository';
import { usePageColumn } from '../../ui/pageColumn';
import { PageList } from '../../ui/PageList';
import { LabelButton } from '../../ui/LabelButton';
import { useTextScale } from '../settings/preferences';
import { DiffHeader } from './DiffHeader';
import { DiffLine } from './DiffLine';
import { diffRows, type DiffRow } from './diffRows';
import { DiffTable } from './DiffTable';

const WIDEST = 1200;
/** Two columns need this much at 100% text. */
const SIDE_BY_SIDE_FROM = 700;

export function DiffView({ change }: { change: ChangeDetail }) {
  // An added, removed or merely renumbered section has one text, which is shown whole and unmarked.
  const isComparison = change.kind === 'amended' && change.extent !== 'number';
  const roomForTwo = usePageColumn(WIDEST).width >= SIDE_BY_SIDE_FROM * Math.max(1, useTextScale());
  const isSideBySide = isComparison && roomForTwo;
  const { width, margin, bottomPadding } = usePageColumn(isSideBySide ? WIDEST : undefined);

  const pairs = useMemo(() => {
    const text = change.newHtml ?? change.oldHtml ?? '';
    return diffLines(isComparison ? (change.oldHtml ?? '') : text, text);
  }, [change, isComparison]);
  const [unfolded, setUnfolded] = useState(isComparison ? [] : [0]);
  const rows = useMemo(() => diffRows(pairs, unfolded), [pairs, unfolded]);

  function renderRow({ item: row }: { item: DiffRow }) {
    if (row.type === 'table') return <DiffTable key={row.start} pairs={row.pairs} width={width} />;
    if (row.type === 'line') {
      return <DiffLine pair={row.pair} sides={isSideBySide ? ['before', 'after'] : ['both']} />;
    }
    return (
      <LabelButton
        look="quiet"
        icon="chevron-expand"
        label={`Show ${row.count} unchanged ${row.count === 1 ? 'passage' : 'passages'}`}
        onPress={() => setUnfolded([...unfolded, row.start])}
      />
    );
  }

  return (
    <PageList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => `${row.type}${row.start}`}
      getItemType={(row) => row.type}
      ListHeaderComponent={<DiffHeader change={change} isSideBySide={isSideBySide} />}
      contentContainerStyle={{ paddingHorizontal: margin, paddingBottom: bottomPadding }}
    />
  );
}
