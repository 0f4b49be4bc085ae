import type { BodyBlock } from '@avregs/edition/markup';

const ROMAN_VALUES: Record<string, number> = { i: 1, v: 5, x: 10, l: 50 };
const ROMAN = /^(?=.)(?:xl|l?x{0,3})(?:ix|iv|v?i{0,3})$/;
const LETTER = /^([a-z])\1?$/;

/** NaN for a label that is no numeral. */
function romanValue(label = ''): number {
  if (!ROMAN.test(label)) return NaN;
  const values = [...label].map((letter) => ROMAN_VALUES[letter] ?? 0);
  return values.reduce((sum, value, i) => sum + (value < (values[i + 1] ?? 0) ? -value : value), 0);
}

interface Neighbours {
  above?: string;
  before?: string;
  after?: string;
}

/** `(i)`, `(v)`, `(x)` and `(ii)` are letters too. The labels around one tell which it is. */
function isNumeral(label: string, { above = '', before = '', after }: Neighbours): boolean {
  const value = romanValue(label);
  if (!value) return false;
  if (romanValue(after) === value + 1 || romanValue(before) === value - 1) return true;
  const followsLetter =
    LETTER.test(before) &&
    before.length === label.length &&
    before.charCodeAt(0) === label.charCodeAt(0) - 1;
  return !followsLetter && (label.length > 1 || (label !== 'l' && above !== ''));
}

/** Letters are capitals, or an engine says "uh" for (a). */
function spokenLabel(label: string, asNumeral: boolean): string {
  if (asNumeral) return `Roman ${romanValue(label)}`;
  return LETTER.test(label) ? [...label.toUpperCase()].join(' ') : label;
}

export const LABEL_SPAN =
  /<span class="label">(?:<[bi]>)*[([]?(?:<i>)?(\w+)(?:<\/i>)?[.)\]](?:<\/[bi]>)*<\/span> /;

const labelOf = (block?: BodyBlock) => block && LABEL_SPAN.exec(block.html)?.[1];

/** The label of the block at `index`, if it has a simple one. */
export function spokenBlockLabel(blocks: BodyBlock[], index: number): string | undefined {
  const label = labelOf(blocks[index]);
  if (!label || !ROMAN.test(label)) return label && spokenLabel(label, false);
  const { depth, path = '' } = blocks[index]!;
  const sibling = (step: number) => {
    for (let at = index + step; (blocks[at]?.depth ?? -1) >= depth; at += step) {
      if (blocks[at]?.depth === depth && labelOf(blocks[at])) return labelOf(blocks[at]);
    }
  };
  const above = path.match(/\d+|[A-Za-z]+/g)?.at(-2);
  return spokenLabel(label, isNumeral(label, { above, before: sibling(-1), after: sibling(1) }));
}

export const CITED_LABEL = String.raw`(?:\((?:\d{1,3}|[A-Za-z]|[ivxl]{2,6})\))`;
const CHAIN = String.raw`${CITED_LABEL}(?: ?${CITED_LABEL})*`;
export const JOINED = String.raw`(?:,? (?:and|or|through|to) |, |[-–])`;
/** Not the ending of "person(s)". */
const CHAIN_LIST = new RegExp(String.raw`(?<![A-Za-z]{2})${CHAIN}(?:${JOINED}${CHAIN})*`, 'g');
const EACH_CHAIN = new RegExp(CHAIN, 'g');

function spokenChainList(list: string): string {
  const chains = Array.from(list.matchAll(EACH_CHAIN), ([chain]) => chain.match(/\w+/g) ?? []);
  let index = 0;
  let lastNumeral = NaN;
  return list.replace(/[-–]/g, ' through ').replace(EACH_CHAIN, () => {
    const labels = chains[index++] ?? [];
    const next = chains[index]?.[0] ?? '';
    const spoken = labels.map((label, at) => {
      const value = romanValue(label);
      // In "(1)(ii) and (v)" or "(i) through (iv)", the rest of the list shows what it counts in.
      const countsOn =
        at === 0 &&
        label !== 'l' &&
        (lastNumeral < value || (next !== 'l' && value < romanValue(next)));
      const asNumeral = countsOn || isNumeral(label, { above: labels[at - 1] });
      if (asNumeral) lastNumeral = value;
      return spokenLabel(label, asNumeral);
    });
    return ` ${spoken.join(', ')} `;
  });
}

/** The labels that a text cites: `(a)(1)(i) through (v)`. */
export const speakCitedLabels = (text: string) => text.replace(CHAIN_LIST, spokenChainList);
