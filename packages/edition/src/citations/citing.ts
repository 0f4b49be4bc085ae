import { BOOK_TRAITS, type Book } from '../format';
import { exhibitName, stepsOf } from '../markup';

interface Cited {
  book: Book;
  citation: string;
  heading: string;
}

/** Any other step of a path is a name: a defined term, or a division of an appendix. */
const LABEL = /^\((?:\d+|[ivxlc]+|[IVXLC]+|([A-Za-z])\1*)\)$/;

/** `Part 43, Appendix A (c)(11)` or `Part 91, Appendix G, Section 3(a)`. */
function withDivisions(citation: string, path: string): string {
  return stepsOf(path).reduce((cited, step, index) => {
    if (!LABEL.test(step)) return `${cited}, ${step.slice(1, -1)}`;
    return index > 0 && /(?:[\d)]| [A-Z]+)$/.test(cited) ? cited + step : `${cited} ${step}`;
  }, citation);
}

/** `§ 61.57(c)(1)(ii)`, `AIM 5-4-5c3(a)`, `AIM 3-1-4, TBL 3-1-1`, or a glossary term. */
export function shortCitation({ book, citation, heading }: Cited, path = ''): string {
  const { isAlphabetical, isCode } = BOOK_TRAITS[book];
  if (isAlphabetical) return heading;
  if (exhibitName(path)) return `${citation}, ${exhibitName(path)}`;
  if (isCode && !citation.includes('§')) return withDivisions(citation, path);
  const joins = /§|^AIM \d/.test(citation) && !/^\([A-Z].{3}/.test(path);
  return path && !joins ? `${citation} ${path}` : citation + path;
}

/** For one line of a small phone, where `Part 91, Appendix G, Section 2(a)` would lose its end. */
export function abridgedCitation(section: Cited, path: string): string {
  const short = shortCitation(section, path);
  if (!path || !section.citation.startsWith('Part ')) return short;
  return short
    .replace(/^Part |,/g, '')
    .replace(/\b(App|Att)(?:endix|achment)\b/g, '$1.')
    .replace(/\bSection\b/, '§');
}

export function fullCitation(section: Cited, path = ''): string {
  const short = shortCitation(section, path);
  const { isAlphabetical, isCode } = BOOK_TRAITS[section.book];
  if (isAlphabetical) return `Pilot/Controller Glossary, ${short}`;
  return isCode && !/^\d+ CFR/.test(short) ? `14 CFR ${short}` : short;
}

/** The deepest paragraph that holds both. */
export function commonPath(first: string, last: string): string {
  const [steps, lastSteps] = [stepsOf(first), stepsOf(last)];
  const parting = steps.findIndex((step, index) => step !== lastSteps[index]);
  return parting < 0 ? first : steps.slice(0, parting).join('');
}
