import { diffSection } from '@avregs/edition/changes';
import { useMemo } from 'react';
import { View } from 'react-native';

import type { ChangeDetail } from '../../db/changesRepository';
import { useRouteState } from '../../navigation/panes';
import { LabelButton } from '../../ui/LabelButton';
import { usePageColumn } from '../../ui/pageColumn';
import { PageList } from '../../ui/PageList';
import { useIsPro } from '../pro/entitlement';
import { useTextScale } from '../settings/preferences';
import { ChangeBar } from './ChangeBar';
import { useMarkSeen } from './changes';
import { DiffControls } from './DiffControls';
import { DiffHeader } from './DiffHeader';
import { DiffLine } from './DiffLine';
import { diffRows, type DiffRow } from './diffRows';
import { DiffTableRow } from './DiffTableRow';
import { useChangeSteps } from './useChangeSteps';

const WIDEST = 1200;
/** Two columns need this much at 100% text. */
const SIDE_BY_SIDE_FROM = 560;

function foldLabel({ count, minorCount }: { count: number; minorCount: number }) {
  const passages = count === 1 ? 'passage' : 'passages';
  if (minorCount === 0) return `Show ${count} unchanged ${passages}`;
  return `Show ${count} ${passages}${minorCount < count ? `, ${minorCount}` : ''} with minor changes`;
}

interface Props {
  change: ChangeDetail;
  onTurn(changeId: number): void;
}

export function DiffView({ change, onTurn }: Props) {
  useMarkSeen(change.id);
  const isPro = useIsPro();
  // An added, removed or merely renumbered section has one text, which is shown whole and unmarked.
  const isComparison = change.kind === 'amended' && change.extent !== 'number';
  const roomForTwo = usePageColumn(WIDEST).width >= SIDE_BY_SIDE_FROM * Math.max(1, useTextScale());
  const isSideBySide = isComparison && roomForTwo;
  const { margin, bottomPadding } = usePageColumn(isSideBySide ? WIDEST : undefined);

  const entries = useMemo(() => {
    const text = change.newHtml ?? change.oldHtml ?? '';
    return diffSection(isComparison ? (change.oldHtml ?? '') : text, text, change.book);
  }, [change, isComparison]);
  const isChanged = entries.some(({ weight }) => weight !== 'none');
  const [unfolded, setUnfolded] = useRouteState('unfolded', () => (isChanged ? [] : [0]));
  const rows = useMemo(() => diffRows(entries, unfolded), [entries, unfolded]);
  const steps = useChangeSteps(rows);

  function renderRow({ item: row }: { item: DiffRow }) {
    if (row.type === 'fold') {
      return (
        <LabelButton
          look="quiet"
          icon="chevron-expand"
          label={foldLabel(row)}
          onPress={() => setUnfolded([...unfolded, row.start])}
        />
      );
    }
    const { entry } = row;
    return (
      <View>
        {entry.weight !== 'none' && <ChangeBar />}
        {entry.shape === 'row' ? (
          <DiffTableRow entry={entry} />
        ) : (
          <DiffLine entry={entry} sides={isSideBySide ? ['before', 'after'] : ['both']} />
        )}
      </View>
    );
  }

  return (
    <>
      <PageList
        {...steps.listProps}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => `${row.type}${row.start}`}
        getItemType={(row) => (row.type === 'fold' ? row.type : row.entry.shape)}
        ListHeaderComponent={
          <DiffHeader change={change} isSideBySide={isSideBySide} isChanged={isChanged} />
        }
        contentContainerStyle={{ paddingHorizontal: margin, paddingBottom: bottomPadding }}
      />
      {isPro && <DiffControls changeId={change.id} steps={steps} onTurn={onTurn} />}
    </>
  );
}
