import type { Sql } from '../sql';
import { intentOf, type Intent } from './intent';
import {
  joinedForms,
  ownForms,
  parseQuery,
  spellings,
  type ParsedQuery,
  type QueryWord,
} from './parseQuery';
import type { Respellings } from './repair';
import { completionsOf, equivalentsOf, lookUpWords, type Vocabulary } from './vocabulary';
import { TUNING } from './weights';
import { ASKING_WORDS, rarity, stemsOf, type Form } from './words';

/** One thing that the query asks for, in all the forms that count as it. */
export interface Term {
  exact: Form[];
  /** Equivalents, and longer words that a whole last word might still become. */
  loose: Form[];
  /** What it weighs within a phrase, and within the query. */
  mass: number;
  weight: number;
  /** About how many entries and passages hold it. */
  entries: number;
  passages: number;
  /** False for a word that tells index terms apart but would only be noise in the text. */
  inText: boolean;
  required: boolean;
}

export interface Plan {
  /** The query, less a frame such as "what does … mean". */
  typed: string;
  intent: Intent;
  terms: Term[];
  /** Neighbouring words of the query, and all of them, as typed. */
  pairs: Form[];
  sentence: Form[];
  /** Words that no book holds in any form. */
  unknown: QueryWord[];
  /** Words so rare in the books that they may be misprints there too. */
  doubtful: QueryWord[];
}

export const MAX_TERMS = 10;
const RARE_PASSAGES = 12;
const LONGEST_EQUIVALENT = 5;
/** The share of its rarest word's uses that a phrase is taken to have. */
const PHRASE_SHARE = 0.25;
const PASSAGES_PER_ENTRY = 8;

const unique = <Item>(items: Item[]) => [...new Set(items)];
const tokensOf = (words: QueryWord[]) => words.flatMap((word) => word.text.split(' '));

/** Every short run of words, with the keys under which its equivalents would be filed. */
function runsOf(words: QueryWord[]) {
  return words.flatMap((first, from) =>
    words.slice(from, from + LONGEST_EQUIVALENT).flatMap((last, length) => {
      const run = words.slice(from, from + length + 1);
      const isHalfAName = length === 0 && /^[a-z]$/.test(words[from + 1]?.text ?? '');
      if (first.stop || (isHalfAName && !words[from + 1]?.stop)) return [];
      const typed = tokensOf(run).join(' ');
      const keys = [typed, typed.replace(/s$/, ''), ...(last.stop ? [] : [stemsOf(tokensOf(run))])];
      return { run, keys };
    }),
  );
}

function termOf(tokens: string[], exact: Form[], loose: Form[], usageOf: Vocabulary) {
  const count = (forms: Form[], field: 'entries' | 'passages') =>
    forms.reduce((sum, form) => {
      const counts = form.split(' ').map((token) => usageOf(token)?.[field] ?? 0);
      return sum + Math.min(...counts) * (counts.length > 1 ? PHRASE_SHARE : 1);
    }, 0);
  const uses = (field: 'entries' | 'passages') =>
    count(exact, field) + TUNING.looseUses * count(loose, field);
  const weight = rarity(
    TUNING.leastUses + uses('entries') + (TUNING.textUses * uses('passages')) / PASSAGES_PER_ENTRY,
  );
  const all = [...exact, ...loose];
  const spread = { entries: count(all, 'entries'), passages: count(all, 'passages') };
  const mass = tokens.reduce((sum, token) => sum + rarity(usageOf(token)?.indexings ?? 0), 0);
  return { exact, loose, mass, weight, ...spread };
}

async function lookUp(
  sql: Sql,
  parsed: ParsedQuery,
  subject: QueryWord[],
  respellings?: Respellings,
) {
  const { words, openWord, phrases } = parsed;
  const isCompletable = openWord && subject.includes(openWord) && openWord.text.length > 1;
  const completions = isCompletable ? await completionsOf(sql, openWord.text) : [];
  const runs = runsOf(words);
  const filed = await equivalentsOf(sql, unique(runs.flatMap(({ keys }) => keys)));
  for (const [word, other] of respellings ?? []) filed.set(word, [other]);
  const equivalents = (word: QueryWord) =>
    runs
      .filter(({ run }) => run.includes(word))
      .flatMap(({ keys }) => keys.flatMap((key) => filed.get(key) ?? []));
  const forms = [
    ...words.flatMap((word) => [...ownForms(word, words), ...joinedForms(word, words)]),
    ...[...filed.values(), ...phrases, completions].flat(),
  ];
  return { completions, equivalents, usageOf: await lookUpWords(sql, forms.join(' ').split(' ')) };
}

/** `respellings` gives doubtful words a second form. */
export async function planQuery(sql: Sql, query: string, respellings?: Respellings): Promise<Plan> {
  const parsed = parseQuery(query);
  const { words, openWord, phrases } = parsed;
  const intent = intentOf(query, parsed);
  const { completions, equivalents, usageOf } = await lookUp(
    sql,
    parsed,
    intent.subject,
    respellings,
  );
  const isAside = (word: QueryWord) =>
    ASKING_WORDS.has(word.text) || intent.partNumbers.includes(word);

  const unknown: QueryWord[] = [];
  const doubtful: QueryWord[] = [];
  const terms = new Map<string, Term>();
  for (const word of intent.subject) {
    const usage = usageOf(word.text);
    const joined = joinedForms(word, words).filter(usageOf);
    const longer = word === openWord ? completions.filter((one) => usageOf(one) !== usage) : [];
    const isWhole = usage !== undefined && usage.entries > 0 && usage.words.includes(word.text);
    const exact = [
      ...ownForms(word, words),
      ...joined,
      usage?.split ?? '',
      ...(isWhole ? [] : longer),
    ];
    const loose = [...equivalents(word), ...(isWhole ? longer : [])];
    if (
      !usage &&
      /^[^\d ]{2,}$/.test(word.text) &&
      joined.length + longer.length + loose.length === 0
    ) {
      unknown.push(word);
      continue;
    }
    const isRare = usage?.entries === 0 && usage.passages <= RARE_PASSAGES;
    if (isRare && longer.length + loose.length === 0) doubtful.push(word);
    const term = termOf(
      ((!isWhole && longer[0]) || word.text).split(' '),
      unique(exact).filter(Boolean),
      unique(loose),
      usageOf,
    );

    const weight = term.weight * (ASKING_WORDS.has(word.text) ? TUNING.askingWord : 1);

    terms.set(term.exact.join(), { ...term, weight, inText: !isAside(word), required: false });
  }
  const quoted = phrases.map((forms) => ({
    ...termOf(forms[0]?.split(' ') ?? [], forms, [], usageOf),
    inText: true,
    required: true,
  }));
  const rarestFirst = [...terms.values()].sort((a, b) => b.weight - a.weight);

  const kept = [...quoted, ...rarestFirst].slice(0, MAX_TERMS);
  const hasSubject = kept.some((term) => term.inText);

  const between = (first?: QueryWord, last?: QueryWord) => query.slice(first?.start, last?.end);
  const pairs = intent.subject
    .slice(1, MAX_TERMS)
    .flatMap((word, index) => spellings(between(intent.subject[index], word)).slice(-1));
  const said = intent.wantsDefinition ? intent.subject : words;
  return {
    typed: intent.wantsDefinition && phrases.length === 0 ? between(said[0], said.at(-1)) : query,
    intent,
    terms: hasSubject ? kept : kept.map((term) => ({ ...term, inText: true })),
    pairs,
    sentence: said.length > 1 ? spellings(between(said[0], said.at(-1))) : [],
    unknown,
    doubtful,
  };
}
