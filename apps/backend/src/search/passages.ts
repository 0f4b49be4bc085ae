import type { Passage } from '@avregs/edition/format';
import type { BodyBlock } from '@avregs/edition/markup';

/** A passage ends at the next top-level paragraph once it has this many characters. */
const SHORTEST = 250;
const LONGEST = 900;

interface Stretch {
  text: string;
  start: number;
  path: string;
  opensTopic: boolean;
}

/** A block whole, or a long one by its rows and sentences, so that no sentence is ever cut. */
function stretchesOf(block: BodyBlock, path: string): Stretch[] {
  const whole = `${block.text}\n`;
  const texts = whole.length > LONGEST ? whole.split(/(?<=\n)|(?<=[a-z]{3}\. )(?=[A-Z])/) : [whole];
  const opensTopic = block.depth === 0 && !block.box;
  let end = block.start;
  return texts.map((text, index) => {
    end += text.length;
    return { text, start: end - text.length, path, opensTopic: opensTopic && index === 0 };
  });
}

export function passagesOf(blocks: BodyBlock[]): Passage[] {
  const passages: Passage[] = [];
  let byte = 0;
  let path = '';
  for (const block of blocks) {
    path = block.apparatus || block.tag === 'h3' ? '' : path;
    path = block.path ?? path;
    for (const stretch of stretchesOf(block, path)) {
      let passage = passages.at(-1);
      const length = stretch.start - (passage?.[2] ?? 0);
      const isFull = stretch.opensTopic || length + stretch.text.length > LONGEST;
      if (!passage || (isFull && length >= SHORTEST)) {
        passage = [byte, 0, stretch.start, []];
        passages.push(passage);
      }
      const [firstByte, , start, paragraphs] = passage;
      byte += Buffer.byteLength(stretch.text);
      passage[1] = byte - firstByte;
      if (path !== (paragraphs.at(-1)?.[1] ?? '')) paragraphs.push([stretch.start - start, path]);
    }
  }
  return passages;
}
