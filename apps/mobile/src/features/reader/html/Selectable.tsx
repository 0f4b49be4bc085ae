import type { TextRange } from '@avregs/edition/search';
import { createContext, useCallback, useContext, type ReactNode } from 'react';
import { Pressable } from 'react-native';

import { TextInteractionContext } from './textInteraction';

interface Props {
  range: TextRange;
  direction?: 'row' | 'column';
  children: ReactNode;
}

/** A link or highlight takes the touch from the passage around it, so it passes a long press on. */
export const LongPressContext = createContext<(() => void) | undefined>(undefined);

/** A long press anywhere inside selects `range`. */
export function Selectable({ range, direction = 'column', children }: Props) {
  const { onSelect } = useContext(TextInteractionContext);
  const { start, end } = range;
  const select = useCallback(() => onSelect?.({ start, end }), [onSelect, start, end]);
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onLongPress={select}
      style={{ flexDirection: direction, cursor: 'auto' }}
    >
      <LongPressContext value={onSelect && select}>{children}</LongPressContext>
    </Pressable>
  );
}
