import type { TextRange } from '@avregs/edition/search';
import { useContext, type ReactNode } from 'react';
import { Pressable } from 'react-native';

import { TextInteractionContext } from './textInteraction';

interface Props {
  range: TextRange;
  direction?: 'row' | 'column';
  children: ReactNode;
}

/** A long press anywhere inside selects `range`. */
export function Selectable({ range, direction = 'column', children }: Props) {
  const { onSelect } = useContext(TextInteractionContext);
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onLongPress={() => onSelect?.(range)}
      style={{ flexDirection: direction, cursor: 'auto' }}
    >
      {children}
    </Pressable>
  );
}
