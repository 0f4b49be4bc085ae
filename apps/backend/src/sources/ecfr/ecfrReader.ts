import { z } from 'zod';

import { decodeText } from '../parsing/dom';
import { ECFR_SITE, SourceError, type BookReader } from '../source';
import { readTitle } from './readTitle';

const API = `${ECFR_SITE}api/versioner/v1/`;
const TITLES_URL = `${API}titles.json`;

const titleList = z.object({
  titles: z.array(z.looseObject({ number: z.number() })),
  meta: z.object({ import_in_progress: z.boolean().optional() }).optional(),
});

const titleStatus = z.object({
  latest_issue_date: z.iso.date(),
  up_to_date_as_of: z.iso.date(),
  processing_in_progress: z.boolean().optional(),
});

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
    const status = titleStatus.safeParse(titles.find(({ number }) => number === 14)).data;
    if (!status) throw new SourceError(TITLES_URL, 'Title 14 is not listed with its dates');
    if (meta?.import_in_progress || status.processing_in_progress) {
      throw new SourceError(TITLES_URL, 'eCFR has an import in progress; try again later');
    }
    return { effectiveDate: status.latest_issue_date, currentThrough: status.up_to_date_as_of };
  },

  async read(source, issue, report) {
    const url = `${API}full/${issue.effectiveDate}/title-14.xml`;
    return { ...issue, book: 'REG', root: readTitle(url, await source.read(url), report) };
  },
};
