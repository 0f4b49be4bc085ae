import { readFileSync } from 'node:fs';
import path from 'node:path';

import { faults, startOfficialSites } from '../../../../../../tests/support/officialSites';
import { SAMPLE_DIR } from '../../../paths';
import { openSource } from '../../openSource';
import { pathInCopy } from '../layout';
import { OutageError, webSource } from '../webSource';

const TITLES = 'https://www.ecfr.gov/api/versioner/v1/titles.json';
const TITLE_14 = 'https://www.ecfr.gov/api/versioner/v1/full/2025-01-02/title-14.xml';
const LISTING = 'https://www.faa.gov/air_traffic/publications/';
const AIM_INDEX = `${LISTING}atpubs/aim_html/index.html`;

const onDisk = (url) => readFileSync(path.join(SAMPLE_DIR, pathInCopy(url)), 'utf8');
const textOf = async (source, url) => Buffer.from(await source.read(url)).toString();

describe('source names', () => {
  it('calls only the real sites official, and never shows a path', () => {
    const names = ['official', 'sample', SAMPLE_DIR, 'http://127.0.0.1:1/copy'];
    const ids = names.map((name) => openSource(name).id);
    expect(ids).toEqual(['official', 'sample', 'folder', 'mirror']);
  });

  it('finds a relative folder from where the command was typed', async () => {
    const env = jest.replaceProperty(process, 'env', { INIT_CWD: path.dirname(SAMPLE_DIR) });
    const source = openSource('./sample');
    env.restore();
    expect(await textOf(source, TITLES)).toBe(onDisk(TITLES));
  });

  it('says what a source can be when the folder is not there', () => {
    expect(() => openSource('offical')).toThrow(/offical: no such folder. A source is official/);
  });
});

describe('a folder', () => {
  const source = openSource('sample');

  it('reads the index page of a directory and ignores a query', async () => {
    expect(await textOf(source, `${LISTING}?page=1`)).toBe(onDisk(`${LISTING}index.html`));
  });

  it('names a missing file', async () => {
    await expect(source.read(`${LISTING}gone.html`)).rejects.toThrow(/gone.html: missing/);
  });

  it.each(['../../package.json', '%2e%2e/%2e%2e/package.json', '..%2f..%2fpackage.json'])(
    'stays inside itself when asked for %s',
    (file) => expect(source.read(`https://www.faa.gov/${file}`)).rejects.toThrow(/package.json: /),
  );
});

describe('a site', () => {
  let sites;
  let other;
  beforeAll(async () => {
    sites = await startOfficialSites(SAMPLE_DIR);
    other = await startOfficialSites(SAMPLE_DIR);
  });
  afterEach(() => sites.reset());
  afterAll(() => Promise.all([sites.close(), other.close()]));

  const impatient = (manners = {}) =>
    webSource({
      id: 'mirror',
      locate: (url) => new URL(pathInCopy(url), sites.url),
      mannersFor: () => ({ stallMs: 5_000, backoffMs: 1, ...manners }),
    });

  it('gives the whole title to a client that names itself and accepts compression', async () => {
    expect(await textOf(openSource(sites.url), TITLE_14)).toBe(onDisk(TITLE_14));
    expect(sites.requests[0].headers['user-agent']).toMatch(/^AviationRegulationsReference/);
  });

  it('may be a mirror below a path', async () => {
    other.folder = path.dirname(SAMPLE_DIR);
    expect(await textOf(openSource(`${other.url}sample`), LISTING)).toBe(onDisk(LISTING));
    other.reset();
  });

  it('is not asked twice for a missing file', async () => {
    await expect(impatient().read(`${TITLES}x`)).rejects.toThrow(/jsonx: missing \(HTTP 404/);
    expect(sites.requests).toHaveLength(1);
  });

  it('is asked again when Retry-After says, not when our own wait would end', async () => {
    sites.inject('titles', faults.busy(0), 2);
    expect(await textOf(impatient({ backoffMs: 600_000 }), TITLES)).toBe(onDisk(TITLES));
  });

  it.each([
    ['a cut-off body', TITLE_14, faults.cutOff, /title-14.xml: cut off after \d+ bytes/],
    ['a 503', TITLE_14, faults.status(503), /still HTTP 503 .* after 4 tries/],
    ["the FAA's 403", AIM_INDEX, faults.status(403), /still HTTP 403/],
  ])('recovers from %s, and fails when it lasts', async (_name, url, fault, message) => {
    sites.inject('', fault, 3);
    expect(await textOf(impatient(), url)).toBe(onDisk(url));
    sites.inject('', fault);
    await expect(impatient().read(url)).rejects.toThrow(message);
  });

  it.each([faults.silence, faults.stall])('is given up when it stalls (%#)', async (fault) => {
    sites.inject('', fault);
    await expect(impatient({ stallMs: 50 }).read(TITLE_14)).rejects.toThrow(/stalled/);
  });

  it('is given up when it trickles', async () => {
    sites.inject('', faults.trickle);
    await expect(impatient({ stallMs: 300 }).read(TITLE_14)).rejects.toThrow(/too slow/);
  });

  it('is followed within itself', async () => {
    sites.inject('moved', faults.redirect(`/${pathInCopy(AIM_INDEX)}`));
    expect(await textOf(impatient(), `${LISTING}moved.html`)).toBe(onDisk(AIM_INDEX));
  });

  it('is never followed to another host, or round in circles', async () => {
    sites.inject('titles', faults.redirect(`${other.url}${pathInCopy(TITLES)}`));
    sites.inject('title-14', faults.redirect('title-14.xml'));
    await expect(impatient().read(TITLES)).rejects.toThrow(/redirected off the site/);
    await expect(impatient().read(TITLE_14)).rejects.toThrow(/redirected more than/);
    expect(other.requests).toEqual([]);
  });

  it.each(['mirror', 'sample', 'official'])(
    'as %s, asks no other host for a file',
    async (name) => {
      const source = openSource(name === 'mirror' ? sites.url : name);
      await expect(source.read(`${other.url}a.png`)).rejects.toThrow(/outside|not on an official/);
      expect([...sites.requests, ...other.requests]).toEqual([]);
    },
  );

  it.each([TITLE_14, AIM_INDEX])('cannot pass a block page off as %s', async (url) => {
    sites.inject('', faults.blockPage);
    await expect(impatient().read(url)).rejects.toThrow(/block or error page/);
  });

  it('gets past a stale FAA cache with one nonce for each run', async () => {
    sites.inject('/faa/', faults.stale('last month'));
    for (const run of [impatient({ paceMs: 1 }), impatient()]) {
      for (const url of [LISTING, AIM_INDEX]) expect(await textOf(run, url)).toBe(onDisk(url));
    }
    expect(new Set(sites.requests.map(({ search }) => search)).size).toBe(2);
  });

  it('is cut short when it sends without end', async () => {
    const megabyte = Buffer.alloc(1024 * 1024);
    sites.inject('', ({ response }) => {
      response.on('drain', () => response.write(megabyte)).write(megabyte);
    });
    await expect(impatient().read(TITLE_14)).rejects.toThrow(/larger than the limit of 256 MB/);
  });

  it('fails without waiting to retry when nothing is listening', async () => {
    const gone = await startOfficialSites(SAMPLE_DIR);
    await gone.close();
    const source = webSource({
      id: 'mirror',
      locate: () => new URL(gone.url),
      mannersFor: () => ({ stallMs: 5_000, backoffMs: 600_000 }),
    });
    const error = await source.read(TITLES).catch((fault) => fault);
    expect(error).toBeInstanceOf(OutageError);
    expect(error.message).toMatch(/titles.json: can't reach 127.0.0.1:\d+ \(ECONNREFUSED\)/);
  });
});
