import { CFR_TITLES, OFFICIAL_SOURCE } from '@avregs/edition/format';
import { z } from 'zod';

import { decodeText } from '../parsing/dom';
import { SourceError, type BookReader } from '../source';
import { textUrl, TITLES_URL } from './addresses';
import { readTitle } from './readTitle';
import { readTitle49 } from './title49';

const titleList = z.object({
  titles: z.array(z.looseObject({ number: z.number() })),
  meta: z.object({ import_in_progress: z.boolean().optional() }).optional(),
});

const titleStatus = z.object({
  latest_issue_date: z.iso.date(),
  up_to_date_as_of: z.iso.date(),
  processing_in_progress: z.boolean().optional(),
});

const earlier = (a: string, b: string) => (a < b ? a : b);
const later = (a: string, b: string) => (a > b ? a : b);

function parseTitleList(json: string) {
  try {
    return titleList.parse(JSON.parse(json));
  } catch {
    throw new SourceError(TITLES_URL, "the file is cut off or is not eCFR's list of titles");
  }
}

export const ecfrReader: BookReader = {
  async findIssue(source) {
    const { titles, meta } = parseTitleList(decodeText(TITLES_URL, await source.read(TITLES_URL)));
    const isOfficial = source.id === OFFICIAL_SOURCE;
    const listed = CFR_TITLES.flatMap((title) => {
      const status = titleStatus.safeParse(titles.find(({ number }) => number === title)).data;
      if (status) return { title, ...status };
      if (title !== 14 && !isOfficial) return [];
      throw new SourceError(TITLES_URL, `Title ${title} is not listed with its dates`);
    });
    // On the day of the latest issue, every title's latest text was in force.
    const effectiveDate = listed.map((one) => one.latest_issue_date).reduce(later);
    const currentThrough = listed.map((one) => one.up_to_date_as_of).reduce(earlier);
    const isUnfinished =
      meta?.import_in_progress ||
      listed.some((one) => one.processing_in_progress) ||
      (isOfficial && currentThrough < effectiveDate);
    if (isUnfinished) {
      throw new SourceError(TITLES_URL, 'eCFR has an import in progress; try again later');
    }
    const titleDates = Object.fromEntries(listed.map((one) => [one.title, one.latest_issue_date]));
    return { effectiveDate, currentThrough, titleDates };
  },

  async read(source, issue, report) {
    const url = textUrl(14, issue.titleDates?.[14] ?? issue.effectiveDate);
    const root = readTitle(url, await source.read(url), report);
    root.children.push(...(await readTitle49(source, issue.titleDates?.[49], report)));
    return { ...issue, book: 'REG', root };
  },
};
