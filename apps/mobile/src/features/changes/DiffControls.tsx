import { useMemo } from 'react';
import { Pressable, View } from 'react-native';

import { AppIcon } from '../../ui/AppIcon';
import { AppText } from '../../ui/AppText';
import { BottomDock } from '../../ui/BottomDock';
import { ToolButton } from '../../ui/ToolButton';
import { changeRows, nextChange } from './changeRows';
import { useChangeFilter, useChanges, usePairs } from './changes';
import type { useChangeSteps } from './useChangeSteps';
import { nameOf } from './wording';

interface Props {
  changeId: number;
  steps: ReturnType<typeof useChangeSteps>;
  onTurn(changeId: number): void;
}

export function DiffControls({ changeId, steps: { count, current, goTo }, onTurn }: Props) {
  const [pairs, changes, filter] = [usePairs(), useChanges(), useChangeFilter()];
  const next = useMemo(() => {
    const rows = changeRows(pairs ?? [], changes ?? [], filter, () => true);
    return nextChange(rows, changeId);
  }, [pairs, changes, filter, changeId]);
  const total = count === 1 ? '1 change' : `${count} changes`;

  return (
    <BottomDock>
      <View className="min-h-12 flex-row items-center">
        {count > 0 && (
          <>
            <ToolButton
              icon="chevron-up"
              label="Previous change"
              disabled={current <= 0}
              onPress={() => goTo(current - 1)}
            />
            <AppText role="status" kind="smallStrong" tone="muted">
              {current < 0 ? total : `${current + 1} of ${count}`}
            </AppText>
            <ToolButton
              icon="chevron-down"
              label="Next change"
              disabled={current === count - 1}
              onPress={() => goTo(current + 1)}
            />
          </>
        )}
        <View className="flex-1 items-end pl-2">
          {next ? (
            <Pressable
              role="button"
              aria-label="Next section"
              accessibilityHint={nameOf(next)}
              onPress={() => onTurn(next.id)}
              className="min-h-11 max-w-full flex-row items-center gap-1 rounded-xl px-2 active:bg-raised"
            >
              <AppText kind="smallStrong" tone="accent" numberOfLines={1} className="shrink">
                {`Next: ${nameOf(next)}`}
              </AppText>
              <AppIcon name="chevron-forward" size={18} tone="accent" />
            </Pressable>
          ) : (
            changes && (
              <AppText kind="small" tone="muted" className="px-2">
                End of the list
              </AppText>
            )
          )}
        </View>
      </View>
    </BottomDock>
  );
}
