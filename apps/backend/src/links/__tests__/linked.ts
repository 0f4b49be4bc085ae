import {
  glossary,
  manual,
  paragraph,
  regulations,
  rule,
  term,
  topic,
} from '../../../../../tests/support/drafts';
import { runListsOf } from '../../markup/blocks';
import { toBodyHtml } from '../../markup/toBodyHtml';
import { joinLinkables, linkableOfDraft } from '../../publish/linkable';
import { sectionsOf } from '../../sources/draft';
import { linkPointers } from '../../sources/glossary/linkPointers';
import { createLinker } from '../index';

const DATE = '2025-01-01';
const at = (paths) =>
  paths.split(' ').map((path) => paragraph('Text.', { path: path.replace('_', ' ') }));
const inPart = (id, ...body) => ({ ...rule('0', '', ...body), id: `14CFR-${id}` });
const defines = (name) => paragraph(`${name} means something.`, { path: `(${name})` });

const BOOKS = [
  regulations(DATE, [
    rule('1.1', '', ...['Flight time', 'Night', 'Decision height (DH)'].map(defines)),
    rule('1.2', '', 'FT means flight time.'),
    rule('3.1', ''),
    rule('61.1', '', defines('Flight time')),
    rule('61.3', '', ...at('(a) (a)(1) (a)(2) (b) (h) (h)(1) (h)(1)(i) (h)(1)(ii) (i)')),
    rule('61.5', '', ...at('(a)')),
    rule('91.3', '', ...at('(a) (a)(1) (a)(2) (b) (c) (c)(Kite) (c)(Kite)(1)')),
    rule('91.27-91.99', '[Reserved]'),
    rule('121.1', ''),
    rule('1250.103-1', ''),
    inPart('91-AppA', 'Text.'),
    inPart('91-AppB', ...at('(a) (c) (c)(11)')),
    inPart(
      '91-AppD',
      ...at('(Section_1) (Section_1)(a) (Section_3) (Section_3)(a) (Section_3)(b)'),
    ),
    inPart('121-AppA', ...at('(4) (4)(d) (4)(d)(1) (34)')),
    inPart('121-AppE', ...at('(Section_E121.3) (Section_E121.3)(f)')),
    inPart('121-AppF', ...at('(Part_I) (Part_I)(a) (Part_I)(b) (Part_II) (Part_II)(a)')),
    inPart('91-SFAR50-2', 'The whole of a special rule.'),
    inPart('121-SFAR50-2', 'A stub.'),
  ]),
  manual(DATE, [
    topic('4-2-1', '', ...at('a b b1 b2 b2(a) b2(b) c')),
    topic('5-4-5', '', ...at('a a7 a7(b) b')),
  ]),
  glossary(DATE, [
    ...['FLIGHT TIME', 'NIGHT', 'SPEED', 'STOPWAY', 'VOR', 'KITE ZONE', 'KITE ZONE MARKER'].map(
      (name) => term(name, 'Something.'),
    ),
    term('KITE ZONE [ICAO]', 'Something else.'),
    term('STANDARD TEST AND REVIEW (STAR)', 'Something.'),
    term('STAR', '(See STANDARD TEST AND REVIEW.)'),
    term('CAT', '(See CLEAR AIR TURBULENCE.)'),
    term('FLYER (KZM)', 'Someone, as to kite zone markers.'),
    term('MODEL AIRCRAFT', 'An unmanned aircraft.'),
    term('KITE TAIL', 'Something.'),
    term('KITE TOWER', 'Something.'),
    term('KT', '(See KITE TAIL.)', '(See KITE TOWER.)'),
    term('GUST STOP (GS)', 'Something.'),
    term('BUSY AIRSPACE', 'Of these kinds:', paragraph('CLASS B- Busy.', { path: 'CLASS B' })),
    term('CLASS B AIRSPACE', '(See BUSY AIRSPACE.)'),
    term('LOST KITE', '(See SOMETHING GONE.)'),
  ]),
];
linkPointers(sectionsOf(BOOKS[2].root));
const linkable = joinLinkables(BOOKS.map(linkableOfDraft));
linkable.tocIds.push('14CFR-Part-91-B', '14CFR-Part-91-C', '14CFR-Part-121-B');
linkable.tocIds.push('49CFR-Part-830', '49CFR-Part-830-B');
linkable.sections.push(
  { id: '49CFR-830.5', heading: '', bodyHtml: toBodyHtml(at('(a) (a)(4)')) },
  { id: '49CFR-830.6', heading: '', bodyHtml: '' },
);
const link = createLinker(linkable);

function shown({ text, link: target }) {
  if (!target) return text;
  const name = `${target.id?.replace(/^(14CFR|AIM)-/, '') ?? ''}${target.path ? `#${target.path}` : ''}`;
  return target.kind === 'term' ? `{${text}|${name}}` : `[${text}|${name}]`;
}

/** Links strings or blocks as the body of section `id`. `text` shows `[words|target]`, `{term|entry}`. */
export function linked(id, ...body) {
  const section = { ...rule('0', '', ...body), id };
  const report = [];
  const root = { kind: 'group', id: 'root', notes: [], children: [section] };
  const rows = link({ root }, (line) => report.push(line));
  const lines = section.blocks.flatMap(runListsOf).map((runs) => runs.map(shown).join(''));
  return { text: lines.join('\n'), rows, report, blocks: section.blocks };
}

/** A case is written once, as its expected output. */
export const withoutLinks = (text) => text.replace(/[[{]([^|\]}]*)\|[^\]}]*[\]}]/g, '$1');

export const ofRuns = (...runs) => ({ kind: 'paragraph', depth: 0, runs });

export { link };
