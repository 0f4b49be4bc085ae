import { doubleMetaphone } from 'double-metaphone';
import { distance } from 'fastest-levenshtein';

import { STOP_WORDS } from './words';

/** A repair and how far it is from what was typed. A slip of one key is 1. */
export type Slip = [text: string, cost: number];

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
/** Up to this length, nearly anything is one slip from something. */
export const SHORT = 4;
const SAME_SOUNDS = [
  ['f', 'ph'],
  ['c', 'k'],
  ['c', 's'],
  ['n', 'kn'],
  ['r', 'wr'],
  ['g', 'j'],
  ['a', 'e'],
  ['e', 'i'],
];

const outline = (word: string) => word.replace(/(.)\1/g, '$1').replace(/(?!^)[aeiouy]+/g, '_');
const firstVowel = (word: string) => /[aeiou]/.exec(word.replace('qu', '').replace('ei', 'a'))?.[0];
/** The library hears the `ch` of "parachute" only as a k. */
const soundsOf = (word: string) =>
  [word, word.replace('ch', 'sh')].map((one) => doubleMetaphone(one)[0]);

const swapsOf = (word: string) =>
  [...word.slice(1)].map((next, at) => word.slice(0, at) + next + word[at] + word.slice(at + 2));

/** Dropped and doubled letters and wrong vowels are the usual slips, and cost less. */
function keyCost(typed: string, word: string, edits: number): number {
  if (edits > 2) return edits;
  if (typed.length > SHORT && outline(typed) === outline(word)) return edits * 0.8;
  return word.length - typed.length === edits ? edits * 0.9 : edits;
}

/** How a word that sounds like `typed` may start. */
export function likelyStarts(typed: string): string[] {
  const alike = SAME_SOUNDS.filter((starts) => starts.some((start) => typed.startsWith(start)));
  return [...new Set([typed.charAt(0), ...alike.flat()])];
}

function firstLetterSlips(typed: string): Slip[] {
  const rest = typed.slice(1);
  const wrong = typed.length < SHORT ? [] : [rest, ...ALPHABET.map((letter) => letter + rest)];
  return [...wrong, ...ALPHABET.map((letter) => letter + typed)].map((word) => [word, 1.15]);
}

function missingSpaces(typed: string): Slip[] {
  return [...typed].flatMap((_, cut): Slip[] => {
    const [first, second] = [typed.slice(0, cut), typed.slice(cut)];
    const isWord = first.length > 2 || (first.length === 2 && STOP_WORDS.has(first));
    const cost = second.length > 2 ? 1.4 : first === 'class' && 0.5;
    return cost && isWord ? [[`${first} ${second}`, cost]] : [];
  });
}

/** What `typed` may be a slip for: some of `words`, and other spellings that may be no word at all. */
export function slipsOf(typed: string, words: string[], isUnfinished: boolean): Slip[] {
  const allowed = typed.length > 6 ? 2 : typed.length > SHORT ? 1.6 : 1;
  const [sound = ''] = soundsOf(typed);
  const swaps = swapsOf(typed);
  const costOf = (word: string) => {
    const longer = word.length - typed.length;
    const edits = Math.abs(longer) > 3 || word.length < SHORT ? Infinity : distance(typed, word);
    if (typed.length < SHORT) return edits === 1 ? 1.1 : Infinity;
    const byKeys = keyCost(typed, word, edits) + (word[0] === typed[0] ? 0 : 0.15);
    if (edits <= typed.length / 2 + 1 && soundsOf(word).includes(sound)) {
      const byEar = 0.7 + 0.1 * edits + (firstVowel(word) === firstVowel(typed) ? 0 : 0.6);
      return Math.min(byKeys, byEar);
    }
    if (byKeys <= allowed) return byKeys;
    if (!isUnfinished || longer <= 0 || word[1] !== typed[1]) return Infinity;
    const begun = word.slice(0, typed.length);
    const isSlip = swaps.includes(begun) || keyCost(typed, begun, distance(typed, begun)) < 1;
    return isSlip ? 2 : Infinity;
  };
  return [
    ...swaps.map((word): Slip => [word, 0.8]),
    ...words.map((word): Slip => [word, costOf(word)]),
    ...firstLetterSlips(typed),
    ...missingSpaces(typed),
  ].filter(([word, cost]) => cost < Infinity && word !== typed);
}
