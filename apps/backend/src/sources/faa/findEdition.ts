import type { Element } from 'domhandler';
import { z } from 'zod';

import type { Issue } from '../draft';
import { isNamed, lineOf } from '../parsing/dom';
import { FAA_SITE, SourceError, type Source } from '../source';
import { findAll, loadPage } from './loadPage';

export const PUBLICATIONS_URL = `${FAA_SITE}air_traffic/publications/`;

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

/** The FAA writes `7/9/2026`, `7/9/26` and `July 9, 2026`. */
export function effectiveDateIn(text: string): string | undefined {
  const [, month = '', day = '', year = ''] =
    /effective:? ?(\d\d?|[a-z]+)\.?[/ ](\d\d?)(?:\/|, )(\d{4}|\d\d)/i.exec(text) ?? [];
  const monthNumber = Number(month) || MONTHS.indexOf(month.slice(0, 3).toLowerCase()) + 1;
  const monthAndDay = [String(monthNumber), day].map((part) => part.padStart(2, '0'));
  return z.iso.date().safeParse([year.padStart(4, '20'), ...monthAndDay].join('-')).data;
}

/** The highest change that the words name; a Basic edition is 0. */
function changeIn(text: string): number {
  const list = /\b(?:Changes?|Chg)\b:?((?:[ ,&]|and|Change|\d\d?\b(?!\/))*)/i.exec(text)?.[1];
  return Math.max(0, ...(list?.match(/\d+/g) ?? []).map(Number));
}

/** An item's nested list holds older changes, with their own dates. */
const ownText = (item: Element) => lineOf(item.children.filter((node) => !isNamed(node, 'ul')));

/** The edition that a book's index page states, provided the list of publications agrees. */
export async function findEdition(source: Source, bookUrl: string): Promise<Issue> {
  const folder = bookUrl.slice(PUBLICATIONS_URL.length, -1);
  const listing = await loadPage(source, PUBLICATIONS_URL);
  const listed = findAll(`li:has(> a[href*="${folder}"])`, listing)
    .map(ownText)
    .filter(effectiveDateIn);
  if (listed.length === 0) {
    throw new SourceError(PUBLICATIONS_URL, `the page lists no dated edition of ${folder}`);
  }

  const indexUrl = `${bookUrl}index.html`;
  const lines = findAll('main p', await loadPage(source, indexUrl)).map(lineOf);
  const effectiveDate = lines.map(effectiveDateIn).find(Boolean);
  if (!effectiveDate) {
    throw new SourceError(indexUrl, 'the page states no effective date; it may be a block page');
  }
  const changeLine = lines.find((line) => line.startsWith('Change:'));
  const agrees = (item: string) =>
    effectiveDateIn(item) === effectiveDate &&
    (!changeLine || changeIn(item) === changeIn(changeLine));
  if (!listed.some(agrees)) {
    const stated = [effectiveDate, changeLine].filter(Boolean).join(', ');
    const cause = `its edition (${stated}) disagrees with the list of publications (${listed[0]})`;
    throw new SourceError(indexUrl, cause);
  }
  return { effectiveDate };
}
