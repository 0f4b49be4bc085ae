import type { Sql } from '../sql';
import { boundForms } from './bounds';
import { intentOf, type Intent } from './intent';
import { parseQuery, quotesIn, spellings, type QueryWord } from './parseQuery';
import { lookUp, phraseTerm, wordTerm, type QueryTerm, type Respellings } from './terms';
import { TUNING } from './tuning';
import type { Form } from './words';

export interface Plan {
  /** The query, less a frame such as "what does … mean". */
  typed: string;
  /** The phrases that a section must hold, as they were typed. */
  quoted: string[];
  intent: Intent;
  terms: QueryTerm[];
  /** All its words, as typed. */
  sentence: Form[];
  /** Words that no book holds in any form. */
  unknown: QueryWord[];
  /** Words so rare in the books that they may be misprints there too. */
  doubtful: QueryWord[];
}

/** Each takes two bits of a 32-bit mask. */
export const MAX_TERMS = 15;

/** The quoted phrases, then the weightiest words, each once. One at least is sought in the text. */
function chooseTerms(quoted: QueryTerm[], words: QueryTerm[]): QueryTerm[] {
  const distinct = new Map<string, QueryTerm>();
  for (const term of [...quoted, ...[...words].sort((a, b) => b.weight - a.weight)]) {
    if (!distinct.has(term.exact.join())) distinct.set(term.exact.join(), term);
  }
  const terms = [...distinct.values()].slice(0, MAX_TERMS);
  return terms.some((term) => term.inText)
    ? terms
    : terms.map((term) => ({ ...term, inText: true }));
}

/** For an offset, how many sentences away the nearest question is: the rest is its back story. */
function sentencesFromQuestion(query: string) {
  const ends = [...query.matchAll(/\?+|\w\w[.!]+(?= )/g)];
  const questions = ends.flatMap(([mark], sentence) => (mark.startsWith('?') ? sentence : []));
  return (offset: number) => {
    const sentence = ends.filter(({ index, 0: mark }) => index + mark.length <= offset).length;
    return questions.length && Math.min(...questions.map((one) => Math.abs(one - sentence)));
  };
}

/** `respellings` gives doubtful words a second form. */
export async function planQuery(sql: Sql, query: string, respellings?: Respellings): Promise<Plan> {
  const parsed = parseQuery(query);
  const intent = intentOf(query, parsed);
  const { subject, partNumbers, wantsDefinition } = intent;
  const known = await lookUp(sql, parsed, subject, respellings);
  const read = subject.map((word) => wordTerm(word, parsed, known));
  const fromQuestion = sentencesFromQuestion(query);
  const fading = Math.max(TUNING.storyWord, Math.min(1, MAX_TERMS / subject.length));
  const terms = chooseTerms(
    parsed.phrases.map((forms) => phraseTerm(forms, known)),
    read
      .filter(({ isUnknown }) => !isUnknown)
      .map(({ word, term }) => ({
        ...term,
        exact: (!partNumbers.includes(word) && boundForms(word, parsed.words)) || term.exact,
        weight: term.weight * fading ** fromQuestion(word.start),
        inText: term.inText && !partNumbers.includes(word),
      })),
  );

  const between = (first?: QueryWord, last?: QueryWord) => query.slice(first?.start, last?.end);
  const said = wantsDefinition && parsed.phrases.length === 0 ? subject : parsed.words;
  const sentence = between(said[0], said.at(-1));
  return {
    typed: said === subject ? sentence : query,
    quoted: quotesIn(query).map(([, phrase = '']) => phrase.trim()),
    intent,
    terms,
    sentence: said.length > 1 ? spellings(sentence) : [],
    unknown: read.filter(({ isUnknown }) => isUnknown).map(({ word }) => word),
    doubtful: read.filter(({ isDoubtful }) => isDoubtful).map(({ word }) => word),
  };
}
