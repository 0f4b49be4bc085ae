import { readingsOf } from '../../sources/ecfr/numbering';
import { LIST_JOINT, matchAt } from '../context';
import type { Stretch } from '../spans';

/** A `division` is a numbered piece of an appendix: `section 3`, `part II`, `paragraph 4.(d)`. */
export type Kind =
  'paragraph' | 'division' | 'section' | 'appendix' | 'table' | 'sfar' | 'subpart' | 'part';

export interface ClauseItem extends Stretch {
  /** `91.103`, `121` or `B`. Empty in an item that is only labels. */
  number: string;
  labels: string[];
}

/** A keyword and the list it governs: `§§ 61.3(a) and (b), and 61.5`, or `49 CFR part 830`. */
export interface Clause extends Stretch {
  kind: Kind;
  /** As written; empty in `14 CFR 91.3`. */
  keyword: string;
  /** The title of the CFR that is named before the keyword. */
  title?: string;
  items: ClauseItem[];
}

const KEYWORDS: [Kind, string][] = [
  ['section', '§ ?§?|sections?|secs?\\.|FAR(?= \\d+\\.)'],
  ['paragraph', '(?:sub)?paragraphs?'],
  ['subpart', 'subparts?'],
  ['part', 'parts?'],
  ['appendix', 'appendi(?:x(?:es)?|ces)'],
  ['table', 'tables?'],
  ['division', 'attachments?'],
  ['sfar', '(?:Special Federal Aviation Regulation(?: \\(SFAR\\))?|SFARs?)(?: Nos?\\.?)?'],
];
const KEYWORD = KEYWORDS.map(([kind, words]) => `(?<${kind}>${words})`).join('|');
const TITLE =
  '(?<title>\\d{1,2}),? {0,2}(?:of the )?(?:C\\.?F\\.?R\\.?|Code of Federal Regulations)(?: \\(\\d* ?CFR\\))?\\)?,?';
const OPENING = new RegExp(
  `(?:(?<![\\w.])|(?=§))(?:${TITLE} {0,2})?(?:${KEYWORD}|(?<=[R.,s)] {1,2})(?=\\d)) {0,3}`,
  'gi',
);

const NOT_A_QUANTITY =
  '(?![\\w%]|[.,]\\d|[ -](?:CFR|U\\.?S\\.?C|percent|(?:calendar|day|hour|month|year|minute|second|mile|knot|pound|degree|passenger|seat)s?\\b|feet|inch|or (?:more|less|fewer)))';

const NUMBERS: Record<Exclude<Kind, 'paragraph'>, RegExp> = {
  // `1250.103-1` is one section, and `91.3-91.5` two.
  section: /\d{1,4}[a-z]?\.\d{1,4}[a-z]?(?:-\d{1,2}(?!\d|[a-z]?\.\d))?(?!\w|\.\d)/y,
  part: new RegExp(`\\d{1,4}[a-z]?${NOT_A_QUANTITY}(?! of [Aa]ppendix)`, 'y'),
  subpart: /(?:[A-Z]{1,2}|\d{1,4}(?:\.\d{1,2})?)(?!\w|\.\d)/y,
  division: new RegExp(
    `(?:No\\. )?(?:[A-Z]\\d{1,4}(?:\\.\\d{1,4})*|\\d{1,2}|[IVX]{1,4}|[A-Z])${NOT_A_QUANTITY}`,
    'y',
  ),
  appendix: /[A-Z](?!\w|\.\d)/y,
  table: /[A-Z](?![\w-]|\.\d)/y,
  sfar: new RegExp(`\\d{1,3}(?:-\\d{1,2})?${NOT_A_QUANTITY}`, 'y'),
};
const QUANTITY_GUARD = new RegExp(NOT_A_QUANTITY, 'y');
const LABEL = / ?\((\w{1,5})\)/y;
/** Appendices also write `paragraph 4.c.(1)`. */
const DIVISION_LABEL = /\.? ?\((\w{1,5})\)|\.([A-Za-z])\b/y;
const MAX_LABELS = 8;
const WITH_LABELS: Kind[] = ['paragraph', 'division', 'section', 'appendix'];

/** What a keyword can introduce where it has several senses, the likeliest first. */
const READINGS: Partial<Record<Kind, Kind[]>> = {
  paragraph: ['paragraph', 'division'],
  section: ['section', 'division'],
  // The manual writes `14 CFR 91.3`, `14 CFR 97` and even `14 CFR part 91.3`.
  part: ['section', 'part', 'division'],
};

function readItem(kind: Kind, text: string, start: number): ClauseItem | undefined {
  const number = kind === 'paragraph' ? '' : (matchAt(NUMBERS[kind], text, start)?.[0] ?? '');
  const item: ClauseItem = { start, end: start + number.length, number, labels: [] };
  while (WITH_LABELS.includes(kind) && item.labels.length < MAX_LABELS) {
    const pattern = kind === 'division' ? DIVISION_LABEL : LABEL;
    const [written = '', bracketed, label = bracketed ?? ''] =
      matchAt(pattern, text, item.end) ?? [];
    if (readingsOf(label).length === 0) break;
    item.labels.push(label);
    item.end += written.length;
  }
  return item.end > start ? item : undefined;
}

function readList(kind: Kind, text: string, first: ClauseItem): ClauseItem[] {
  const items = [first];
  for (let last = first; ;) {
    const joint = matchAt(LIST_JOINT, text, last.end)?.[0];
    const next = joint && readItem(kind, text, last.end + joint.length);
    if (!next || (!next.number && last.labels.length === 0)) return items;
    if (next.number && next.labels.length === 0 && !matchAt(QUANTITY_GUARD, text, next.end)) {
      return items;
    }
    // In `Subpart B—A Title` and `Appendix A-1` the dash joins no range.
    if (joint.includes('-') && next.number && next.number <= last.number) return items;
    items.push((last = next));
  }
}

function readClause(text: string, opening: RegExpExecArray): Clause | undefined {
  const { title, ...keywords } = opening.groups ?? {};
  const named = KEYWORDS.find(([kind]) => keywords[kind])?.[0];
  if (!named && !title) return undefined;
  const stated = named ?? 'part';
  for (const kind of READINGS[stated] ?? [stated]) {
    const first = readItem(kind, text, opening.index + opening[0].length);
    if (!first || (kind !== 'paragraph' && !first.number)) continue;
    const items = readList(kind, text, first);
    const keyword = (named && keywords[named]) ?? '';
    first.start = opening.index;
    return { kind, keyword, title, items, start: first.start, end: (items.at(-1) ?? first).end };
  }
  return undefined;
}

/** Everything in a text that has the shape of a citation of the CFR, whatever it points to. */
export function readClauses(text: string): Clause[] {
  const clauses: Clause[] = [];
  for (const opening of text.matchAll(OPENING)) {
    if (opening.index < (clauses.at(-1)?.end ?? 0)) continue;
    const clause = readClause(text, opening);
    if (clause) clauses.push(clause);
  }
  return clauses;
}
