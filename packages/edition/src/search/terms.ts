import type { Sql } from '../sql';
import { joinedForms, ownForms, type ParsedQuery, type QueryWord } from './parseQuery';
import { completionsOf, equivalentsOf, lookUpWords, type Vocabulary } from './vocabulary';
import { TUNING } from './tuning';
import { ASKING_WORDS, FILLER_WORDS, rarity, stemsOf, type Form } from './words';

/** One thing that the query asks for, in all the forms that count as it. */
export interface QueryTerm {
  exact: Form[];
  /** Equivalents, and longer words that a whole last word might still become. */
  loose: Form[];
  /** What it weighs within a phrase, and within the query. */
  mass: number;
  weight: number;
  /** About how many phrases and passages hold it. */
  phrases: number;
  passages: number;
  /** False for a word that tells index terms apart but would only be noise in the text. */
  inText: boolean;
  required: boolean;
}

/** What was probably meant by each mistyped word. */
export type Respellings = Map<string, string>;

const RARE_PASSAGES = 12;
const LONGEST_EQUIVALENT = 5;
/** The share of its rarest word's uses that a phrase is taken to have. */
const PHRASE_SHARE = 0.25;

const unique = <Item>(items: Item[]) => [...new Set(items)];
const isLoneLetter = (word?: QueryWord) => !!word && !word.stop && /^[a-z]$/.test(word.text);
const tokensOf = (words: QueryWord[]) => words.flatMap((word) => word.text.split(' '));

/** Every short run of words, with the keys under which its equivalents would be filed. */
function runsOf(words: QueryWord[]) {
  return words.flatMap((first, from) =>
    words.slice(from, from + LONGEST_EQUIVALENT).flatMap((last, length) => {
      const run = words.slice(from, from + length + 1);
      if (first.stop || (length === 0 && isLoneLetter(words[from + 1]))) return [];
      const typed = tokensOf(run).join(' ');
      const keys = [typed, typed.replace(/s$/, ''), ...(last.stop ? [] : [stemsOf(tokensOf(run))])];
      return { run, keys };
    }),
  );
}

function termOf(tokens: string[], exact: Form[], loose: Form[], usageOf: Vocabulary) {
  type Count = 'indexings' | 'entries' | 'passages';
  const count = (forms: Form[], field: Count) =>
    forms.reduce((sum, form) => {
      const counts = form.split(' ').map((token) => usageOf(token)?.[field] ?? 0);
      return sum + Math.min(...counts) * (counts.length > 1 ? PHRASE_SHARE : 1);
    }, 0);
  const uses = (field: Count) => count(exact, field) + TUNING.looseUses * count(loose, field);
  const rare = rarity(TUNING.leastUses + uses('entries') + TUNING.textUses * uses('passages'));
  // A word that names a subject comes up again and again in the terms of the sections that have it.
  const recurrence = (uses('indexings') + 2) / (uses('entries') + 3);
  const all = [...exact, ...loose];
  return {
    exact,
    loose,
    mass: tokens.reduce((sum, token) => sum + rarity(usageOf(token)?.indexings ?? 0), 0),
    weight: rare ** TUNING.rarityPower * recurrence ** TUNING.recurrencePower,
    phrases: Math.max(count(all, 'indexings'), count(all, 'entries')),
    passages: count(all, 'passages'),
    inText: true,
    required: false,
  };
}

/** Everything that the books say about the query's words, in three statements. */
export async function lookUp(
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

type Known = Awaited<ReturnType<typeof lookUp>>;

export function phraseTerm(forms: Form[], { usageOf }: Known): QueryTerm {
  return { ...termOf(forms[0]?.split(' ') ?? [], forms, [], usageOf), required: true };
}

/** A word's term, and whether the books lack the word or all but lack it. */
export function wordTerm(word: QueryWord, { words, openWord }: ParsedQuery, known: Known) {
  const { completions, equivalents, usageOf } = known;
  const usage = usageOf(word.text);
  const longer = word === openWord ? completions.filter((one) => usageOf(one) !== usage) : [];
  const isWhole = usage !== undefined && usage.entries > 0 && usage.words.includes(word.text);
  const [finished, continued] = isWhole ? [[], longer] : [longer, []];
  const others = [...joinedForms(word, words).filter(usageOf), ...finished];
  const exact = unique([...ownForms(word, words), ...others, usage?.split ?? '']).filter(Boolean);
  const loose = unique([...equivalents(word), ...continued]);

  const term = termOf((finished[0] ?? word.text).split(' '), exact, loose, usageOf);
  const isAside = ASKING_WORDS.has(word.text) || FILLER_WORDS.has(word.text);
  // A lone letter is sought with each neighbour, which then says little more: `class` in `class d`.
  const at = words.indexOf(word);
  const takesLetter = isLoneLetter(words[at + 1]) && !isLoneLetter(word);
  const discounts = takesLetter ? 2 : Number(isAside || isLoneLetter(words[at - 1]));
  const weight = term.weight * TUNING.minorWord ** discounts;
  const standsAlone = /^[^\d ]{2,}$/.test(word.text) && others.length + loose.length === 0;
  return {
    word,
    term: { ...term, weight, inText: !ASKING_WORDS.has(word.text) },
    isUnknown: standsAlone && !usage,
    isDoubtful: standsAlone && usage?.entries === 0 && usage.passages <= RARE_PASSAGES,
  };
}
