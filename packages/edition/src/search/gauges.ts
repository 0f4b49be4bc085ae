import { PHRASE_CODE, PHRASE_KINDS } from '../format';
import { anyFormBit, maskSummer } from './masks';
import type { Match } from './matches';
import type { Plan } from './plan';
import { sentenceStrength } from './probes';

/** What every candidate of one query is measured with. */
export function gaugesOf(plan: Plan) {
  const { terms, intent } = plan;
  const whole = terms.reduce((sum, { weight }) => sum + weight, 0);
  const shares = terms.map(({ weight }) => weight / whole);
  return {
    intent,
    shares,
    /** The share of the query that a mask holds, from 0 to 1. */
    cover: maskSummer(shares),
    mass: maskSummer(terms.map(({ mass }) => mass)),
    sentence: sentenceStrength(plan),
    quoted: terms.reduce((mask, term, i) => mask | (term.required ? anyFormBit(i) : 0), 0),
  };
}

export type Gauges = ReturnType<typeof gaugesOf>;

export interface PhraseFit {
  kind: number;
  /** -1 for a phrase of the whole section. */
  passage: number;
  mask: number;
  /** The share of the query that the phrase holds, times the share of it that the query holds. */
  fit: number;
}

/** How a section's phrases fit the query, and the masks of those that only say whom it is for. */
export function fitPhrases(matches: Match[], { cover, mass, intent }: Gauges) {
  const fits: PhraseFit[] = [];
  let [audience, titles] = [0, 0];
  for (const { passage, code, mask } of matches) {
    const kind = (code >> PHRASE_CODE.kindShift) & 7;
    if (kind === PHRASE_KINDS.audience) audience |= mask;
    if (kind === PHRASE_KINDS.heading || kind >= PHRASE_KINDS.audience) titles |= mask;
    if (kind >= PHRASE_KINDS.audience) continue;
    const filled = Math.min(1, mass(mask) / (code & PHRASE_CODE.maxMass));
    // A section of definitions names every subject, and would win on all of them.
    const worth = kind === PHRASE_KINDS.definedTerm && !intent.wantsDefinition ? 0.7 : 1;
    fits.push({ kind, passage: passage - 1, mask, fit: worth * cover(mask) * filled });
  }
  return { fits, audience, titles };
}

export type FittedPhrases = ReturnType<typeof fitPhrases>;
