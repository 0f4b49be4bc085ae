import { readFileSync } from 'node:fs';
import path from 'node:path';

import { OFFICIAL_SOURCE, tocIds } from '@avregs/edition/format';
import { parse } from 'yaml';
import { z } from 'zod';

import { DATA_DIR } from '../../paths';
import { groupsOf, type DraftGroup, type Reporter } from '../draft';
import { MissingFileError, SourceError, type Source } from '../source';
import { textUrl } from './addresses';
import { readTitle } from './readTitle';

function wantedParts(): number[] {
  const file = path.join(DATA_DIR, 'title-49.yaml');
  const { data } = z.array(z.int().positive()).safeParse(parse(readFileSync(file, 'utf8')));
  if (!data) throw new Error(`${file} must be a list of part numbers`);
  return [...new Set(data)].sort((a, b) => a - b);
}

async function readPart(source: Source, date: string, part: number, report: Reporter) {
  const url = `${textUrl(49, date)}?part=${part}`;
  const bytes = await source.read(url).catch((error: unknown) => {
    if (source.id === OFFICIAL_SOURCE || !(error instanceof MissingFileError)) throw error;
  });
  if (!bytes) return undefined;
  const id = tocIds.part(String(part), 49);
  const group = groupsOf(readTitle(url, bytes, report, 49)).find((found) => found.id === id);
  if (!group) throw new SourceError(url, `the XML does not hold part ${part}`);
  return group;
}

/** Our parts of Title 49, if any. A copy of the site may lack some, or have no `date` for the title. */
export async function readTitle49(
  source: Source,
  date: string | undefined,
  report: Reporter,
): Promise<DraftGroup[]> {
  const children: DraftGroup[] = [];
  for (const part of wantedParts()) {
    const group = date && (await readPart(source, date, part, report));
    if (group) children.push(group);
    else report(`49 CFR part ${part} is not in this source, so the book is built without it`);
  }
  if (children.length === 0) return [];
  const names = { id: tocIds.title(49), label: 'Title 49', title: 'Transportation' };
  return [{ kind: 'group', ...names, notes: [], children }];
}
