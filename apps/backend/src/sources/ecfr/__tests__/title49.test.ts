import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { scratchFolders } from '../../../../../../tests/support/drafts';
import { faults, startOfficialSites } from '../../../../../../tests/support/officialSites';
import { SAMPLE_DIR } from '../../../paths';
import { buildStore } from '../../../publish/buildStore';
import { queryEdition } from '../../../publish/readEdition';
import { openSource } from '../../openSource';
import { ecfrReader } from '../ecfrReader';

const newFolder = scratchFolders();
const TITLE_14_DATE = '2025-01-02';

const partXml = (part, text) =>
  `<DIV5 N="${part}"><HEAD>PART ${part}—KITES</HEAD><DIV8 N="${part}.5"><HEAD>§ ${part}.5 Crashes.</HEAD><P>(a) ${text}</P></DIV8></DIV5>`;

/** The sample, with Title 49 issued on `date`. */
function copyWith(date, parts, through = '2025-06-01') {
  const folder = newFolder();
  cpSync(SAMPLE_DIR, folder, { recursive: true });
  const api = path.join(folder, 'ecfr/api/versioner/v1');
  const titles = [
    { number: 14, latest_issue_date: TITLE_14_DATE, up_to_date_as_of: '2025-06-01' },
    { number: 49, latest_issue_date: date, up_to_date_as_of: through },
  ];
  writeFileSync(path.join(api, 'titles.json'), JSON.stringify({ titles }));
  mkdirSync(path.join(api, 'full', date), { recursive: true });
  for (const [part, xml] of Object.entries(parts)) {
    writeFileSync(path.join(api, 'full', date, `title-49.part-${part}.xml`), xml);
  }
  return folder;
}

async function build(storeDir, from, id = 'folder') {
  const report = [];
  const [outcome] = await buildStore({
    storeDir,
    source: { ...openSource(from), id },
    readers: { REG: ecfrReader },
    today: '2025-06-02',
    builder: 'test',
    ifNew: true,
    onProgress() {},
    onReport: (_, line) => report.push(line),
  });
  return { ...outcome, report };
}

const issue = (date, text = 'Call.') => copyWith(date, { 830: partXml(830, text) });

test('a copy builds with the parts that it has, and names those that it lacks', async () => {
  const store = newFolder();
  const { edition, report } = await build(store, issue('2024-12-01'));
  const rows = (sql) => [...queryEdition(store, edition, sql)];

  expect(edition.effectiveDate).toBe(TITLE_14_DATE);
  expect(rows('SELECT id, citation FROM section ORDER BY order_key').at(-1)).toEqual({
    id: '49CFR-830.5',
    citation: '49 CFR § 830.5',
  });
  expect(rows("SELECT label, parent_id FROM toc WHERE id LIKE '49%' ORDER BY id")).toEqual([
    { label: 'Title 49', parent_id: '14CFR' },
    { label: '49 CFR Part 830', parent_id: '49CFR' },
  ]);
  expect(report.join()).toMatch(/49 CFR part 175 is not in this source.*part 1552 is not/);
});

test('a new issue of Title 49 makes an edition only if it changes one of our parts', async () => {
  const store = newFolder();
  const outcomes = [];
  for (const [date, text] of [
    ['2024-12-01', 'Call.'],
    ['2025-01-02', 'Write.'],
    ['2025-02-01', 'Write.'],
    ['2025-03-01', 'Shout.'],
  ]) {
    const { status, edition } = await build(store, issue(date, text));
    outcomes.push(`${status} ${edition.effectiveDate} ${edition.revision}`);
  }
  expect(outcomes).toEqual([
    'published 2025-01-02 1',
    'published 2025-01-02 2',
    'unchanged 2025-01-02 2',
    'published 2025-03-01 1',
  ]);
});

test.each([
  ['official', {}, undefined, /title-49.xml\?part=175: missing/],
  ['official', {}, '2024-12-20', /import in progress/],
  ['folder', { 830: partXml(830, 'Call.').slice(0, -9) }, undefined, /part=830: .*cut off/],
  ['folder', { 830: partXml(831, 'Call.') }, undefined, /does not hold part 830/],
])('a fault in Title 49 fails the book (%s, %#)', async (id, parts, through, cause) => {
  const { error } = await build(newFolder(), copyWith('2024-12-01', parts, through), id);
  expect(error).toMatch(cause);
});

test('a mirror may lack a part, but a part that it fails to serve is not taken as lacking', async () => {
  const sites = await startOfficialSites(issue('2024-12-01'));
  try {
    const { report } = await build(newFolder(), sites.url, 'mirror');
    expect(report.filter((line) => line.startsWith('49 CFR'))).toHaveLength(2);
    sites.inject('part-830', faults.blockPage);
    expect((await build(newFolder(), sites.url, 'mirror')).error).toMatch(/part=830: a block/);
  } finally {
    await sites.close();
  }
});
