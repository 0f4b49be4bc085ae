import { CFR_TITLES, type CfrTitle } from '@avregs/edition/format';

import { OTHER_DOCUMENT, sentenceBefore, textAfter } from '../context';
import type { Clause, Kind } from './clauses';

/** A clause with what the words around it say that it belongs to. */
export interface Scoped extends Clause {
  /** `title` is one of our titles; `unsaid` leaves it to where the clause stands. */
  within:
    | 'definition'
    | 'section'
    | 'attachment'
    | 'appendix'
    | 'part'
    | 'title'
    | 'elsewhere'
    | 'unsaid';
  /** Unset where it is the title that the clause stands in, as in `of this chapter`. */
  namedTitle?: CfrTitle;
  /** The section of a paragraph, or the part of a subpart or appendix. */
  outer?: Scoped;
}

const RANKS: Record<Kind, number> = {
  paragraph: 0,
  division: 1,
  section: 2,
  table: 2,
  appendix: 5,
  sfar: 5,
  subpart: 6,
  part: 7,
};
const DIVISION_RANKS: [RegExp, number][] = [
  [/^(?:sec|§)/i, 2],
  [/^part/i, 3],
  [/^attachment/i, 4],
];

/** A clause can stand only inside one of a higher rank. */
function rankOf({ kind, keyword }: Clause): number {
  const named = kind === 'division' && DIVISION_RANKS.find(([word]) => word.test(keyword));
  return named ? named[1] : RANKS[kind];
}

export const isAppendix = ({ kind }: Clause) => kind === 'appendix' || kind === 'sfar';
export const isPiece = ({ kind }: Clause) => kind === 'paragraph' || kind === 'division';

const SAFETY_BOARD = /\b(?:National Transportation Safety Board|NTSB)\b/;
const TITLE_NAMES: Record<CfrTitle, RegExp> = {
  14: /^,? (?:of|in|to) (?:title 14|14 CFR|the (?:FARs?|Federal Aviation Regulations|(?:FAA's|FAA) (?:\w+ )?regulations))\b/i,
  49: /^,? of (?:title 49(?!,? (?:of the )?(?:U\.?S|United))|49 CFR(?! (?:part|§|\d)))\b/i,
};
const OF_ITS_RULES = /^ of (?:its|the) (?:\w+'s )?(?:regulations|rules)\b/;
const QUALIFIERS: [Scoped['within'], RegExp][] = [
  ['definition', /^,? (?:of|in) this definition/i],
  ['section', /^,? (?:of|in) this section/i],
  ['part', /^,? (?:of|in|to) this (?:sub)?part/i],
  [
    'title',
    /^,? (?:of|in|to) (?:this (?:title|(?:sub)?chapter)|the Department's (?:\w+ )?regulations)\b/i,
  ],
  ['unsaid', /^ of this (?:sub)?paragraph/i],
];
const QUALIFIERS_OF_PIECES: typeof QUALIFIERS = [
  ...QUALIFIERS,
  ['attachment', /^,? (?:of|in) this attachment/i],
  ['appendix', /^,? (?:of|in|to) this (?:appendix|SFAR|Special Federal|Agreement)/i],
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

function titleNamedBy(clause: Clause, text: string): CfrTitle | undefined {
  if (clause.title) return CFR_TITLES.find((title) => title === Number(clause.title));
  const after = textAfter(text, clause.end);
  const isSafetyBoards =
    OF_ITS_RULES.test(after) && SAFETY_BOARD.test(sentenceBefore(text, clause.start) + after);
  return isSafetyBoards ? 49 : CFR_TITLES.find((title) => TITLE_NAMES[title].test(after));
}

function ownWords(clause: Clause, text: string): Scoped['within'] {
  if (clause.title) return 'elsewhere';
  const after = textAfter(text, clause.end).replace(/^,? inclusive/, '');
  const qualifier = (isPiece(clause) ? QUALIFIERS_OF_PIECES : QUALIFIERS).find(([, pattern]) =>
    pattern.test(after),
  );
  if (qualifier) return qualifier[0];
  // A section sign is seldom anything but ours, as in "notice under § 91.3 of any deviation".
  const isForeign = clause.keyword.startsWith('§')
    ? OF_ANOTHER_TEXT.test(after) || OF_A_NAMED_DOCUMENT.test(after)
    : /^,? of /.test(after) || /^ to (?:the )?[A-Z]/.test(after);
  const followsDocument = AFTER_A_NAMED_DOCUMENT.test(sentenceBefore(text, clause.start));
  return isForeign || followsDocument ? 'elsewhere' : 'unsaid';
}

function putBeside(clause: Scoped, { within, namedTitle, outer }: Scoped) {
  Object.assign(clause, { within, namedTitle, outer });
}

const putInside = (clause: Scoped, outer: Scoped) => putBeside(clause, { ...outer, outer });

/** The clause and all that it stands inside, from the innermost. */
export const chainOf = (clause: Scoped): Scoped[] => [
  clause,
  ...(clause.outer ? chainOf(clause.outer) : []),
];

/** `paragraph (a) or paragraph (b) of § 91.3 of this chapter` is read from its end. */
function inheritFromNext(clause: Scoped, gap: string, next: Scoped) {
  if (clause.title) return;
  if (rankOf(next) > rankOf(clause) && INNER_TO_OUTER.test(gap)) putInside(clause, next);
  else if (clause.within === 'unsaid' && next.kind === clause.kind && SIDE_BY_SIDE.test(gap)) {
    if (!next.title) putBeside(clause, next);
  }
}

/** `49 CFR part 40, subpart B` is read from its start. */
function inheritFromLast(last: Scoped, gap: string, clause: Scoped) {
  if (clause.title || clause.outer) return;
  const isOpen = clause.within === 'unsaid';
  const isInner = rankOf(last) > rankOf(clause) && OUTER_TO_INNER.test(gap);
  if (isInner && (isOpen || clause.within === 'title')) putInside(clause, last);
  else if (isOpen && SIDE_BY_SIDE.test(gap)) {
    if (last.kind === clause.kind || last.within === 'elsewhere' || last.namedTitle === 49)
      putBeside(clause, last);
  }
}

/**
 * In `appendix D, section 3 of part 91` and `part II, paragraph (a) of appendix C`, the last words
 * place the first. Returns whether the clause is such a piece of `holder`.
 */
function joinHolder(holder: Scoped, gap: string, clause: Scoped): boolean {
  const top = chainOf(holder).findLast((outer) => isAppendix(outer) || outer.kind === 'division');
  if (!top || !isPiece(clause) || rankOf(holder) <= rankOf(clause)) return false;
  const isPlaced = clause.outer
    ? rankOf(clause.outer) <= rankOf(top)
    : !['unsaid', 'part', 'title', !isAppendix(top) && 'appendix'].includes(clause.within);
  if (isPlaced || !OUTER_TO_INNER.test(gap.replace(/^ (?:of|to) this \w+/, ''))) return false;
  if (top.within === 'unsaid' && !top.outer) putBeside(top, clause);
  putInside(clause, holder);
  return true;
}

/** Places each clause by its own words, or else by the clauses that it is chained to. */
export function withScopes(clauses: Clause[], text: string): Scoped[] {
  const scoped = clauses.map((clause): Scoped => {
    const namedTitle = titleNamedBy(clause, text);
    return { ...clause, namedTitle, within: namedTitle ? 'title' : ownWords(clause, text) };
  });
  const pairs = scoped.flatMap((left, index) => {
    const right = scoped[index + 1];
    return right ? { left, gap: text.slice(left.end, right.start), right } : [];
  });
  for (const { left, gap, right } of [...pairs].reverse()) inheritFromNext(left, gap, right);
  pairs.forEach(({ left, gap, right }, index) => {
    // `appendix D of part 141, paragraph 4` names the part between an appendix and its piece.
    const earlier = scoped[index - 1];
    const holder = left.kind === 'part' && earlier?.outer === left ? earlier : left;
    if (!joinHolder(holder, gap, right)) inheritFromLast(left, gap, right);
  });
  return scoped;
}
