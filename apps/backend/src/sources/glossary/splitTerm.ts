import { foldDashes } from '@avregs/edition/format';

/** Where a term ends and its definition starts; the dash between them belongs to neither. */
export interface TermSplit {
  term: string;
  definitionStart: number;
}

const MAX_TERM_LENGTH = 200;

/** Where the separator may be, most certain first. */
const SEPARATORS = [
  // A dash before a word that is not in capitals, so not the one in "SURVEILLANCE- BROADCAST".
  /- (?![A-Z][A-Z/]+\b(?:[^a-z]|s\b)*(?:- |-$))/,
  /- /,
  /[-:]$/,
  /-(?=[A-Z][a-z]|An? )/,
];

/** What stands in brackets becomes capitals, since a term never ends there. */
const maskBrackets = (text: string) =>
  text.replace(/(?<=\()[^()]*(?=\))|(?<=\[)[^[\]]*(?=\])/g, (inner) => 'X'.repeat(inner.length));

/** Terms are in capitals, but for the odd "and". */
const isProse = (term: string) => (term.match(/\b[a-z]{2,}\b/g)?.length ?? 0) >= 2;

/**
 * Finds the term that opens an entry, or none if the text is prose. `marked` is the length of the
 * text up to the end of the entry's `dfn`, which may be missing or may close in mid-term.
 */
export function splitTerm(text: string, marked: number): TermSplit | undefined {
  const folded = maskBrackets(foldDashes(text));
  const split = (end: number) => ({
    term: foldDashes(text.slice(0, end)).trim(),
    definitionStart: end + (/^ ?[-:]? ?/.exec(folded.slice(end))?.[0].length ?? 0),
  });
  const markedEnd = folded.slice(0, marked).replace(/ ?[-:]? ?$/, '').length;
  const after = folded.slice(markedEnd, markedEnd + MAX_TERM_LENGTH);
  const continuesTerm = /^[^a-z]*[A-Z)\]] ?-(?: |$)/.test(after) && !/^ ?[-:] /.test(after);
  const closedEarly = /^- [A-Z]{4}[^a-z.]*\) ?-(?: |$)/.test(after);
  if (markedEnd > 0 && !continuesTerm && !closedEarly) return split(markedEnd);

  const opening = folded.slice(0, MAX_TERM_LENGTH);
  const end = SEPARATORS.map((separator) => opening.search(separator)).find(
    (at) => at > 0 && !isProse(opening.slice(0, at)),
  );
  if (end !== undefined) return split(end);
  return folded === opening && folded && !isProse(folded) ? split(folded.length) : undefined;
}
