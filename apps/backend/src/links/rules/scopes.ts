import { OTHER_DOCUMENT, sentenceBefore, textAfter } from '../context';
import type { Clause, Kind } from './clauses';

/** A clause with what the words around it say that it belongs to. */
export interface Scoped extends Clause {
  /** `title` is Title 14, named outright; `unsaid` leaves it to where the clause stands. */
  within: 'definition' | 'section' | 'part' | 'title' | 'elsewhere' | 'unsaid';
  /** The section of a paragraph, or the part of a subpart or appendix. */
  outer?: Scoped;
}

const RANKS: Record<Kind, number> = {
  paragraph: 0,
  section: 1,
  table: 1,
  appendix: 2,
  sfar: 2,
  subpart: 3,
  part: 4,
};

const NAMES_OF_TITLE_14 = [
  'this (?:title|chapter|subchapter)',
  '(?:title 14|14 CFR)',
  'the (?:FARs?|Federal Aviation Regulations)',
  "the (?:Department's|FAA's|FAA) (?:\\w+ )?regulations",
];
const QUALIFIERS: [Scoped['within'], RegExp][] = [
  ['definition', /^,? (?:of|in) this definition/i],
  ['section', /^,? (?:of|in) this section/i],
  ['part', /^,? (?:of|in|to) this (?:sub)?part/i],
  ['title', new RegExp(`^,? (?:of|in|to) (?:${NAMES_OF_TITLE_14.join('|')})\\b`, 'i')],
  ['unsaid', /^ of this (?:sub)?paragraph/i],
];
const OF_ANOTHER_TEXT =
  /^,? of (?:title \d|\d+ (?:CFR|U\.?S\.?C)|(?:that|such) title|(?:its|those) regulations|the regulations of|the Civil Air|the pre-\d)/i;
const OF_A_NAMED_DOCUMENT = new RegExp(
  `^,? of (?:the )?(?:[A-Z][\\w/-]* ){0,6}${OTHER_DOCUMENT.source}`,
);
const AFTER_A_NAMED_DOCUMENT = new RegExp(
  `(?:${OTHER_DOCUMENT.source}(?<!Act)\\.?\\)?(?: [\\w./-]*\\d[\\w./-]*)?|[Tt]itle (?!14)\\d+),? \\(?$`,
);
const INNER_TO_OUTER = /^(?:,? inclusive)?,? (?:of|to|in) $/;
const OUTER_TO_INNER = /^,? \(?(?:except (?:for )?)?$/;
const SIDE_BY_SIDE = /^(?:,? (?:and\/or|and|or|through|to)|,) $/;

function ownWords(clause: Clause, text: string): Scoped['within'] {
  if (clause.title) return clause.title === '14' ? 'title' : 'elsewhere';
  const after = textAfter(text, clause.end).replace(/^,? inclusive/, '');
  const qualifier = QUALIFIERS.find(([, pattern]) => pattern.test(after));
  if (qualifier) return qualifier[0];
  // A section sign is seldom anything but ours, as in "notice under § 91.3 of any deviation".
  const isForeign = clause.keyword.startsWith('§')
    ? OF_ANOTHER_TEXT.test(after) || OF_A_NAMED_DOCUMENT.test(after)
    : /^,? of /.test(after) || /^ to (?:the )?[A-Z]/.test(after);
  const followsDocument = AFTER_A_NAMED_DOCUMENT.test(sentenceBefore(text, clause.start));
  return isForeign || followsDocument ? 'elsewhere' : 'unsaid';
}

function putInside(clause: Scoped, outer: Scoped) {
  clause.within = outer.within;
  clause.outer = outer;
}

function putBeside(clause: Scoped, { within, outer }: Scoped) {
  clause.within = within;
  clause.outer = outer;
}

/** `paragraph (a) or paragraph (b) of § 91.3 of this chapter` is read from its end. */
function inheritFromNext(clause: Scoped, gap: string, next: Scoped) {
  if (clause.title) return;
  if (RANKS[next.kind] > RANKS[clause.kind] && INNER_TO_OUTER.test(gap)) putInside(clause, next);
  else if (clause.within === 'unsaid' && next.kind === clause.kind && SIDE_BY_SIDE.test(gap)) {
    if (!next.title) putBeside(clause, next);
  }
}

/** `49 CFR part 40, subpart B` is read from its start. */
function inheritFromLast(last: Scoped, gap: string, clause: Scoped) {
  if (clause.title || clause.outer) return;
  const isOpen = clause.within === 'unsaid';
  const isInner = RANKS[last.kind] > RANKS[clause.kind] && OUTER_TO_INNER.test(gap);
  if (isInner && (isOpen || clause.within === 'title')) putInside(clause, last);
  else if (isOpen && SIDE_BY_SIDE.test(gap)) {
    if (last.kind === clause.kind || last.within === 'elsewhere') putBeside(clause, last);
  }
}

/** Places each clause by its own words, or else by the clauses that it is chained to. */
export function withScopes(clauses: Clause[], text: string): Scoped[] {
  const scoped = clauses.map((clause): Scoped => ({ ...clause, within: ownWords(clause, text) }));
  const pairs = scoped.flatMap((left, index) => {
    const right = scoped[index + 1];
    return right ? { left, gap: text.slice(left.end, right.start), right } : [];
  });
  for (const { left, gap, right } of [...pairs].reverse()) inheritFromNext(left, gap, right);
  for (const { left, gap, right } of pairs) inheritFromLast(left, gap, right);
  return scoped;
}
