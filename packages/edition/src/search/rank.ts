import { BOOK_TRAITS, PHRASE_KINDS } from '../format';
import type { Candidate } from './candidates';
import { fitPhrases, gaugesOf, type FittedPhrases, type Gauges } from './gauges';
import { asExact } from './masks';
import { passageSignals } from './passageSignals';
import type { Plan } from './plan';
import { sectionSignals } from './sectionSignals';
import { WEIGHTS } from './weights';

function scoreOf<Name extends string>(
  signals: Record<Name, number>,
  weights: Record<Name, number>,
) {
  let score = 0;
  for (const name in signals) score += weights[name] * signals[name];
  return score;
}

/** The query is the section's name, and asks for no passage of it in particular. */
function isNamed({ book }: Candidate, { fits }: FittedPhrases, { cover, quoted }: Gauges): boolean {
  const headings = fits.filter(({ kind }) => kind === PHRASE_KINDS.heading);
  if (BOOK_TRAITS[book].isAlphabetical) return headings.some(({ fit }) => fit > 0.3);
  if (quoted || !headings.some(({ mask }) => cover(asExact(mask)) > 0.99)) return false;
  const bestOf = (some: typeof fits) => Math.max(0, ...some.map(({ fit }) => fit));
  const ofWhole = fits.filter(({ kind, passage }) => passage < 0 && kind !== PHRASE_KINDS.subject);
  return bestOf(ofWhole) > Math.max(0.6, bestOf(fits.filter(({ passage }) => passage >= 0)));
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
        /** One of its own phrases holds the whole query, and little else. */
        isExact: phrases.fits.some(({ mask, fit }) => fit > 0.5 && gauges.cover(mask) > 0.99),
        isNamed: isNamed(section, phrases, gauges),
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
