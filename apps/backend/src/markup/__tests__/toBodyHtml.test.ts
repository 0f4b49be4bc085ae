import { readBlocks, toPlainText } from '@avregs/edition/markup';
import fc from 'fast-check';

import { toBodyHtml } from '../toBodyHtml';

const text = fc.string({ unit: fc.constantFrom('a', ' ', '\n', '<x>', '</td><td>', '"', '&amp;') });
const marks = fc.subarray(['b', 'i', 'sub', 'sup', 'fraction', 'caps', 'aside']);
const picture = fc.record({ url: text, alt: text });
const runs = fc.array(fc.oneof(fc.record({ text, marks }), fc.record({ picture })), {
  maxLength: 3,
});
const rows = fc.array(fc.array(fc.record({ runs }), { maxLength: 3 }), { maxLength: 2 });
const placed = (kind, fields) =>
  fc.record({ kind: fc.constant(kind), depth: fc.nat(5), path: text, ...fields });
const body = fc.array(
  fc.oneof(
    placed('paragraph', { runs }),
    placed('heading', { runs }),
    placed('figure', { caption: runs, picture }),
    placed('table', { caption: runs, head: rows, body: rows, foot: rows }),
  ),
  { minLength: 1, maxLength: 5 },
);

test("each block's text stands at its offset in the plain text", () => {
  const property = fc.property(body, (blocks) => {
    const html = toBodyHtml(blocks);
    const plain = toPlainText(html);
    const read = readBlocks(html);
    expect(read.map(({ depth }) => depth)).toEqual(blocks.map(({ depth }) => depth));
    for (const block of read) {
      expect(plain.slice(block.start, block.start + block.text.length)).toBe(block.text);
    }
  });
  fc.assert(property, { seed: 1 });
});

test('no text becomes markup outside the vocabulary', () => {
  const tags = 'p|h3|figure|figcaption|table|caption|thead|tbody|tfoot|tr|td|b|i|sub|sup|span|br';
  const allowed = new RegExp(`</?(?:${tags})(?: (?:class|data-\\w+)="[^"<>]*")*>`, 'g');
  const property = fc.property(body, (blocks) => {
    expect(toBodyHtml(blocks).replace(allowed, '')).not.toMatch(/[<>"]/);
  });
  fc.assert(property, { seed: 1 });
});
