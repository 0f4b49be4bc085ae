import type { ChangeExtent } from '@avregs/edition/changes';

import { useOpen } from '../../navigation/routes';
import { PillButton } from '../../ui/PillButton';
import { useProGate } from '../pro/useProGate';
import { useRecentChange } from './changes';

const LABELS: Partial<Record<ChangeExtent, string>> = {
  style: 'Changed in style',
  notes: 'Source notes changed',
  number: 'Changed number',
};

export function ChangedChip({ sectionId }: { sectionId: string }) {
  const open = useOpen();
  const withPro = useProGate();
  const change = useRecentChange(sectionId);
  if (!change) return null;
  return (
    <PillButton
      active={change.extent === 'text'}
      icon="git-compare"
      label={LABELS[change.extent] ?? 'Changed'}
      onPress={() => withPro('changes', () => open('Diff', { changeId: change.id }))}
    />
  );
}
