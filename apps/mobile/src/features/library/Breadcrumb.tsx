import { BOOK_TRAITS, bookOf } from '@avregs/edition/format';
import { Pressable, View } from 'react-native';

import type { TocNode } from '../../db/contentsRepository';
import { useOpen } from '../../navigation/routes';
import { AppText } from '../../ui/AppText';
import { AppIcon } from '../../ui/AppIcon';
import { isHeadingGroup } from './contents';

export const shortName = ({ id, parentId, label, title }: TocNode) =>
  parentId === '' ? BOOK_TRAITS[bookOf(id)].name : label || title;

/** `nodes` runs from the book's root downwards. */
export function Breadcrumb({ nodes }: { nodes: TocNode[] }) {
  const open = useOpen();
  const steps = nodes.filter((node) => node.parentId === '' || !isHeadingGroup(node));
  return (
    <View className="flex-row flex-wrap items-center">
      {steps.map((node, index) => (
        <Pressable
          key={node.id}
          role="link"
          aria-label={shortName(node)}
          onPress={() => open('Contents', { id: node.id })}
          className="min-h-11 min-w-11 flex-row items-center gap-1 pr-1 active:opacity-60"
        >
          {index > 0 && <AppIcon name="chevron-forward" size={12} />}
          <AppText kind="smallStrong" tone="accent">
            {shortName(node)}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}
