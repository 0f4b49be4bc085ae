import type { LinkTarget } from '@avregs/edition/markup';
import type { TextRange } from '@avregs/edition/search';
import { createContext } from 'react';

import type { Mark } from './paint';

/** What is painted on the text below, and what touching it does. By default, nothing. */
export interface TextInteraction {
  marks: readonly Mark[];
  onLink?(target: LinkTarget): void;
  onHighlight?(highlightId: string): void;
  onSelect?(range: TextRange): void;
  /** Set while selecting. Words are then pressable, and links and highlights are not. */
  onWord?(offset: number): void;
}

export const TextInteractionContext = createContext<TextInteraction>({ marks: [] });
