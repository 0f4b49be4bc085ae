import { traitsOf } from '@avregs/edition/format';
import { useRef, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { SavedItem } from '../../db/savedRepository';
import { useTextBeside } from '../../navigation/panes';
import { AppText } from '../../ui/AppText';
import { formatDay } from '../../ui/formatDay';
import { AppIcon } from '../../ui/AppIcon';
import { selectedProps } from '../../ui/selectedProps';
import { ToolButton } from '../../ui/ToolButton';
import { deleteWithUndo } from './deletions';
import { StatusTags } from './StatusTags';
import { useSavedName } from './useSavedName';

/** How far a row must be dragged to delete it, in points. */
const DELETE_DISTANCE = 96;

const DeleteGround = () => (
  <View aria-hidden className="flex-1 items-end justify-center rounded-xl bg-dangerSoft pr-5">
    <AppIcon name="trash" size={22} tone="danger" />
  </View>
);

interface Props {
  item: SavedItem;
  noun: 'Bookmark' | 'Highlight';
  onPress?(): void;
  children?: ReactNode;
}

export function SavedRow({ item, noun, onPress, children }: Props) {
  const name = useSavedName(item);
  const book = traitsOf(item.sectionId);
  const beside = useTextBeside();
  const selected = !!beside && (beside.id === item.sectionId || beside.changeId === item.changeId);
  const remove = () => deleteWithUndo(item.id, noun, name);
  // A mouse that lets go of a dragged row also clicks it.
  const dragged = useRef(false);

  return (
    <Swipeable
      // The list recycles rows, and the next item must not inherit this one's swipe.
      key={item.id}
      renderRightActions={DeleteGround}
      rightThreshold={DELETE_DISTANCE}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (dragged.current = true)}
      onSwipeableWillOpen={remove}
    >
      <View
        className={`flex-row items-center overflow-hidden rounded-xl border pr-1 ${selected ? 'border-accentFill bg-accentSoft' : 'border-line bg-surface'}`}
      >
        <Pressable
          role="button"
          disabled={!onPress}
          {...selectedProps(selected)}
          onPressIn={() => (dragged.current = false)}
          onPress={() => dragged.current || onPress?.()}
          className="flex-1 gap-1 p-3 active:bg-raised"
        >
          <AppText kind="smallStrong" tone="accent">
            {book.isAlphabetical ? book.name : name}
          </AppText>
          <AppText kind="strong">{item.heading}</AppText>
          {children}
          <StatusTags item={item} />
          <AppText kind="small" tone="muted">
            {formatDay(item.createdAt)}
          </AppText>
        </Pressable>
        <ToolButton
          icon="trash-outline"
          label={`Delete ${noun.toLowerCase()} in ${name}`}
          onPress={remove}
        />
      </View>
    </Swipeable>
  );
}
