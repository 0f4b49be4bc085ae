import { coverSql, holds } from './matchSql';
import type { Plan } from './plan';
import type { WEIGHTS } from './weights';

/** From three words on, finding the query word for word is less and less likely to be chance. */
export const sentenceStrength = ({ sentence: [form = ''] }: Plan) =>
  Math.min(2, Math.max(0, (form.split(' ').length - 2.5) / 4));

const saturated = (value: string, half: number) => `${value} / (${value} + ${half}.0)`;

/** SQL for each signal, about 0 to 1, over a section's entry `s` and the columns of its matches. */
export function signalsOf(plan: Plan): Record<keyof typeof WEIGHTS, string> {
  const coverOf = (mask: string) => coverSql(plan.terms, (term) => holds(`(${mask})`, term));
  // A word of the part's title or audience counts as if every phrase and passage held it.
  const contextBeyond = (mask: string) =>
    `iif(context_mask, ${coverOf(`context_mask & ~${mask}`)}, 0)`;
  const isGlossary = `(s.book = 'GLOSSARY')`;
  const isSteered = 's.division_id IN steered';
  const { wantsDefinition, book = '' } = plan.intent;
  return {
    phraseFit: 'phrase_fit',
    phraseCover: `phrase_cover + ${contextBeyond('phrase_mask')}`,
    phraseTyped: 'min(1, phrase_typed)',
    phrasePairs: 'phrase_pairs',
    phraseSupport: saturated('phrase_support', 1),
    headingFit: 'min(1, heading_fit)',
    headingTyped: 'min(1, heading_typed)',
    about: 'about',
    entryCover: coverOf('entry_mask | context_mask'),
    anyCover: coverOf('entry_mask | context_mask | text_mask'),
    passageCover: `passage_cover + ${contextBeyond('passage_mask')}`,
    passagePairs: 'passage_pairs',
    passageSupport: saturated('passage_support', 2),
    sentence: `${sentenceStrength(plan)} * (passage_typed OR heading_typed > 0.1)`,
    use: 's.use / 3',
    indexed: 'min(1, s.use)',
    niche: `s.niche * NOT (audience OR ${isSteered})`,
    audience: 'audience',
    glossary: isGlossary,
    defined: wantsDefinition ? `min(1, ${isGlossary} * heading_tight + 0.7 * defines)` : '0',
    steered: `${isSteered} OR s.book = '${book}'`,
    cited: 's.section_id IN steered',
  };
}
