import { readBlocks, toPlainText } from '@avregs/edition/markup';
import fc from 'fast-check';

import { paragraph } from '../../../../../tests/support/drafts';
import { toBodyHtml } from '../../markup/toBodyHtml';
import { passagesOf } from '../passages';

it('covers the text exactly once, by bytes and by offsets alike', () => {
  const piece = fc.constantFrom('kites. Fly ', '§ é ', '😀', '\n', '<&>', 'line '.repeat(60));
  const text = fc.array(piece, { minLength: 1, maxLength: 20 }).map((pieces) => pieces.join(''));
  const property = fc.property(fc.array(text, { minLength: 1 }), (texts) => {
    const html = toBodyHtml(texts.map((one, i) => paragraph(`(${i}) ${one}`, { depth: i % 3 })));
    const plain = toPlainText(html);
    let joined = '';
    for (const [firstByte, bytes, start, paragraphs] of passagesOf(readBlocks(html))) {
      expect(start).toBe(joined.length);
      for (const [offset, path] of paragraphs.slice(1)) {
        expect(plain.startsWith(path, start + offset)).toBe(true);
      }
      joined += Buffer.from(plain).toString('utf8', firstByte, firstByte + bytes);
    }
    expect(joined).toBe(plain);
  });
  fc.assert(property, { seed: 1 });
});
