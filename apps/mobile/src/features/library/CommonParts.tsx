import { CFR_TITLES, tocIds, type CfrTitle } from '@avregs/edition/format';
import { useQuery } from '@tanstack/react-query';
import { Pressable, View } from 'react-native';

import { existingTocIds } from '../../db/contentsRepository';
import { useOpen } from '../../navigation/routes';
import { AppText } from '../../ui/AppText';
import { GroupTitle } from '../../ui/GroupTitle';

const HEADINGS: Record<CfrTitle, string> = { 14: 'Most used parts', 49: '49 CFR · Transportation' };

const SUBJECTS: Record<CfrTitle, Record<number, string>> = {
  14: {
    1: 'Definitions',
    43: 'Maintenance',
    61: 'Certificates',
    67: 'Medicals',
    91: 'Flight rules',
    107: 'Drones',
    121: 'Airlines',
    135: 'Charter',
    141: 'Pilot schools',
  },
  49: { 175: 'Hazmat', 830: 'NTSB reports', 1552: 'TSA training' },
};

function PartsOfTitle({ title }: { title: CfrTitle }) {
  const open = useOpen();
  const parts = Object.entries(SUBJECTS[title]).map(([part, subject]) => ({
    id: tocIds.part(part, title),
    part,
    subject,
  }));
  const { data: present = [] } = useQuery({
    queryKey: ['commonParts', title],
    queryFn: () => existingTocIds(parts.map(({ id }) => id)),
  });
  if (present.length === 0) return null;

  return (
    <>
      <GroupTitle title={HEADINGS[title]} />
      <View className="flex-row flex-wrap gap-2">
        {parts
          .filter(({ id }) => present.includes(id))
          .map(({ id, part, subject }) => (
            <Pressable
              key={id}
              role="button"
              aria-label={`Part ${part}, ${subject}`}
              onPress={() => open('Contents', { id })}
              className="grow basis-[30%] rounded-xl border border-line bg-surface px-3 py-2 active:bg-raised"
            >
              <AppText kind="heading">{part}</AppText>
              <AppText kind="small" tone="muted">
                {subject}
              </AppText>
            </Pressable>
          ))}
      </View>
    </>
  );
}

export const CommonParts = () =>
  CFR_TITLES.map((title) => <PartsOfTitle key={title} title={title} />);
