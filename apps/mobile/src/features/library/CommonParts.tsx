import { tocIds } from '@avregs/edition/format';
import { useQuery } from '@tanstack/react-query';
import { Pressable, View } from 'react-native';

import { existingTocIds } from '../../db/contentsRepository';
import { useOpen } from '../../navigation/routes';
import { AppText } from '../../ui/AppText';
import { GroupTitle } from '../../ui/GroupTitle';

const PARTS = Object.entries({
  1: 'Definitions',
  43: 'Maintenance',
  61: 'Certificates',
  67: 'Medicals',
  91: 'Flight rules',
  107: 'Drones',
  121: 'Airlines',
  135: 'Charter',
  141: 'Pilot schools',
}).map(([part, subject]) => ({ id: tocIds.part(part), part, subject }));

export function CommonParts() {
  const open = useOpen();
  const { data: present = [] } = useQuery({
    queryKey: ['commonParts'],
    queryFn: () => existingTocIds(PARTS.map(({ id }) => id)),
  });
  if (present.length === 0) return null;

  return (
    <>
      <GroupTitle title="Most used parts" />
      <View className="flex-row flex-wrap gap-2">
        {PARTS.filter(({ id }) => present.includes(id)).map(({ id, part, subject }) => (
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
