const ROMAN_VALUES: Record<string, number> = { i: 1, v: 5, x: 10, l: 50 };
const ROMAN = /^(?=.)(?:xl|l?x{0,3})(?:ix|iv|v?i{0,3})$/;

function romanValue(numeral: string): number {
  const values = [...numeral].map((letter) => ROMAN_VALUES[letter] ?? 0);
  return values.reduce((sum, value, i) => sum + (value < (values[i + 1] ?? 0) ? -value : value), 0);
}

/**
 * Letters are capitals, or an engine says "uh" for (a). One letter such as (i) is a numeral only
 * under a number.
 */
export function spokenLabel(label: string, above = ''): string {
  const isNumeral = ROMAN.test(label) && (label.length > 1 || /^\d/.test(above));
  if (isNumeral) return `Roman ${romanValue(label)}`;
  return /^([a-z])\1?$/.test(label) ? [...label.toUpperCase()].join(' ') : label;
}

export const labelsIn = (path: string): string[] => path.match(/\d+|[A-Za-z]+/g) ?? [];

const LABELS = String.raw`(?:\((?:\d{1,3}|[A-Za-z]|[ivxl]{2,6})\))`;
const CITED = String.raw`\d{1,4}[a-z]?\.\d{1,5}[a-z]?${LABELS}{0,8}`;
const JOINED = String.raw`(?:,? (?:and|or|through|to) |, |[-–])`;

const SECTION_LIST = new RegExp(
  String.raw`(?:§|\bCFR|\b[Ss]ections?) ?${CITED}(?:${JOINED}${CITED})*`,
  'g',
);
/** Not the ending of "person(s)". */
const LABEL_CHAIN = new RegExp(String.raw`(?<![A-Za-z]{2})${LABELS}+`, 'g');
/** An engine would read the manual's 5-1-1 as a date. */
const MANUAL_NUMBER = /(?<![\w-])(\d{1,2})[-−–](\d{1,2})[-−–](\d{1,2})(?![\d-])/g;

const spokenChain = (chain: string) =>
  labelsIn(chain)
    .map((label, index, labels) => spokenLabel(label, labels[index - 1]))
    .join(', ');

const spokenList = (list: string) =>
  list.replace(/(\w)\.(?=\d)/g, '$1 point ').replace(/[-–]/g, ' through ');

export function speakCitations(text: string): string {
  return text
    .replace(SECTION_LIST, spokenList)
    .replace(/§§/g, ' sections ')
    .replace(/§/g, ' section ')
    .replace(LABEL_CHAIN, (chain) => ` ${spokenChain(chain)} `)
    .replace(MANUAL_NUMBER, '$1 dash $2 dash $3')
    .replace(/\bFIG(?= \d)/g, 'Figure')
    .replace(/\bTBL(?= \d)/g, 'Table')
    .replace(/\[(\d{1,2})\]/g, ' (footnote $1) ');
}
