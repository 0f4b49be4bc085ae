import { foldDashes } from '../format';
import { readElements, type Elements } from './grammar';
import { BRACKETED_LABELS, siblingLabels } from './labels';
import { findOtherDocuments } from './otherDocuments';
import { readingsOf, type Reading } from './readings';

export interface Citation {
  start: number;
  end: number;
  readings: Reading[];
  /** A word such as FAR, or a label in brackets, says that the number is a citation. */
  isMarked: boolean;
}

const UNIT =
  /^[ -]?(?:%|°|(?:[mk]hz|megahertz|hours?|hrs?|min(?:ute)?s?|days?|months?|years?|inch(?:es)?|in ?hg|hg|[ns]m|miles?|statute|nautical|feet|foot|ft|knots?|kts?|pounds?|lbs?|gal(?:lon)?s?|degrees?|percent|times|volts?|vs[o01]?)\b)/;
const BEFORE_A_VALUE =
  /(?:\$|\b(?:mach|altimeter|logged|have|had|dated|expire[sd]?(?: on)?|since|until) )$/;
/** A channel of the VHF band. */
const CHANNEL = /^1(?:0[89]|[12]\d|3[0-6])\.\d(?:[05]0?|[27]5)?$/;
const RADIO_WORD =
  /\b(?:freq\w*|tun(?:e|ing)|monitor\w*|transmit\w*|listen\w*|call\w*|contact|tower|ground|unicom|ctaf|atis)\b/;
/** The emergency frequency, and the rule of thumb for filing an alternate. */
const BYWORD = /^(?:121\.5|1-2-3)$/;
const SIBLING = new RegExp(`^(?:,| ?-|,? (?:and|or|vs\\.?|&|through)) ?(${BRACKETED_LABELS})`);

/** Whether bare numbers among other words are a citation, and not a quantity, a date or a frequency. */
function citesAmidWords({ numbers = '' }: Elements, before: string, after: string): boolean {
  if (BYWORD.test(numbers) || BEFORE_A_VALUE.test(before)) return false;
  if (/^\d+-\d+-\d+$/.test(numbers)) return !after.startsWith(' rule');
  const isChannel = CHANNEL.test(numbers);
  if (isChannel && RADIO_WORD.test(before + after)) return false;
  // Nobody gives a quantity to three places.
  if (/^\d+\.\d{3}/.test(numbers) && !isChannel) return true;
  const isWellKnown = /^(?:1\.[12]$|(?:39|[4-9]\d|\d{3,4})\.\d|[69]1[ ,-]\d{2,3}$|\d\.\d\.\d)/;
  return isWellKnown.test(numbers) && (!UNIT.test(after) || /^[69]1\.\d\d/.test(numbers));
}

const isMarked = ({ numbers, number, labels = '', ...words }: Elements) =>
  Object.keys(words).length > 0 ||
  (!number && /^(?: ?\(|[a-f])/.test(labels) && !/^\d\.\d$/.test(numbers ?? ''));

/** The citations in a query, whatever stands around them. Its white space must be single spaces. */
export function findCitations(query: string): Citation[] {
  if (!/\d/.test(query)) return [];
  const text = foldDashes(query).replace(/[A-Z]+/g, (capitals) => capitals.toLowerCase());
  const others = findOtherDocuments(query);
  const citations: Citation[] = [];
  let readTo = 0;
  for (const { index: start } of text.matchAll(/(?<![a-z\d]|\d[.,/-])[a-z\d]|[§¶(]/g)) {
    if (start < readTo || others.some((other) => other.start <= start && start < other.end))
      continue;
    const { said, end } = readElements(text, start);
    const readings = readingsOf(said);
    if (readings.length === 0) continue;
    const [before, after] = [text.slice(0, start), text.slice(end)];
    if (said.number && text.slice(0, end).endsWith(said.number) && UNIT.test(after)) continue;
    const standsAlone = !/[a-z\d]/.test(before + after);
    if (isMarked(said) || standsAlone || citesAmidWords(said, before, after)) {
      citations.push({ start, end, readings, isMarked: isMarked(said) });
      readTo = end;
      const sibling = said.labels && SIBLING.exec(after);
      if (!sibling) continue;
      const labels = siblingLabels(said.labels ?? '', sibling[1] ?? '');
      readTo += sibling[0].length;
      citations.push({
        start: readTo - (sibling[1]?.length ?? 0),
        end: readTo,
        readings: readingsOf({ ...said, labels }),
        isMarked: true,
      });
    }
  }
  return citations;
}
