import { distance } from 'fastest-levenshtein';

import type { Sql } from '../sql';
import type { QueryWord } from './parseQuery';
import { planQuery } from './plan';
import type { Notice } from './results';
import type { Respellings } from './terms';
import { isEnglish, lookUpWords, wordsStartingWith, type Usage } from './vocabulary';
import { STOP_WORDS } from './words';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const MAX_REPAIRS = 4;
/** Among shorter words, nearly anything is one slip from something. */
const SHORTEST = 4;

/** A repair and how far it is from what was typed. A slip of one key is 1. */
type Candidate = [text: string, cost: number];

const sortedLetters = (word: string) => [...word].sort().join('');
const outline = (word: string) => word.replace(/(.)\1/g, '$1').replace(/(?!^)[aeiouy]+/g, '_');

/** Swapped letters, wrong vowels and single-for-double letters are the usual slips, and cost less. */
function slipCost(typed: string, word: string): number {
  const edits = distance(typed, word);
  if (edits > 2) return edits;
  if (edits === 2 && sortedLetters(typed) === sortedLetters(word)) return 0.9;
  return outline(typed) === outline(word) ? edits * 0.8 : edits;
}

function firstLetterSlips(typed: string): string[] {
  const rest = typed.slice(1);
  const swapped = rest.charAt(0) + typed.charAt(0) + rest.slice(1);
  const others = ALPHABET.flatMap((letter) => [letter + rest, letter + typed]);
  return [rest, swapped, ...others].filter((word) => word !== typed);
}

async function candidatesFor(sql: Sql, typed: string, isOpen: boolean): Promise<Candidate[]> {
  const allowed = typed.length > 6 ? 2 : typed.length > 4 ? 1.6 : 1;
  const candidates: Candidate[] = [];
  for (const word of new Set(await wordsStartingWith(sql, typed.charAt(0)))) {
    if (word === typed || word.length < SHORTEST) continue;
    const isClose = Math.abs(word.length - typed.length) <= 2;
    const cost = isClose ? slipCost(typed, word) : Infinity;
    if (cost <= allowed) candidates.push([word, cost]);
    else if (isOpen && word.length > typed.length && word[1] === typed[1]) {
      if (slipCost(typed, word.slice(0, typed.length)) < 1) candidates.push([word, 2]);
    }
  }
  if (typed.length > 4) for (const word of firstLetterSlips(typed)) candidates.push([word, 1.3]);
  for (let cut = 2; cut < typed.length; cut++) {
    const [first, second] = [typed.slice(0, cut), typed.slice(cut)];
    const isWord = (half: string) => half.length > 3 || STOP_WORDS.has(half);
    const cost = second.length > 2 ? 1.4 : first === 'class' && 0.5;
    if (cost && isWord(first)) candidates.push([`${first} ${second}`, cost]);
  }
  return candidates;
}

async function repairOf(sql: Sql, typed: string, isOpen: boolean): Promise<string | undefined> {
  if (!/^[a-z]{4,30}$/.test(typed) || (await isEnglish(sql, typed))) return undefined;
  const candidates = await candidatesFor(sql, typed, isOpen);
  const usageOf = await lookUpWords(
    sql,
    candidates.flatMap(([text]) => text.split(' ')),
  );
  const popularity = (word: string, usage: Usage | undefined) =>
    usage?.words.includes(word)
      ? Math.log(1 + 2 * usage.indexings + usage.entries + usage.passages / 200)
      : -Infinity;
  const scored = candidates.map(([text, cost]) => {
    const least = Math.min(...text.split(' ').map((word) => popularity(word, usageOf(word))));
    // Only a word that people look for is worth a guess from far off or from few letters.
    const isGuess = cost > 1 || typed.length === SHORTEST;
    return { text, score: isGuess && least < 1 ? -Infinity : least / 8 - cost };
  });
  const [best] = scored.sort((a, b) => b.score - a.score);
  return best && best.score > -Infinity ? best.text : undefined;
}

/** What was probably meant by each of `words` that is neither English nor far from a known word. */
async function respell(sql: Sql, query: string, words: QueryWord[]): Promise<Respellings> {
  const respellings: Respellings = new Map();
  for (const { text, end } of words.slice(0, MAX_REPAIRS)) {
    const repair = await repairOf(sql, text, end === query.length);
    if (repair) respellings.set(text, repair);
  }
  return respellings;
}

function replaceWords(query: string, words: QueryWord[], respellings: Respellings): string {
  return words.reduceRight((text, word) => {
    const repair = respellings.get(word.text);
    return repair ? text.slice(0, word.start) + repair + text.slice(word.end) : text;
  }, query);
}

/** The plan of the query once its typos are repaired, and what to tell the user about that. */
export async function planWithRepairs(sql: Sql, query: string) {
  const typed = await planQuery(sql, query);
  const respellings = await respell(sql, query, [...typed.unknown, ...typed.doubtful]);
  const repaired = replaceWords(query, typed.unknown, respellings);
  const plan = respellings.size > 0 ? await planQuery(sql, repaired, respellings) : typed;
  const notices = typed.unknown.map(({ text }): Notice => {
    const word = respellings.get(text);
    return word ? { kind: 'repaired', typed: text, word } : { kind: 'leftOut', word: text };
  });
  return { plan, notices };
}
