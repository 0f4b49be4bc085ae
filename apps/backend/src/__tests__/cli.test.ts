import { cpSync, existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  eventually,
  runContent,
  startBackend,
  startContent,
} from '../../../../tests/support/backendProcess';
import { scratchFolders } from '../../../../tests/support/drafts';
import { faults, startOfficialSites } from '../../../../tests/support/officialSites';
import { describeWithCorpus, fixtureStore, sharedPath } from '../../../../tests/support/shared';
import { SAMPLE_DIR } from '../paths';
import { publishedEditions, readManifest } from '../publish/store';

const newFolder = scratchFolders();
const TITLE_XML = 'ecfr/api/versioner/v1/full/2025-01-02/title-14.xml';

function copyOf(folder) {
  const copy = newFolder();
  cpSync(folder, copy, { recursive: true });
  return copy;
}

const build = (source, store) => runContent(['build', '--source', source, '--store', store]);
const booksIn = (store) => readManifest(store).editions.map(({ book }) => book);

test('builds into a store named from where npm was typed, and exports it', async () => {
  const env = { INIT_CWD: newFolder() };
  const built = await runContent(['build', '--source', 'sample', '--store', 'here'], { env });
  expect(built).toMatchObject({ code: 0, stdout: '' });
  expect(booksIn(path.join(env.INIT_CWD, 'here'))).toEqual(['REG', 'AIM', 'GLOSSARY']);

  const { stdout } = await runContent(['export'], { env: { ...env, CONTENT_STORE: 'here' } });
  const lines = stdout.trimEnd().split('\n');
  expect(JSON.parse(lines[0])).toEqual({
    id: '14CFR-9000.1',
    book: 'REG',
    citation: '§ 9000.1',
    heading: 'About this sample.',
    plainText: expect.stringMatching(/^\(a\) This is a short guide/),
    bodyHtml: expect.stringMatching(/^<p /),
    paragraphs: ['(a)', '(b)', '(c)'],
    tracks: expect.any(Array),
  });
  expect(JSON.parse(lines.at(-1)).book).toBe('GLOSSARY');
});

test('export ends quietly when its reader goes away, and says so when the store is empty', async () => {
  const { child, ended } = startContent(['export', '--store', fixtureStore('sample')]);
  child.stdout.destroy();
  expect(await ended).toMatchObject({ code: 0, stderr: '' });

  const empty = await runContent(['export', '--store', newFolder()]);
  expect(empty).toMatchObject({ code: 1, stderr: expect.stringContaining('holds no editions') });
});

test('a cut-off file and a missing page each fail their own book, by name', async () => {
  const [source, store] = [copyOf(SAMPLE_DIR), newFolder()];
  const xml = path.join(source, TITLE_XML);
  writeFileSync(xml, readFileSync(xml).subarray(0, 3000));
  rmSync(path.join(source, 'faa/air_traffic/publications/atpubs/pcg_html/glossary-p.html'));

  const { code, stderr } = await build(source, store);

  expect(code).toBe(1);
  expect(stderr).toMatch(/Regulations: FAILED.*title-14\.xml: /);
  expect(stderr).toMatch(/Glossary: FAILED.*glossary-p\.html: /);
  expect(booksIn(store)).toEqual(['AIM']);
  expect(readFileSync(path.join(store, 'report.txt'), 'utf8')).toContain('glossary-p.html');
});

describe('against the stand-in sites', () => {
  let sites, backend;
  const asked = (text) => sites.requests.some(({ pathname }) => pathname.includes(text));
  beforeEach(async () => (sites = await startOfficialSites(SAMPLE_DIR)));
  afterEach(async () => {
    await backend?.stop();
    await sites.close();
  });

  test('a killed build leaves the store as it was, and unlocked', async () => {
    const store = copyOf(fixtureStore('sample'));
    const before = readManifest(store);
    sites.inject('title-14', faults.stall, 1);
    const { child, ended } = startContent(['build', '--source', sites.url, '--store', store]);
    await eventually(() => asked('title-14'));
    child.kill('SIGKILL');
    await ended;

    expect(readManifest(store)).toEqual(before);
    expect(await build(sites.url, store)).toMatchObject({ code: 0 });
  });

  test('serve answers while it builds, and its next start downloads nothing', async () => {
    const store = copyOf(fixtureStore('sample'));
    const sourceIds = async () =>
      (await (await fetch(`${backend.url}/manifest`)).json()).editions.map((one) => one.sourceId);
    let answerTitle;
    sites.inject('title-14', ({ serve }) => (answerTitle = serve), 1);

    backend = await startBackend(store, sites.url);
    await eventually(() => answerTitle);
    expect(await sourceIds()).toEqual(['sample', 'sample', 'sample']);
    answerTitle();
    expect(await backend.checked()).toMatchObject({ ok: true });
    await eventually(async () => (await sourceIds()).every((id) => id === 'mirror'));
    expect(await backend.stop()).toMatchObject({ code: 0, stdout: '' });

    sites.reset();
    sites.inject('titles.json', faults.blockPage);
    backend = await startBackend(store, sites.url);
    const { sources } = await backend.checked();
    expect(sources.map(({ ok }) => ok)).toEqual([false, true, true]);
    expect(sources[0].error).toMatch(/titles\.json: a block/);
    expect(['title-14', '_section_', 'glossary-'].filter(asked)).toEqual([]);
    expect(await sourceIds()).toHaveLength(3);
  });
});

test('serve keeps a sample store on the sample when no source is named', async () => {
  const store = copyOf(fixtureStore('sample'));
  const backend = await startBackend(store, '');
  const health = await backend.checked().finally(backend.stop);

  expect(health.ok).toBe(true);
  expect(readManifest(store).editions.map(({ sourceId }) => sourceId)).toEqual(
    Array(3).fill('sample'),
  );
});

describeWithCorpus('on the corpus', () => {
  test('the newer edition follows the older with a delta, as the file it is alone', () => {
    for (const alone of readManifest(fixtureStore('newer')).editions) {
      const [newer, older] = publishedEditions(fixtureStore('both'), alone.book);
      expect(newer).toMatchObject({ sha256: alone.sha256, deltas: [{ baseId: older.id }] });
    }
  });

  test('the older edition is refused after the newer', async () => {
    const store = newFolder();
    cpSync(path.join(fixtureStore('newer'), 'manifest'), path.join(store, 'manifest'));

    const { code, stderr } = await build(sharedPath('corpus/older'), store);

    expect(code).toBe(1);
    expect(stderr.match(/FAILED.* is older than/g)).toHaveLength(3);
    expect(readManifest(store)).toEqual(readManifest(fixtureStore('newer')));
    expect(existsSync(path.join(store, 'editions'))).toBe(false);
  });
});
