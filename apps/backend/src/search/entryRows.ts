import { PHRASE_CODE, type EditionRows, type Phrase } from '@avregs/edition/format';
import {
  passageLimit,
  PHRASE_INDEX,
  rarity,
  stem,
  STOP_WORDS,
  tokenize,
} from '@avregs/edition/search';

import type { SearchEntry } from './entries';
import type { IndexTerms } from './indexTerms';

const MAX_PHRASES = 2 ** (PHRASE_CODE.bits - PHRASE_CODE.slotShift);

const stemsIn = (text: string) =>
  new Set(
    tokenize(text)
      .filter((token) => !STOP_WORDS.has(token))
      .map(stem),
  );

/** Words are weighed by our own data alone, so that an amendment elsewhere changes no entry. */
export function countIndexed(written: IndexTerms[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { heading, lines } of written) {
    for (const text of [heading, ...lines.flatMap(({ terms }) => terms)]) {
      for (const one of stemsIn(text)) counts.set(one, (counts.get(one) ?? 0) + 1);
    }
  }
  return counts;
}

export function entryRows(
  entries: SearchEntry[],
  counts: Map<string, number>,
): EditionRows['search_entry'] {
  const massOf = (text: string) => {
    const mass = [...stemsIn(text)].reduce((sum, one) => sum + rarity(counts.get(one) ?? 0), 0);
    return Math.max(1, Math.min(PHRASE_CODE.maxMass, Math.floor(mass)));
  };
  return entries.map(({ section, use, niche, phrases }) => {
    const coded = phrases
      .filter(({ text }) => text.trim() !== '')
      .slice(0, MAX_PHRASES)
      // In the order of their rowids, which FTS5 indexes fastest.
      .sort((a, b) => (a.passage ?? -1) - (b.passage ?? -1))
      .map(({ kind, text, passage }, slot): Phrase => {
        const code =
          (slot << PHRASE_CODE.slotShift) + (kind << PHRASE_CODE.kindShift) + massOf(text);
        const isPlaced = passage !== undefined && passage < passageLimit(PHRASE_INDEX);
        return isPlaced ? [code, text, passage] : [code, text];
      });
    const { id, body_hash, division_id } = section;
    return { section_id: id, body_hash, division_id, use, niche, phrases: JSON.stringify(coded) };
  });
}
