const wordSet = (words: string) => new Set(words.split(' '));

const MINOR_WORDS = wordSet('a an and as at but by for from in into nor of on or the to with');

/** Those with a vowel. A word without one, such as VFR, is known for an acronym by its shape. */
const ACRONYMS = wordSet(
  'ADS ATC DC DOD DOT EO FAA FOIA GAO GAAP ICAO IFR II III IV NAS NASA NEPA OMB RNAV UAS US USA VI VII',
);

function recase(word: string, before: string, after: string): string {
  const isInitial = word.length === 1 && (word !== 'A' || /^[.,]|^$/.test(after));
  const isBracketed = before.endsWith('(') && after.startsWith(')') && word.length <= 6;
  if (isInitial || isBracketed || ACRONYMS.has(word) || !/[AEIOUY]/.test(word)) return word;
  const lower = word.toLowerCase();
  const opensPhrase = /(?:^|[:;—] ?)$/.test(before);
  if (MINOR_WORDS.has(lower) && !opensPhrase && after !== '') return lower;
  return word.charAt(0) + lower.slice(1);
}

/** Recases a title that is written in capitals and leaves any other as it is. */
export function toTitleCase(title: string): string {
  if (/\b\p{Ll}{2}|\p{Lu}\p{Ll}{2}/u.test(title.replace(/\[Reserved\]/, ''))) return title;
  return title.replace(/\p{Lu}+(?:['’]S\b)?/gu, (word: string, at: number) => {
    const end = at + word.length;
    return recase(word, title.slice(Math.max(at - 3, 0), at), title.slice(end, end + 1));
  });
}
