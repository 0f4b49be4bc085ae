import { useOpen } from '../../navigation/routes';
import { EntryRow } from '../../ui/EntryRow';
import { formatDay } from '../../ui/formatDay';
import { useProGate } from '../pro/useProGate';
import { usePairs } from './changes';

export function ChangesEntry() {
  const open = useOpen();
  const withPro = useProGate();
  const latest = usePairs()
    ?.map(({ toDate }) => toDate)
    .sort()
    .at(-1);
  return (
    <EntryRow
      icon="git-compare"
      title="What changed"
      subtitle={latest ? `Up to the edition of ${formatDay(latest)}` : 'No updates yet'}
      onPress={() => withPro('changes', () => open('Changes'))}
    />
  );
}
