import { OTHER_DOCUMENT, sentenceBefore, textAfter } from '../context';
import type { Clause, Kind } from './clauses';

/** What the words around a clause say that it belongs to. */
export interface Scope {
  /** `title` is Title 14, named outright; `unsaid` leaves it to where the clause stands. */
  within: 'definition' | 'section' | 'part' | 'title' | 'elsewhere' | 'unsaid';
  /** The section of a paragraph, or the part of a subpart or appendix. */
  outer?: Clause;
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
const QUALIFIERS: [Scope['within'], RegExp][] = [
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

function ownWords(clause: Clause, text: string): Scope['within'] {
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

function inside(outer: Clause, outerScope: Scope): Scope {
  return { within: outerScope.within, outer };
}

/** The scope of each clause, from its own words or else from the clauses that it is chained to. */
export function scopesOf(clauses: Clause[], text: string): Map<Clause, Scope> {
  const scopes = new Map<Clause, Scope>();
  const gap = (left: Clause, right: Clause) => text.slice(left.end, right.start);

  // `paragraph (a) or paragraph (b) of § 91.3 of this chapter` is read from its end.
  clauses.reduceRight<[Clause, Scope] | undefined>((following, clause) => {
    let scope: Scope = { within: ownWords(clause, text) };
    if (following && !clause.title) {
      const [next, nextScope] = following;
      const isAlike = next.kind === clause.kind && SIDE_BY_SIDE.test(gap(clause, next));
      if (RANKS[next.kind] > RANKS[clause.kind] && INNER_TO_OUTER.test(gap(clause, next))) {
        scope = inside(next, nextScope);
      } else if (isAlike && scope.within === 'unsaid' && !next.title) {
        scope = nextScope;
      }
    }
    scopes.set(clause, scope);
    return [clause, scope];
  }, undefined);

  // `49 CFR part 40, subpart B` is read from its start.
  clauses.reduce<[Clause, Scope] | undefined>((preceding, clause) => {
    let scope = scopes.get(clause) as Scope;
    if (preceding && !scope.outer && !clause.title) {
      const [last, lastScope] = preceding;
      const isInner =
        RANKS[last.kind] > RANKS[clause.kind] && OUTER_TO_INNER.test(gap(last, clause));
      const isOpen = scope.within === 'unsaid';
      if (isInner && (isOpen || scope.within === 'title')) scope = inside(last, lastScope);
      else if (isOpen && SIDE_BY_SIDE.test(gap(last, clause))) {
        if (last.kind === clause.kind || lastScope.within === 'elsewhere') scope = lastScope;
      }
    }
    scopes.set(clause, scope);
    return [clause, scope];
  }, undefined);

  return scopes;
}
