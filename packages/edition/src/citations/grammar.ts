import { BRACKETED_LABELS, LABELS, SPELLED_LETTER } from './labels';

/** What a citation says, in lower case. Each element is said once, and they come in any order. */
export type Elements = Partial<
  Record<
    | 'code'
    | 'title'
    | 'sign'
    | 'manual'
    | 'exhibit'
    | 'numbers'
    | 'part'
    | 'number'
    | 'subpart'
    | 'appendix'
    | 'sfar'
    | 'table'
    | 'chapter'
    | 'attachment'
    | 'section'
    | 'labels',
    string
  >
>;

type Element = keyof Elements;

const END = '(?![a-z\\d])';
const GAP = '\\.?[ -]?(?:no\\.? ?|number |#)?';
/** A number that is not the start of a longer one, as 91 is of 91.103. */
const WHOLE = '(?!\\d|[.,-]\\d)';
const LETTER = `(?:${SPELLED_LETTER}|(?!to|of|in)[a-z]{1,2})${END}`;
const NUMBERS = [
  `\\d{1,2}(?: ?[-./] ?| )\\d{1,2}(?: ?[-./] ?| )\\d{1,2}${WHOLE}(?<!\\.\\d+ \\d+)`,
  `\\d{1,4}[ab]?\\.\\d{1,4}(?:-\\d+\\.\\d+|(?<=\\d{4}\\.\\d+)-\\d{1,2})?(?!\\d)`,
  `\\d{1,4}(?: ?[-.,:/] ?| )\\d{1,4}${WHOLE}(?! ?c\\.? ?f\\.? ?r)`,
].join('|');

/** Tried in this order. An element's value is its pattern's group. */
const PATTERNS: [Element, string][] = [
  ['title', `title ?(14|49)${END}`],
  ['title', '(14|49)(?= ?-?c\\.? ?f\\.? ?r| code of)'],
  ['title', `(?<=cfr )(14|49)(?=,? (?:part|§|\\d+\\.))`],
  ['code', '(c\\.? ?f\\.? ?r|code of federal regulations|ntsb|tsa)(?![a-z])\\.?'],
  ['code', '(?<!how |so |as |too )(f\\.?a\\.?rs?|federal aviation regulations?)(?![a-z])\\.?'],
  ['manual', '(a\\.?i\\.?m|aeronautical information manual)(?![a-z])\\.?'],
  ['exhibit', `(fig|figure|tbl|table)${GAP}(?=\\d)`],
  ['table', `(?:tbl|table)${GAP}([a-z])${END}`],
  ['subpart', `sub[ -]?(?:part|pt)${GAP}(${LETTER})`],
  ['appendix', `(?:app?endix|appx|apx|app(?![a-z]{2}))${GAP}(${LETTER}|\\d${WHOLE}|$)`],
  ['sfar', `sfar${GAP}(\\d{1,3}(?:-\\d)?)`],
  ['chapter', `(?:chapter|chap|ch)${GAP}(\\d{1,2})${WHOLE}`],
  ['attachment', `(?:attachment |part (?=[ivx]))(\\d|[ivx]{1,4})${END}`],
  ['section', `(?:section|sect|sec|§)${GAP}(\\d{1,4}${WHOLE}(?! \\d)|[ivx]{1,4}${END})`],
  ['section', `(?:(?:section|sec|§)${GAP})?([a-z]\\d{2,3}(?:\\.\\d{1,3})+)`],
  ['sign', `(§+|¶|sections?|sect|sec|paragraph|para|chapter)${GAP}(?=\\d+\\D\\d)`],
  ['sign', `(part|pt)${GAP}(?=\\d+[ab]?(?:[.,-]\\d| \\d+${LABELS}\\W*$))`],
  ['part', `(?:part|pt)${GAP}(\\d{1,4}[ab]?)${END}`],
  ['numbers', `(${NUMBERS})`],
  ['number', `(\\d{1,7})${WHOLE}`],
  [
    'labels',
    `(?:sub-?)?(?:paragraph|para|section|item|¶)\\.?(?![a-z])(${LABELS})(?<=[ .(\\d][a-z]+|[\\d)])`,
  ],
  ['labels', `(${BRACKETED_LABELS})`],
];

const sticky = (source: string) => new RegExp(source, 'y');
const PRODUCTIONS = PATTERNS.map(([element, source]) => ({ element, pattern: sticky(source) }));
const TRAILING_LABELS = sticky(LABELS);
const BETWEEN_ELEMENTS = sticky('[ ,:/-]*(?:(?:of|to|in|from) (?:the )?)?');

const NAMING: Element[] = ['numbers', 'number', 'part'];
const LABELLED: Element[] = ['numbers', 'number', 'section', 'appendix', 'sfar'];

function matchAt(pattern: RegExp, text: string, offset: number) {
  pattern.lastIndex = offset;
  return pattern.exec(text);
}

function canTake(said: Elements, element: Element, value: string): boolean {
  if (said[element] !== undefined) return false;
  if (element === 'number') return !NAMING.some((naming) => said[naming]);
  // "part 61, 61.57" is one citation, but not "part 91, 12,500".
  const part = said.part ?? said.number;
  if (element === 'numbers' && part && !said.sign) return value.startsWith(`${part}.`);
  // Only its book and its paragraph can follow a whole section number.
  return !said.numbers || ['labels', 'code', 'title', 'manual'].includes(element);
}

function elementAt(text: string, offset: number) {
  for (const { element, pattern } of PRODUCTIONS) {
    const match = matchAt(pattern, text, offset);
    if (match) return { element, value: match[1] ?? '', end: offset + match[0].length };
  }
  return undefined;
}

/** The longest citation that starts at an offset of lower-case text. It is empty if none does. */
export function readElements(text: string, start: number): { said: Elements; end: number } {
  const said: Elements = {};
  let end = start;
  for (let next = elementAt(text, start); next && canTake(said, next.element, next.value);) {
    said[next.element] = next.value;
    end = next.end;
    // In "appendix a 43" the number is the part, which is still unsaid.
    const isNamed = said.sfar || said.section || NAMING.some((naming) => said[naming]);
    const labels =
      isNamed && LABELLED.includes(next.element) && matchAt(TRAILING_LABELS, text, end);
    if (labels && labels[0] && !said.labels) {
      said.labels = labels[0];
      end += labels[0].length;
    }
    next = elementAt(text, end + (matchAt(BETWEEN_ELEMENTS, text, end)?.[0].length ?? 0));
  }
  return { said, end };
}
