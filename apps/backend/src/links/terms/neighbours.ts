import { expansionsIn } from './expansions';
import type { TermMention } from './matchTerms';
import { SET_PHRASES } from './stopLists';

const WINDOW = 80;
const SET_PHRASE_OR_ADDRESS = new RegExp(
  `${[...SET_PHRASES].join('|')}|(?:https?:|www\\.)\\S+`,
  'gi',
);

interface Setting {
  before: string;
  written: string;
  after: string;
}

/** Capitals amid others, as in a weather report or a placard, or quoted as something to be entered. */
function isCode({ before, after }: Setting): boolean {
  return (
    (/\b[A-Z\d]{2,}[ /.]$/.test(before) && /^[ /.][A-Z\d]{2,}\b/.test(after)) ||
    /\b[A-Z]{2,} [A-Z]{2,} [A-Z]{2,} $/.test(before) ||
    /\b(?:code|identifier|designator|suffix|prefix|letter)s? “?$/.test(before) ||
    /^\/(?![A-Za-z]{2})/.test(after)
  );
}

/** "Precision Approach" in "Precision Approach Radar Display" is a piece of some other name. */
function isInLongerName({ before, written, after }: Setting): boolean {
  const continues = /[a-z,] [A-Z][a-z-]+ $/.test(before) || /^ [A-Z][a-z]/.test(after);
  if (continues && /^(?:[A-Z]\S*\s?)+$/.test(written)) return true;
  return expansionsIn(before + written + after).some(
    ({ start, end }) =>
      start < before.length + written.length && before.length < end && end - start > written.length,
  );
}

function isInSetPhrase({ before, written, after }: Setting): boolean {
  return [...(before + written + after).matchAll(SET_PHRASE_OR_ADDRESS)].some(
    ({ index, 0: phrase }) =>
      index < before.length + written.length &&
      before.length < index + phrase.length &&
      !written.includes(phrase),
  );
}

/** Whether the words around a mention let it be the term, and not something spelled like it. */
export function fitsNeighbours(text: string, { start, end, isAbbreviation }: TermMention): boolean {
  const setting = {
    before: text.slice(Math.max(start - WINDOW, 0), start),
    written: text.slice(start, end),
    after: text.slice(end, end + WINDOW),
  };
  if (isInSetPhrase(setting)) return false;
  return !(isAbbreviation ? isCode(setting) : isInLongerName(setting));
}
