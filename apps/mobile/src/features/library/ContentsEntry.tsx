import { traitsOf } from '@avregs/edition/format';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { useTextBeside } from '../../navigation/panes';
import { useOpen } from '../../navigation/routes';
import { AppIcon } from '../../ui/AppIcon';
import { AppText } from '../../ui/AppText';
import { selectedProps } from '../../ui/selectedProps';
import { TrackMark } from '../study/TrackMark';
import { isHeadingGroup, type ContentsRow } from './contents';

/** A longer label, such as an appendix's, stands above its title and not beside it. */
const LONGEST_NUMBER = 10;

/** `§§ 91.101–91.199`, for a subpart. */
function sectionRange({ label, first, last }: ContentsRow): string | undefined {
  const [from, to] = [first, last].map((citation) => /(?<!§)§ (.+)/.exec(citation ?? '')?.[1]);
  if (!label.startsWith('Subpart') || !first || !from || !to) return undefined;
  return from === to ? first : `${first.replace('§', '§§')}–${to}`;
}

const joined = (...parts: (string | undefined)[]) => parts.filter(Boolean).join(' · ');

function Heading({ label, title }: ContentsRow) {
  const isMajor = /^(?:Chapter|Title) /.test(label);
  return (
    <AppText
      role="heading"
      kind={isMajor ? 'strong' : 'overline'}
      tone={isMajor ? 'ink' : 'muted'}
      className="px-2 pb-1 pt-4"
    >
      {joined(label, title)}
    </AppText>
  );
}

function Entry(row: ContentsRow) {
  const { id, kind, label, title, empty, isHeading } = row;
  const open = useOpen();
  const selected = useTextBeside()?.id === id;
  const isGroup = kind === 'group';
  const number = isGroup
    ? joined(label, sectionRange(row))
    : label.replace(/^(?:\d+ CFR )?(?:Part \w+, |AIM )?/, '');
  const frame = isHeading ? 'mb-1 mt-3 rounded-xl border' : 'my-0 rounded-none border-b';
  const fill = selected ? 'bg-accentSoft' : isHeading ? 'bg-surface' : 'bg-transparent';
  const isStacked = number.length > LONGEST_NUMBER;
  const lead = !traitsOf(id).isAlphabetical && (
    <AppText kind="smallStrong" tone={empty ? 'muted' : 'accent'} className="min-w-16">
      {number}
    </AppText>
  );

  return (
    <Pressable
      role="button"
      {...selectedProps(selected)}
      onPress={() => open(isGroup ? 'Contents' : 'Reader', { id })}
      className={`min-h-11 flex-row items-center gap-2 border-line px-2 py-1.5 active:bg-raised ${frame} ${fill}`}
    >
      {!isStacked && lead}
      <View className="flex-1">
        {isStacked && lead}
        <AppText kind={isHeading ? 'strong' : 'body'} tone={empty ? 'muted' : 'ink'}>
          {title}
        </AppText>
        {!isGroup && <TrackMark sectionId={id} isBare />}
      </View>
      {isGroup && <AppIcon name="chevron-forward" size={16} />}
      {selected && <View className="absolute inset-y-0 left-0 w-0.5 bg-accent" />}
    </Pressable>
  );
}

export const ContentsEntry = memo(function ContentsEntry({ row }: { row: ContentsRow }) {
  return row.isHeading && isHeadingGroup(row) ? <Heading {...row} /> : <Entry {...row} />;
});
