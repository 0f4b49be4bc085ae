import { View } from 'react-native';

import type { Highlight, SavedItem } from '../../db/savedRepository';
import { Tag } from '../../ui/Tag';

/** What an update did to a saved item, if anything. */
export function StatusTags({ item }: { item: SavedItem | Highlight }) {
  const orphaned = 'orphaned' in item && !!item.orphaned;
  const reworded = 'reworded' in item && !!item.reworded;
  if (item.present && !orphaned && !reworded) return null;
  const wasRemoved = !item.present && item.changeId !== null;
  const isMissing = !item.present && !wasRemoved;
  return (
    <View className="flex-row flex-wrap gap-1">
      {orphaned && !isMissing && <Tag tone="warning" text="Text changed" />}
      {reworded && <Tag tone="warning" text="Text around it changed" />}
      {wasRemoved && <Tag tone="danger" text="Removed in latest edition" />}
      {isMissing && <Tag text="Not in this edition" />}
    </View>
  );
}
