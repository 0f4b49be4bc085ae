import type { Candidate } from './candidates';
import type { Plan } from './plan';
import { signalReader } from './signals';
import { PASSAGE_WEIGHTS, WEIGHTS } from './weights';

export function scoreOf(signals: Record<string, number>, weights: Record<string, number>): number {
  let score = 0;
  for (const name in weights) score += (weights[name] ?? 0) * (signals[name] ?? 0);
  return score;
}

/** The best section first, and within each the best passage first. */
export function rankCandidates(plan: Plan, candidates: Candidate[]) {
  const read = signalReader(plan);
  return candidates
    .map((candidate) => {
      const found = read(candidate);
      const passages = found.passages
        .map(({ index, signals }) => ({ index, signals, score: scoreOf(signals, PASSAGE_WEIGHTS) }))
        .sort((a, b) => b.score - a.score || a.index - b.index);
      const signals: Record<string, number> = { ...found.signals, ...passages[0]?.signals };
      return { id: candidate.id, signals, passages, score: scoreOf(signals, WEIGHTS) };
    })
    .sort((a, b) => b.score - a.score || (a.id < b.id ? -1 : 1));
}

export type Ranked = ReturnType<typeof rankCandidates>[number];
