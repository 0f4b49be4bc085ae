/** Each at the index of its value. */
export const SMALL_NUMBERS = `zero one two three four five six seven eight nine ten eleven twelve
  thirteen fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const VALUES = new Map([
  ...SMALL_NUMBERS.map((word, value) => [word, value] as const),
  ...TENS.map((word, index) => [word, 20 + 10 * index] as const),
  ...Object.entries({ oh: 0, o: 0, niner: 9, hundred: 100 }),
]);

const NUMBER_WORD = `(?:${[...VALUES.keys()].join('|')})\\b`;
const SPOKEN = `\\b(?!oh?\\b|hundred)${NUMBER_WORD}(?:(?:[ -]|(?<=hundred) and )${NUMBER_WORD})*`;
const NUMBER = `(?:${SPOKEN}|\\b\\d+)`;
const POINT = ' (?:point|dot|decimal) ';
const DASH = ' (?:dash|hyphen|tack) ';
const CITING_WORD =
  '\\b(?:part|(?<!how |so |too )far|cfr|title|section|aim|chapter|appendix|sfar|ntsb|figure|table)';

const pattern = (source: string) => new RegExp(source, 'gi');
const SPOKEN_NUMBER = pattern(SPOKEN);
/** Elsewhere a number stays in words, as in "two way radio". */
const DICTATED = pattern(
  [
    `${NUMBER}(?:(?:${POINT}|${DASH})${NUMBER})+`,
    `(?<=${CITING_WORD} )${SPOKEN}`,
    `${SPOKEN}(?= cfr)`,
    `\\b(?=(?:sixty|ninety)[ -]one )${SPOKEN}`,
    `^(?=\\S+[ -]\\S)${SPOKEN}(?= ?$)`,
  ].join('|'),
);

/** Numbers are said in groups: "one twenty one" is 121, and "two oh five" is 205. */
function digitsOf(spoken: string): string {
  const groups: number[] = [];
  for (const word of spoken.toLowerCase().split(/ and |[ -]/)) {
    const value = VALUES.get(word) ?? 0;
    const last = groups.at(-1) ?? 0;
    const room = last % 100 === 0 ? 100 : last % 10 === 0 && last % 100 > 10 ? 10 : 0;
    if (value === 100) groups.splice(-1, 1, last * value);
    else if (last > 0 && value > 0 && value < room) groups.splice(-1, 1, last + value);
    else groups.push(value);
  }
  return groups.join('');
}

/** Writes "ninety one point one oh three" as `91.103`, and "5 dash 1 dash 1" as `5-1-1`. */
export function writeOutDictation(text: string): string {
  return text
    .replace(DICTATED, (numbers) =>
      numbers
        .replace(SPOKEN_NUMBER, digitsOf)
        .replace(pattern(POINT), '.')
        .replace(pattern(DASH), '-'),
    )
    .replace(/\bopen (?:paren\w*|bracket) (\w+) closed? (?:paren\w*|bracket)/gi, '($1)');
}
