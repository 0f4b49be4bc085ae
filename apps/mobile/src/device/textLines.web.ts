import type { TextLine } from './textLines';

/** A browser reports no lines, so they are put together from the boxes of the words. */
export function textLines(text: Element, ancestor: Element): TextLine[] {
  const origin = ancestor.getBoundingClientRect().top;
  const range = document.createRange();
  const lines: TextLine[] = [];

  function add(node: Node, start: number, word: string) {
    range.setStart(node, start);
    range.setEnd(node, start + word.length);
    const boxes = range.getClientRects();
    if (boxes.length > 1 && word.length > 1) {
      return word.split('').forEach((character, index) => add(node, start + index, character));
    }
    const box = boxes.item(boxes.length - 1);
    if (!box) return;
    const y = box.top - origin;
    const last = lines.at(-1);
    if (last && y + box.height / 2 < last.y + last.height) last.text += word;
    else lines.push({ text: word, y, height: box.height });
  }

  const nodes = document.createTreeWalker(text, NodeFilter.SHOW_TEXT);
  for (let node = nodes.nextNode(); node; node = nodes.nextNode()) {
    for (const word of node.nodeValue?.matchAll(/\S+/g) ?? []) add(node, word.index, word[0]);
  }
  return lines;
}
