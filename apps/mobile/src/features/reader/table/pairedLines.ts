import { toPlainText, type HtmlSpan } from '@avregs/edition/markup';

/** A line that starts with a bracket or a small letter goes on from the one before. */
const ITEM_BREAK = /<br>(?![(a-z])/;
const LONGEST_KEY = 32;

function itemsOf({ html, start }: HtmlSpan): HtmlSpan[] {
  const lines = html.split(ITEM_BREAK);
  // Where every line ends in one word, as time zones do, that word also marks a lost line break.
  const ending = / [A-Z][a-z]+$/.exec(html)?.[0];
  const isSeries = ending && lines.length > 2 && lines.every((line) => line.endsWith(ending));
  const items = isSeries ? html.replaceAll(`${ending} `, `${ending}<br>`).split(ITEM_BREAK) : lines;
  let next = start;
  return items.map((line) => {
    const item = { html: line, text: toPlainText(line), start: next };
    next += item.text.length + 1;
    return item;
  });
}

const isBalanced = ({ html }: HtmlSpan) =>
  html.split(/<(?!br|img|\/)/).length === html.split('</').length;

/** "New York⏎Kennedy⏎Airport" is one name, wrapped by hand. */
const isWrapped = ({ text }: HtmlSpan) => /^.*(?:\n[A-Z][a-z]+)+$/.test(text);

/**
 * Some tables pack several rows into one, a line each: "A⏎B⏎C" beside their three meanings. Drawn
 * as two cells, one wrapped line would put every later meaning beside the wrong letter. Two lines
 * in a row's label are more often one name, so there it takes three.
 */
export function pairedLines(left: HtmlSpan, right: HtmlSpan | undefined, isLabel: boolean) {
  if (!right || !left.html.includes('<br>')) return undefined;
  if (isWrapped(left) && isWrapped(right)) return undefined;
  const [keys, meanings] = [itemsOf(left), itemsOf(right)];
  const pairs =
    keys.length === meanings.length &&
    keys.length >= (isLabel ? 3 : 2) &&
    keys.every(({ text }) => text.length <= LONGEST_KEY) &&
    [...keys, ...meanings].every(isBalanced);
  return pairs ? keys.map((key, index) => [key, meanings[index] ?? key] as const) : undefined;
}
