import type { Sql } from '../sql';
import type { QueryWord } from './parseQuery';
import { MAX_TERMS, planQuery, type Plan } from './plan';
import type { Notice } from './results';
import { likelyStarts, SHORT, slipsOf } from './slips';
import type { Respellings } from './terms';
import { isEnglish, lookUpWords, wordsStartingWith } from './vocabulary';
import { tokenize } from './words';

const MAX_REPAIRS = 6;
const MAX_CHOICES = 8;
/** How much each count is worth beside a slip of one key. All three go by their logarithms. */
const WORTH = { uses: 0.125, together: 0.12, adjacent: 0.12 };
/** The other words can make up no more than this. */
const WITHIN_REACH = 0.7;
/** Counting stops here, so that common words cost no more than rare ones. */
const ENOUGH = 20;

interface Choice {
  text: string;
  score: number;
  /** Too far from what was typed to be taken unless the other words bear it out. */
  isGuess: boolean;
}

/** The likeliest repairs of a word taken by itself, the best first. */
async function choicesFor(sql: Sql, typed: string, isUnfinished: boolean): Promise<Choice[]> {
  const known = await Promise.all(
    likelyStarts(typed).map((start) => wordsStartingWith(sql, start)),
  );
  const slips = slipsOf(typed, [...new Set(known.flat())], isUnfinished);
  const usageOf = await lookUpWords(
    sql,
    slips.flatMap(([text]) => text.split(' ')),
  );
  const popularity = (word: string) => {
    const usage = usageOf(word);
    return usage?.words.includes(word)
      ? Math.log(1 + 2 * usage.indexings + usage.entries + usage.passages / 200)
      : -Infinity;
  };
  return slips
    .flatMap(([text, cost]) => {
      const least = Math.min(...text.split(' ').map(popularity));
      const doubts = [cost > 1, typed.length <= SHORT, least < 1].filter(Boolean).length;
      return least < 0 ? [] : { text, score: WORTH.uses * least - cost, isGuess: doubts > 1 };
    })
    .sort((a, b) => b.score - a.score)
    .filter(({ text }, index, all) => all.findIndex((one) => one.text === text) === index)
    .slice(0, MAX_CHOICES);
}

/**
 * The choice that the books use most with its neighbours: "fuel reserve", but "file a flight plan".
 * `before` and `after` run to the nearest key word on each side.
 */
async function bestBeside(sql: Sql, all: Choice[], before?: string, after?: string) {
  const anyOf = (...forms: (string | undefined)[]) =>
    `(${forms.flatMap((form) => (form ? `"${form}"` : [])).join(' OR ')})`;
  const sure = all.find(({ isGuess }) => !isGuess);
  const choices = all.filter(({ score }) => !sure || score > sure.score - WITHIN_REACH);
  if (choices.every((choice) => choice === sure) || !(before ?? after)) return sure;
  const count = (index: string, query: string) =>
    `(SELECT count(*) FROM (SELECT 1 FROM ${index}(value ->> '${query}') LIMIT ${ENOUGH})) AS ${query}`;
  const probes = choices.map(({ text }) => ({
    together: `"${text}" AND ${anyOf(before?.split(' ')[0], after?.split(' ').at(-1))}`,
    adjacent: anyOf(before && `${before} ${text}`, after && `${text} ${after}`),
  }));
  const counts = await sql.all<{ together: number; adjacent: number }>(
    `SELECT ${count('phrase_index', 'together')}, ${count('passage_index', 'adjacent')} FROM json_each(?)`,
    [JSON.stringify(probes)],
  );
  return choices
    .flatMap(({ text, score, isGuess }, index) => {
      const { together = 0, adjacent = 0 } = counts[index] ?? {};
      const fit = WORTH.together * Math.log1p(together) + WORTH.adjacent * Math.log1p(adjacent);
      return isGuess && together === 0 ? [] : { text, score: score + fit };
    })
    .sort((a, b) => b.score - a.score)[0];
}

/** A capital in mid-sentence, as in "my Maule", is no slip. */
const isName = (query: string, { start }: QueryWord) =>
  /\b[a-z]+,? [A-Z][a-z]$/.test(query.slice(0, start + 2));

/** What was probably meant by each word that is neither English nor far from a known word. */
async function respell(sql: Sql, query: string, plan: Plan): Promise<Respellings> {
  const choices = new Map<QueryWord, Choice[]>();
  for (const word of [...plan.unknown, ...plan.doubtful]) {
    const least = plan.unknown.includes(word) ? SHORT - 1 : SHORT + 1;
    if (choices.size === MAX_REPAIRS) break;
    if (word.text.length < least || !/^[a-z]{1,30}$/.test(word.text)) continue;
    if (isName(query, word) || (await isEnglish(sql, word.text))) continue;
    choices.set(word, await choicesFor(sql, word.text, word.end === query.length));
  }
  const { subject } = plan.intent;
  const meant = subject.map((word) => choices.get(word)?.[0]?.text ?? word.text);
  const gapBefore = (at: number) => tokenize(query.slice(subject[at - 1]?.end, subject[at]?.start));
  const respellings: Respellings = new Map();
  for (const [word, its] of choices) {
    const at = subject.indexOf(word);
    const before = meant[at - 1] && [meant[at - 1], ...gapBefore(at)].join(' ');
    const after = meant[at + 1] && [...gapBefore(at + 1), meant[at + 1]].join(' ');
    const best = await bestBeside(sql, its, before, after);
    if (best) respellings.set(word.text, (meant[at] = best.text));
  }
  return respellings;
}

function replaceWords(query: string, words: QueryWord[], respellings: Respellings): string {
  return words.reduceRight((text, word) => {
    const repair = respellings.get(word.text);
    return repair ? text.slice(0, word.start) + repair + text.slice(word.end) : text;
  }, query);
}

function noticesOf(typed: Plan, plan: Plan, respellings: Respellings): Notice[] {
  const notices = typed.unknown.map(({ text }): Notice => {
    const word = respellings.get(text);
    return word ? { kind: 'repaired', typed: text, word } : { kind: 'leftOut', word: text };
  });
  for (const { text } of typed.doubtful) {
    const word = respellings.get(text);
    if (word) notices.push({ kind: 'added', word });
  }
  const sought = new Set(plan.intent.subject.map(({ text }) => text)).size - plan.unknown.length;
  return sought > MAX_TERMS ? [...notices, { kind: 'shortened', words: MAX_TERMS }] : notices;
}

/** The plan of the query once its typos are repaired, and what to tell the user about that. */
export async function planWithRepairs(sql: Sql, query: string) {
  const typed = await planQuery(sql, query);
  const respellings = await respell(sql, query, typed);
  const repaired = replaceWords(query, typed.unknown, respellings);
  const plan = respellings.size > 0 ? await planQuery(sql, repaired, respellings) : typed;
  return { plan, notices: noticesOf(typed, plan, respellings) };
}
