import { owningPaths, toPlainText } from '@avregs/edition/markup';

import { toBodyHtml } from '../../markup/toBodyHtml';
import { sectionsOf } from '../draft';
import { READERS } from '../readers';
import { SourceError } from '../source';

const page = (main, nav = '') => `<html><body>${nav}<main>${main}</main></body></html>`;
const listed = (folder, date = '1/2/2025') =>
  `<li><a href="atpubs/${folder}/index.html">Basic with Change 1 and 2</a> (effective ${date})</li>`;
const EDITION = '<p>Effective: 1/2/25</p><p>Change: 2</p>';
const SECTION = 'aim_html/chap90_section_1.html';
const LETTER = 'pcg_html/glossary-k.html';
const sectionPage = (body) =>
  page(`<h1>Chapter 90. Kites</h1><h2 class="section-title">Section 1. Flying</h2>${body}`);
const paragraphPage = (body) => sectionPage(`<h4 id="90-1-1">90-1-1. Wind</h4>${body}`);
const letterPage = (body) => page(`<article class="pcg-content"><p>K</p>${body}</article>`);
const entry = (html) => `<p class="glossary-term-entry">${html}</p>`;

const SITE = {
  '': page(`<ul>${listed('aim_html')}${listed('pcg_html')}</ul>`),
  'aim_html/index.html': page(
    EDITION,
    '<nav class="nav-menu"><a class="nav-link" href="./chap90_section_1.html">Flying</a></nav>',
  ),
  'aim_html/chap_90.html': page(
    '<h1>Chapter 90. Kites</h1><ol class="book-chapter"><li><a href="chap90_section_1.html#90-1-1">Wind</a></li></ol>',
  ),
  [SECTION]: paragraphPage('<p>Text.</p>'),
  'pcg_html/index.html': page(
    EDITION,
    '<ul class="pcg-letter-nav"><li><a href="glossary-k.html">K</a></li></ul>',
  ),
};

async function read(book, pages) {
  const source = {
    id: 'test',
    async read(url) {
      const html = { ...SITE, ...pages }[url.replace(/^.*publications\/(atpubs\/)?/, '')];
      if (html === undefined) throw new SourceError(url, 'missing');
      return Buffer.from(html);
    },
  };
  const reader = READERS[book];
  const { root } = await reader.read(source, await reader.findIssue(source), () => {});
  return sectionsOf(root).map((section) => {
    const html = toBodyHtml(section.blocks);
    return { ...section, html, text: toPlainText(html) };
  });
}

describe('the manual', () => {
  test('labels come from the class, and a table four lists deep appears once', async () => {
    const body = ['four', 'three', 'two', 'one'].reduce(
      (inner, level) => `<ol class="level-${level}" type="i"><li>${level}${inner}</li></ol>`,
      '<table><tr><td><p>Cell</p></td><td></td></tr></table>',
    );
    const [{ text, blocks }] = await read('AIM', { [SECTION]: paragraphPage(body) });
    expect(text).toBe('a. one\n1. two\n(a) three\n(1) four\nCell\t');
    expect(blocks.slice(3)).toMatchObject([{ path: 'a1(a)(1)' }, { depth: 3, head: [] }]);
  });

  test('text after the outermost list is no part of its last item', async () => {
    const body = '<ol class="level-one"><li>Box.<p>Own.</p></li></ol><p>After.</p><p>More.</p>';
    const [{ blocks }] = await read('AIM', { [SECTION]: paragraphPage(body) });
    expect(owningPaths(blocks)).toEqual(['a', 'a', '', '']);
  });

  test('a box keeps its title, and a link takes its target from the address', async () => {
    const link = '<b>Gusts.</b>See <a href="chap90_section_2.html#90-2-3">this</a>';
    const body = `<aside class="note-box"><p class="block-title">CAUTION-</p><p>${link}</p></aside>`;
    const [{ html }] = await read('AIM', { [SECTION]: paragraphPage(body) });
    expect(html.split('\n')).toEqual([
      '<p data-box="caution" data-opens-box=""><b>CAUTION-</b></p>',
      '<p data-box="caution"><b>Gusts.</b> See <a href="/section/AIM-90-2-3">this</a></p>',
    ]);
  });

  test('text before the first paragraph is a section of its own', async () => {
    const body = '<p>Preface.</p><h4>90-1-1. Wind</h4><p>Text.</p>';
    expect(await read('AIM', { [SECTION]: sectionPage(body) })).toMatchObject([
      { id: 'AIM-90-1', heading: 'Flying', text: 'Preface.' },
      { id: 'AIM-90-1-1', heading: 'Wind', text: 'Text.' },
    ]);
  });

  test.each([
    [{ [SECTION]: undefined }, 'section_1.html: missing'],
    [{ [SECTION]: ' ' }, 'section_1.html: the file is empty'],
    [{ [SECTION]: SITE[SECTION].slice(0, -25) }, 'section_1.html: the page is cut off'],
    [{ [SECTION]: '<html><h1>Access Denied</h1></html>' }, 'block page'],
    [{ [SECTION]: '{}' }, 'not an HTML page'],
    [{ [SECTION]: sectionPage('<h4>90-1-2. Rain</h4>') }, 'lists AIM-90-1-1'],
    [{ '': page(listed('aim_html', '6/19/2025')) }, 'disagrees with the list of publications'],
  ])('a faulty site is refused (%#)', async (pages, cause) => {
    await expect(read('AIM', pages)).rejects.toThrow(cause);
  });
});

describe('the glossary', () => {
  const readEntries = (...html) => read('GLOSSARY', { [LETTER]: letterPage(html.join('')) });

  test.each([
    ['<dfn>KITE</dfn>- A toy.', 'KITE'],
    ['<dfn>KITE‐LINE- </dfn>A toy.', 'KITE-LINE'],
    ['KITE AREA (near the sea)– A toy.', 'KITE AREA (near the sea)'],
    ['KITE (RED, OR BLUE)-<dfn> </dfn>A toy.', 'KITE (RED, OR BLUE)'],
    ['<dfn>KITE WATCH</dfn>-BROADCAST (KW-B)- A toy.', 'KITE WATCH-BROADCAST (KW-B)'],
    ['<dfn>KITE WATCH</dfn>- BROADCAST (KW-B)- A toy.', 'KITE WATCH- BROADCAST (KW-B)'],
    ['<dfn>KITE WATCH (KW</dfn>-B)- A toy.', 'KITE WATCH (KW-B)'],
  ])('finds the term in %s', async (html, heading) => {
    expect(await readEntries(entry(html))).toMatchObject([{ heading, text: 'A toy.' }]);
  });

  test('a term defined twice is one entry, and prose stays with its entry', async () => {
    const entries = await readEntries(
      entry('KITE- A toy.'),
      '<p>OR</p>',
      entry('KITE- A bird.'),
      entry('Kinds of kite are:'),
    );
    expect(entries).toMatchObject([{ text: 'A toy.\nOR\nA bird.\nKinds of kite are:' }]);
  });

  test('an unlinked pointer finds its term, and a list counts on after it', async () => {
    const list = (item) => `<ol type="a"><li>${item}</li></ol>`;
    const pointer = '<p class="glossary-cross-reference">See <span>ICAO term KITE</span></p>';
    const [{ text, html }] = await readEntries(
      entry('KITE-') + list('Flat.') + pointer + list('Box.') + entry('KITE [ICAO]- A toy.'),
    );
    expect(text).toBe('a. Flat.\n(See ICAO term KITE.)\nb. Box.');
    expect(html).toContain('<a href="/section/PCG:KITE [ICAO]">ICAO term KITE</a>');
  });
});

test('the regulations wait while eCFR is importing', async () => {
  const dates = { latest_issue_date: '2025-01-02', up_to_date_as_of: '2025-01-03' };
  const list = { titles: [{ number: 14, ...dates }], meta: { import_in_progress: true } };
  const source = { id: 'test', read: async () => Buffer.from(JSON.stringify(list)) };
  await expect(READERS.REG.findIssue(source)).rejects.toThrow('import in progress');
});
