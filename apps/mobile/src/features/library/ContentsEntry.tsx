import { traitsOf } from '@avregs/edition/format';

import { useOpen } from '../../navigation/routes';
import { AppText } from '../../ui/AppText';
import { EntryRow } from '../../ui/EntryRow';
import { GroupTitle } from '../../ui/GroupTitle';
import { TrackMark } from '../study/TrackMark';
import type { ContentsRow } from './contents';

/** `§§ 91.101–91.199`, for a subpart. */
function sectionRange({ first, last }: ContentsRow): string | undefined {
  const [from, to] = [first, last].map((citation) => /(?<!§)§ (.+)/.exec(citation ?? '')?.[1]);
  if (!first || !from || !to) return undefined;
  return from === to ? first : `${first.replace('§', '§§')}–${to}`;
}

export function ContentsEntry({ row }: { row: ContentsRow }) {
  const open = useOpen();
  const { id, label, title } = row;

  if (row.isHeading) {
    const name = [label, title].filter(Boolean).join(' · ');
    if (!/^(?:Chapter|Title) /.test(label)) return <GroupTitle title={name} />;
    return (
      <AppText role="heading" kind="strong" className="px-1 pt-5">
        {name}
      </AppText>
    );
  }
  if (row.kind === 'group') {
    const range = label.startsWith('Subpart') ? sectionRange(row) : undefined;
    return (
      <EntryRow
        lead={range ? `${label} · ${range}` : label}
        title={title}
        dimmed={!!row.empty}
        onPress={() => open('Contents', { id })}
      />
    );
  }
  return (
    <EntryRow
      lead={traitsOf(id).isAlphabetical ? undefined : label.replace(/^Part \w+, /, '')}
      title={title}
      dimmed={!!row.empty}
      onPress={() => open('Reader', { id })}
    >
      <TrackMark sectionId={id} />
    </EntryRow>
  );
}
