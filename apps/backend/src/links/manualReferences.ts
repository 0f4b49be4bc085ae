import { bookOf, sectionIds, tocIds } from '@avregs/edition/format';
import { exhibitPath, type LinkTarget } from '@avregs/edition/markup';

import { mentionsIn } from '../sources/aim/captions';
import { LIST_JOINT, matchAt, OTHER_DOCUMENT, sentenceBefore, textAfter } from './context';
import type { Place, LinkSpan } from './spans';
import type { Targets } from './targets';

const BRACKETED = '(?:\\(\\w{1,2}\\)|\\[\\w{1,2}\\])';
/** `b`, `b2` or `b2(a)(1)`. */
const FULL_PATH = `[a-z](?![a-z])(?:\\d{1,2})?${BRACKETED}{0,4}`;
const KEYWORD = '\\b(?:[Ss]ub)?[Pp]ara(?:graph)?s?\\.? {1,2}';

const NUMBERED = new RegExp(
  `(${KEYWORD})?(?<![\\w./=-])(\\d{1,2}-\\d{1,2}-\\d{1,2})(${FULL_PATH})?(?!\\w|-\\d)`,
  'g',
);
const RELATIVE_KEYWORD = new RegExp(KEYWORD, 'g');
const RELATIVE_PATH = new RegExp(
  `(?:${FULL_PATH}|\\d{1,2}${BRACKETED}{0,4}|${BRACKETED}{1,4})(?![\\w-]|\\.\\d)`,
  'y',
);
const DIVISION =
  /\b(?:Chapter (\d{1,2})(?:(?:, [A-Z][A-Za-z ]{1,60})?,? Section (\d{1,2}))?|Appendix (\d{1,2}))(?![\w-]|\.\d)/g;

/** The FAA's orders number their paragraphs just as the manual does. */
const FAA_ORDER = /\b(?:Orders?|JO|FAAO|AIP)\b|\b[78]\d{3}\.\d/;
const THIS_MANUAL = /\bAIM\b|Aeronautical Information Manual|this manual/;
const OF_SOMETHING_ELSE = /^,? of (?!this |the AIM)/;
const FIGURE_OR_TABLE =
  /\b(?:FIG|TBL|Figure|Table)s?\.? ?(?:[\d-]+(?:,? and|,? or| through|,) )*$/i;
const LEADS_TO_A_NUMBER = /\b(?:AIM,?|[Ss]ee|in|to|section,) $|\d-\d+-\d/;
/** How the Explanation of Changes heads its items: `a. 4-7-4. HEADING`. */
const CHANGE_HEAD = /^(?:[a-z]\. )?\|\. [A-Z]/;
const ARTICLE = /^a (?!above|below|and|or|through|of|for|in|is)[a-z]/;

function namesAnother(documents: RegExp, text: string, start: number, end: number): boolean {
  const sinceThisManual = sentenceBefore(text, start).split(THIS_MANUAL).at(-1) ?? '';
  const after = textAfter(text, end);
  return documents.test(sinceThisManual) || OF_SOMETHING_ELSE.test(after);
}

interface Numbered {
  start: number;
  end: number;
  link?: LinkTarget;
}

/** `paragraph 5-4-5a7(b)`. One that isn't ours is kept without a link, for what follows it. */
function numberedParagraphs(text: string, targets: Targets): Numbered[] {
  // An order's paragraph is often cited again, without the order, in the next sentence.
  const ofOrders = new Set<string>();
  return Array.from(text.matchAll(NUMBERED), (match) => {
    const [written, keyword, number = '', path] = match;
    const [start, end] = [match.index, match.index + written.length];
    const before = sentenceBefore(text, start);
    const isCited =
      keyword ||
      CHANGE_HEAD.test(`${before.trimStart()}|${textAfter(text, end)}`) ||
      (LEADS_TO_A_NUMBER.test(before) && !FIGURE_OR_TABLE.test(before));
    if (namesAnother(FAA_ORDER, text, start, end)) ofOrders.add(number);
    else if (THIS_MANUAL.test(before)) ofOrders.delete(number);
    if (!isCited || ofOrders.has(number)) return { start, end };
    return { start, end, link: targets.section(sectionIds.manual(number), path) };
  });
}

function readPaths(text: string, keywordStart: number, firstStart: number) {
  const items: { start: number; end: number; path: string }[] = [];
  for (let at = firstStart; ;) {
    const path = matchAt(RELATIVE_PATH, text, at)?.[0];
    if (!path || ARTICLE.test(textAfter(text, at))) return items;
    const end = at + path.length;
    items.push({ start: items.length > 0 ? at : keywordStart, end, path });
    const joint = matchAt(LIST_JOINT, text, end)?.[0];
    if (!joint) return items;
    at = end + joint.length;
  }
}

/** `subparagraphs a and b`, of this paragraph or of the one that the sentence has just named. */
function subparagraphs(
  text: string,
  place: Place,
  numbered: Numbered[],
  targets: Targets,
): LinkSpan[] {
  let passed = 0;
  return Array.from(text.matchAll(RELATIVE_KEYWORD)).flatMap(({ index, 0: keyword }) => {
    while ((numbered[passed]?.end ?? Infinity) <= index) passed++;
    const items = readPaths(text, index, index + keyword.length);
    const end = items.at(-1)?.end;
    if (!end || OF_SOMETHING_ELSE.test(textAfter(text, end))) return [];
    const before = sentenceBefore(text, index);
    const named = numbered[passed - 1];
    const isNearby = /^,? (?:above|below)/.test(textAfter(text, end));
    const followsNumber = named && named.end >= index - before.length && !isNearby;
    if (followsNumber && !/[,\d] \(?$/.test(before)) return [];
    if (!followsNumber && !isNearby && /(?:CFR|\d\.\d|Order|AC |Annex).*[,\d] $/.test(before))
      return [];
    const id = followsNumber ? named.link?.id : place.id;
    if (!id || bookOf(id) !== 'AIM') return [];
    let from = followsNumber ? '' : place.path;
    return items.flatMap(({ path, ...stretch }) => {
      const link = /^[a-z]/.test(path)
        ? targets.section(id, path)
        : targets.relative(id, from, path);
      if (link?.kind !== 'section' || !link.path) return [];
      from = link.path;
      return { ...stretch, link };
    });
  });
}

const NOT_THE_MANUAL = new RegExp(
  `${OTHER_DOCUMENT.source}|${FAA_ORDER.source}|CFR|ICAO|\\b[Pp]art \\w+, $`,
);

/** `Chapter 5, Section 6` and `Appendix 4`. */
function divisions(text: string, place: Place, targets: Targets): LinkSpan[] {
  return Array.from(text.matchAll(DIVISION)).flatMap((match) => {
    const [written, chapter, section, appendix] = match;
    const [start, end] = [match.index, match.index + written.length];
    const isAboutTheManual =
      bookOf(place.id) === 'AIM' || THIS_MANUAL.test(sentenceBefore(text, start));
    if (!isAboutTheManual || namesAnother(NOT_THE_MANUAL, text, start, end)) return [];
    const link = chapter
      ? targets.toc(
          section ? tocIds.manualSection(chapter, section) : tocIds.manualChapter(chapter),
        )
      : targets.section(sectionIds.manual(`App${appendix}`));
    return link && link.id !== place.id ? { start, end, link } : [];
  });
}

const LEADS_INTO_ITS_EXHIBIT = /[,\d] $/;

/** `FIG 4-3-2` and `Appendix 4, TBL 4-2`, but not `FAA Order JO 7110.65, TBL 5-5-1`. */
function exhibits(text: string, place: Place, targets: Targets): LinkSpan[] {
  return mentionsIn(text).flatMap(({ kind, number, start, end }) => {
    const before = sentenceBefore(text, start);
    const isAboutTheManual = bookOf(place.id) === 'AIM' || THIS_MANUAL.test(before);
    const isAnothers = LEADS_INTO_ITS_EXHIBIT.test(before)
      ? namesAnother(NOT_THE_MANUAL, text, start, end)
      : OF_SOMETHING_ELSE.test(textAfter(text, end));
    const path = exhibitPath(kind, number);
    const link = isAboutTheManual && !isAnothers && path !== place.path && targets.exhibit(path);
    return link ? { start, end, link } : [];
  });
}

/** References to the manual, in a text of the manual or the glossary. */
export function findManualReferences(text: string, place: Place, targets: Targets): LinkSpan[] {
  const numbered = numberedParagraphs(text, targets);
  return [
    ...exhibits(text, place, targets),
    ...numbered.flatMap(({ link, ...stretch }) => (link ? { ...stretch, link } : [])),
    ...subparagraphs(text, place, numbered, targets),
    ...divisions(text, place, targets),
  ];
}
