import { BOOK_TRAITS, PHRASE_KINDS } from '../format';
import type { Candidate } from './candidates';
import { fitPhrases, gaugesOf } from './gauges';
import { passageSignals } from './passageSignals';
import type { Plan } from './plan';
import { bestFit, sectionSignals } from './sectionSignals';
import { WEIGHTS } from './weights';

function scoreOf<Name extends string>(
  signals: Record<Name, number>,
  weights: Record<Name, number>,
) {
  let score = 0;
  for (const name in signals) score += weights[name] * signals[name];
  return score;
}

/** The best section first, and within each the best passage first. */
export function rankCandidates(plan: Plan, candidates: Candidate[], weights = WEIGHTS) {
  const gauges = gaugesOf(plan);
  return candidates
    .map((section) => {
      const phrases = fitPhrases(section.phrases, gauges);
      const passages = passageSignals(section.passages, phrases, gauges)
        .map(({ index, signals }) => ({ index, signals, score: scoreOf(signals, weights.passage) }))
        .sort((a, b) => b.score - a.score || a.index - b.index);
      const signals = sectionSignals(section, phrases, passages[0]?.signals, gauges);
      return {
        id: section.id,
        score: scoreOf(signals, weights.section),
        signals,
        passages,
        /** One of its own phrases holds the whole query. */
        isExact: phrases.fits.some(({ mask }) => gauges.cover(mask) > 0.99),
        /** It is a glossary entry, found by its name. */
        isNamed:
          BOOK_TRAITS[section.book].isAlphabetical && bestFit(phrases, PHRASE_KINDS.heading) > 0.3,
      };
    })
    .sort((a, b) => b.score - a.score || (a.id < b.id ? -1 : 1));
}

export type Ranked = ReturnType<typeof rankCandidates>[number];

/** What each signal adds to a section's score. */
export function sharesOf({ signals }: Ranked): Record<string, number> {
  const names = Object.keys(signals) as (keyof typeof signals)[];
  const shareOf = (name: keyof typeof signals) =>
    (WEIGHTS.section[name] * signals[name]).toFixed(2);
  return Object.fromEntries(names.map((name) => [name, Number(shareOf(name))]));
}
