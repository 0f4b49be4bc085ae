import { useOpen } from '../../navigation/routes';
import { PillButton } from '../../ui/PillButton';
import { useProGate } from '../pro/useProGate';
import { useRecentChange } from './changes';

export function ChangedChip({ sectionId }: { sectionId: string }) {
  const open = useOpen();
  const allow = useProGate();
  const change = useRecentChange(sectionId);
  if (!change) return null;
  const onlyNotes = change.extent === 'notes';
  return (
    <PillButton
      active={!onlyNotes}
      icon="git-compare"
      label={onlyNotes ? 'Source notes changed' : 'Changed'}
      onPress={() => allow('changes') && open('Diff', { changeId: change.id })}
    />
  );
}
