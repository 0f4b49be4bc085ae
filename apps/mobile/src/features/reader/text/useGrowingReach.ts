import { useEffect, useState } from 'react';

/** The last has the phones' default distance. */
const STAGES = [
  { maxHeight: '55%', drawDistance: 0, afterMs: 0 },
  { maxHeight: '100%', drawDistance: 0, afterMs: 0 },
  { maxHeight: '100%', drawDistance: 125, afterMs: 50 },
  { maxHeight: '100%', drawDistance: 250, afterMs: 50 },
] as const;

/**
 * How much a new list draws. FlashList fills its whole height in one task and its margins in another,
 * each too long on a slow phone when the rows are a table's, so both grow in steps.
 */
export function useGrowingReach(needsFullHeight: boolean) {
  const [stage, setStage] = useState(needsFullHeight ? 1 : 0);
  useEffect(() => {
    const next = STAGES[stage + 1];
    if (!next) return;
    const timer = setTimeout(() => setStage(stage + 1), next.afterMs);
    return () => clearTimeout(timer);
  }, [stage]);
  return STAGES[stage] ?? STAGES[0];
}
