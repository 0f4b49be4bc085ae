import { stemmer } from 'stemmer';

const stems = new Map<string, string>();
const KEPT_STEMS = 50_000;

/** Stemming is slow without a JIT, and each keystroke asks for the same words again. */
export function stem(word: string): string {
  if (stems.size > KEPT_STEMS) stems.clear();
  const known = stems.get(word) ?? stemmer(word);
  stems.set(word, known);
  return known;
}

const wordSet = (words: string) => new Set(words.split(/\s+/));

/** Words that say nothing about the subject. They count only inside a phrase. */
export const STOP_WORDS = wordSet(`
  a about actually also am an and any anyone anything are aren as at be been being by can cannot
  could couldn did didn do does doesn doing don for from get gets getting got had has have having he
  her his i if in into is isn it its just may me might must my of ok okay on or our please really
  shall she should shouldn so some someone something still such than that the their them then there
  these they this those to too was wasn we were what whats which will with won would you your`);

/** Words that shape a question. They help to pick an index term but mean little in a rule's text. */
export const ASKING_WORDS = wordSet(`
  allowed far how legal legally long many much need needed needs often regulation regulations reg
  regs rule rules when where while who why`);

/** The small talk of a forum post and the frame of a test question. */
export const FILLER_WORDS = wordSet(`
  according ago already always anybody anymore anyway apparently appreciate assume assuming basically
  because believe best both buddy but came clarification come concerning confused correct curious deal
  either else even ever exactly explain folks following gave goes going gonna guess guy guys happen
  happened happens hasn haven hello here hey hi him idea kind kinda knew know let like likely look
  looked looking looks lot make makes maybe no nobody normally not now obviously pertaining pretty
  probably question questions quick quite recently regard regarding respect said saying says scenario
  seem seems situation somebody sort statement statements stuff supposed sure technically thank thanks
  thing things think thinking though thought thoughts today told tomorrow tried true try trying versus
  very vs want wanted wants weekend well went whether wonder wondering wouldn yesterday yet`);

export function foldCase(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** Splits text as the full-text index does, so `ADS-B` is two tokens and `14,500` is two. */
export function tokenize(text: string): string[] {
  return foldCase(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Tokens that follow one another in the text, separated by single spaces. */
export type Form = string;

/** What an equivalent is filed under: the stems of a phrase, without its stop words. */
export function stemsOf(tokens: string[]): string {
  const named = (token: string, index: number) => token.length === 1 && index === tokens.length - 1;
  return tokens
    .filter((token, index) => !STOP_WORDS.has(token) || named(token, index))
    .map(stem)
    .join(' ');
}

/** How much a word tells, from how many entries hold it: near 1 for `aircraft`, 9 for `wilco`. */
export function rarity(entries: number): number {
  return Math.log(1 + 8000 / (entries + 1));
}
