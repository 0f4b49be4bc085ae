import type { BodyBlock } from '@avregs/edition/markup';
import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppSheet } from '../../../ui/AppSheet';
import { AppText } from '../../../ui/AppText';
import { LetterIndex } from './LetterIndex';
import { letterIndexOf, outlineOf, type OutlineEntry } from './outline';
import { SheetRow } from './SheetRow';

interface Props {
  blocks: BodyBlock[];
  /** Where the reader stands. */
  offset: number;
  onPick(offset: number): void;
  onClose(): void;
}

/** The current entry opens this share of the window below the top of the list. */
const ABOVE_CURRENT = 0.25;

export function OutlineSheet({ blocks, offset, onPick, onClose }: Props) {
  const entries = useMemo(() => outlineOf(blocks, offset), [blocks, offset]);
  const letters = letterIndexOf(entries);
  const current = entries.filter((entry) => entry.offset <= offset).at(-1);
  const { height } = useWindowDimensions();
  const [tops] = useState(() => new Map<OutlineEntry, number>());
  const [spot, setSpot] = useState<{ y: number }>();

  function onTop(entry: OutlineEntry, y: number) {
    tops.set(entry, y);
    if (entry === current) setSpot({ y: Math.max(0, y - height * ABOVE_CURRENT) });
  }

  return (
    <AppSheet
      title="Outline"
      spot={spot}
      onClose={onClose}
      pinned={
        letters.length > 0 && (
          <LetterIndex
            letters={letters}
            current={current?.letter}
            onPick={(entry) => setSpot({ y: tops.get(entry) ?? 0 })}
          />
        )
      }
    >
      <View>
        {entries.map((entry) => {
          const { label, text, level, letter } = entry;
          const type = {
            kind: level === 0 && !letter ? 'strong' : 'body',
            tone: entry === current ? 'accent' : 'ink',
          } as const;
          return (
            <SheetRow
              key={entry.offset}
              label={`${label} ${text}`.trim()}
              isCurrent={entry === current}
              onPress={() => onPick(entry.offset)}
              onLayout={({ nativeEvent }) => onTop(entry, nativeEvent.layout.y)}
            >
              <View className={`flex-row ${level === 0 ? 'pl-0' : 'pl-8'}`}>
                {label !== '' && (
                  <AppText {...type} className="min-w-8 pr-1">
                    {label}
                  </AppText>
                )}
                <AppText {...type} className="flex-1">
                  {text}
                </AppText>
              </View>
            </SheetRow>
          );
        })}
      </View>
    </AppSheet>
  );
}
