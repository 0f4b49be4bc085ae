import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { zipSync } from 'fflate';
import sharp from 'sharp';

import { toBodyHtml } from '../../markup/toBodyHtml';
import { SourceError } from '../../sources/source';
import { OutageError, RefusalError } from '../../sources/transport/webSource';
import { storeFigures } from '../storeFigures';

const FIGURE = 'https://www.faa.gov/images/a.png';
const GRAPHIC = 'https://www.ecfr.gov/graphics/er01ja25.001.gif';
const AT_REGISTER = 'https://img.federalregister.gov/ER01JA25.001/ER01JA25.001_original_size.png';
const ZIP = 'https://www.govinfo.gov/bulkdata/ECFR/title-14/ECFR-title14-graphics.zip';
const ERROR_PAGE = Buffer.from('<html><svg width="9" height="9"><path/></svg>Not found</html>');

const png = (width, height, background = 'red') =>
  sharp({ create: { width, height, channels: 4, background } })
    .png()
    .toBuffer();

const svg = (inner, size = 'width="800" height="400"') =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${inner}</svg>`);

/** Stores a section that shows `urls`, from a source that holds `files`. */
async function store(files, urls = [FIGURE], id = 'folder', held = undefined) {
  const blocks = urls.map((url) => ({
    kind: 'figure',
    depth: 0,
    caption: [],
    picture: { url, alt: '' },
  }));
  const root = { kind: 'group', notes: [], children: [{ kind: 'section', blocks }] };
  const asked = [];
  const read = async (url) => {
    asked.push(url);
    const file = files[url] ?? new SourceError(url, 'missing');
    if (file instanceof Error) throw file;
    return file;
  };
  const report = [];
  const { rows } = await storeFigures({ root }, { id, read }, (line) => report.push(line), held);
  return { rows, report, asked, html: toBodyHtml(blocks), stored: blocks[0].picture.stored };
}

const lastPixel = async ({ bytes }) => [...(await sharp(bytes).raw().toBuffer()).subarray(-3)];

it('scales a large image down to WebP on white, the same way every time', async () => {
  const halfClear = sharp(await png(3200, 400)).extend({ bottom: 400, background: 'transparent' });
  const files = { [FIGURE]: await halfClear.toBuffer() };
  const { rows, stored } = await store(files);
  expect(stored).toMatchObject({ hash: rows[0].hash, width: 1600, height: 400 });
  expect(await sharp(rows[0].bytes).metadata()).toMatchObject({ format: 'webp', hasAlpha: false });
  expect(await lastPixel(rows[0])).toEqual([255, 255, 255]);
  expect((await store(files)).rows).toEqual(rows);
});

it('draws an SVG large enough to zoom, and leaves a small bitmap its size', async () => {
  expect((await store({ [FIGURE]: svg('<circle r="9"/>') })).stored.width).toBe(1600);
  expect((await store({ [FIGURE]: await png(40, 20) })).stored.width).toBe(40);
});

it('shrinks a photograph to a fraction of its size', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 10 };
  const photo = await sharp({ create: { width: 400, height: 400, channels: 3, noise } })
    .png()
    .toBuffer();
  const { rows } = await store({ [FIGURE]: photo });
  expect(rows[0].bytes.length).toBeLessThan(photo.length / 4);
});

it('fetches and stores once an image that is shown twice', async () => {
  const { rows, asked, html } = await store({ [FIGURE]: await png(9, 9) }, [FIGURE, FIGURE]);
  expect([rows.length, asked.length, html.match(/<img/g).length]).toEqual([1, 1, 2]);
});

it.each([
  ['is missing', async () => undefined, /missing/],
  ['is an HTML error page', async () => ERROR_PAGE, /not a usable image/],
  ['is empty', async () => Buffer.alloc(0), /not a usable image/],
  ['is cut off', async () => (await png(900, 900)).subarray(0, 2000), /not a usable image/],
  ['draws nothing', async () => svg(''), /draws nothing/],
  ['is a white PNG', () => png(9, 9, 'white'), /draws nothing/],
  [
    'is a white JPEG',
    async () =>
      sharp(await png(9, 9, '#fefefe'))
        .jpeg()
        .toBuffer(),
    /draws nothing/,
  ],
  ['is too large', async () => svg('', 'width="20000" height="20000"'), /pixel limit/],
])('shows a labelled placeholder and reports an image that %s', async (_name, file, cause) => {
  const { rows, report, html } = await store({ [FIGURE]: await file() });
  expect(rows).toEqual([]);
  expect(html).toContain('[Figure not available: a.png]');
  expect(report).toEqual([expect.stringMatching(cause)]);
  expect(report[0]).toContain(FIGURE);
});

it('lets no SVG pull in a file', async () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'figure-'));
  const file = path.join(folder, 'outside.png');
  writeFileSync(file, await png(800, 400));
  const images = [file, `file://${file}`].map((href) => `<image href="${href}"/>`);
  const { rows } = await store({ [FIGURE]: svg(`${images.join('')}<circle r="9"/>`) });
  rmSync(folder, { recursive: true });
  expect(await lastPixel(rows[0])).toEqual([255, 255, 255]);
});

it('gives up on the book when its site goes down, rather than lose every figure', async () => {
  const urls = Array.from({ length: 40 }, (_, index) => `${FIGURE}${index}`);
  const files = Object.fromEntries(urls.map((url) => [url, new OutageError(url, 'HTTP 503')]));
  await expect(store(files, urls)).rejects.toThrow(/HTTP 503/);
  expect((await store(files, urls.slice(0, 1))).report).toHaveLength(1);
});

describe('a graphic of the regulations', () => {
  it('is sought in the zip, then at the Federal Register, then at eCFR', async () => {
    const zip = zipSync({ 'graphics/ER01JA25.001.GIF': await png(10, 10) });
    const everywhere = {
      [ZIP]: zip,
      [AT_REGISTER]: await png(20, 20),
      [GRAPHIC]: await png(30, 30),
    };
    const results = await Promise.all(
      [{}, { [ZIP]: zipSync({}) }, { [ZIP]: ERROR_PAGE, [AT_REGISTER]: ERROR_PAGE }].map((lost) =>
        store({ ...everywhere, ...lost }, [GRAPHIC], 'official'),
      ),
    );
    expect(results.map(({ stored }) => stored.width)).toEqual([10, 20, 30]);
    expect(new Set(results.map(({ stored }) => stored.origin)).size).toBe(1);
  });

  it.each([
    ['are down', OutageError, /20 figures are out of reach/],
    ['turn us away', RefusalError, /20 figures are out of reach/],
    ['have moved them', SourceError, /20 of 20 figures are missing/],
  ])('fails the book when eCFR blocks it and the other hosts %s', async (_, Fault, cause) => {
    const urls = Array.from({ length: 20 }, (_, index) => GRAPHIC.replace('001', `1${index}`));
    const get = (_, url) => new (urls.includes(url) ? RefusalError : Fault)(url, 'no');
    await expect(store(new Proxy({}, { get }), urls, 'official')).rejects.toThrow(cause);
  });

  it('is not fetched again once the store has it, unless our code has changed', async () => {
    const copy = { bytes: await png(9, 9), origin: 'a', width: 9, height: 9 };
    const again = (isOfThisBuilder) =>
      store({}, [GRAPHIC], 'official', { isOfThisBuilder, copyOf: () => copy });
    expect(await again(true)).toMatchObject({ asked: [], stored: { origin: 'a' } });
    expect((await again(false)).asked).toContain(ZIP);
  });

  it('is sought only at its own address in a copy of the sites', async () => {
    expect((await store({}, [GRAPHIC])).asked).toEqual([GRAPHIC]);
  });
});
