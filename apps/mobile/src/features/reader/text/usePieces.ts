import type { BodyBlock } from '@avregs/edition/markup';
import { useEffect, useState } from 'react';

import type { Measure } from './measure';
import { toPieces, type Piece } from './pieces';

/**
 * Undefined for a moment. Laying out large tables takes as long as drawing a screen of them, so it
 * gets a task of its own, between drawing the bars and drawing the text.
 */
export function usePieces(blocks: BodyBlock[], measure: Measure): Piece[] | undefined {
  const [made, setMade] = useState<{ pieces: Piece[]; blocks: BodyBlock[]; measure: Measure }>();
  useEffect(() => {
    const timer = setTimeout(() => setMade({ pieces: toPieces(blocks, measure), blocks, measure }));
    return () => clearTimeout(timer);
  }, [blocks, measure]);
  return made?.blocks === blocks && made.measure === measure ? made.pieces : undefined;
}
