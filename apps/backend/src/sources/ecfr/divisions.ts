import type { Block } from '../../markup/blocks';
import { wordsIn } from '../parsing/runs';

/** What opens a named piece of an appendix: `Section 3.`, `Part II—`, `A36.1.2`. */
export interface DivisionHead {
  kind: (typeof KINDS)[number];
  number: string;
}

/** From the outermost inwards. */
const KINDS = ['Attachment', 'Directive', 'Part', 'Subpart', 'Section'] as const;

/** The appendix's letter, its part and a number, which is unique in the whole part. */
const CODED = /^(?:(?:Section|Sec\.|§) ?)?([A-Za-z]\d{1,4}(?:\.\d{1,4})+)\.?(?= |$)/;
const NAMED =
  /^(attachment|part|subpart|section|sec\.) ?(\d{1,2}|[IVX]{1,4}|[A-Z]\d?)(?:\.(?!\d)|:| ?[—–-]|$|( ))/i;
const DIRECTIVE = /^FSTD Directive (\d{1,2})\./;
/** `Section A36.4 specifies` and `Part 3 of this appendix` open sentences. */
const GOES_ON = /^ ?(?:[a-z,]|\(\w+\)(?! ?[A-Z(]))/;

export const isCoded = ({ number }: DivisionHead) => /^[A-Z]\d/.test(number);

/** With the length of the words that name it. */
export function divisionHeadOf(block: Block): (DivisionHead & { length: number }) | undefined {
  if (block.box || block.apparatus) return undefined;
  const text = wordsIn(block);
  const isHeading = block.kind === 'heading';
  const head = (kind: DivisionHead['kind'] | undefined, number = '', { length } = '') =>
    kind && (isHeading || !GOES_ON.test(text.slice(length)))
      ? { kind, number: number.toUpperCase(), length }
      : undefined;

  const coded = CODED.exec(text);
  if (coded) return head('Section', coded[1], coded[0]);
  const directive = DIRECTIVE.exec(text);
  if (directive) return head('Directive', directive[1], directive[0]);
  const [written, word = '', number, unpunctuated] = NAMED.exec(text) ?? [];
  if (!written || (unpunctuated && !isHeading)) return undefined;
  const start = word.slice(0, 3).toLowerCase();
  return head(
    KINDS.find((kind) => kind.toLowerCase().startsWith(start)),
    number,
    written,
  );
}

export function holds(outer: DivisionHead, inner: DivisionHead): boolean {
  if (isCoded(inner)) return inner.number.startsWith(`${outer.number}.`);
  return KINDS.indexOf(outer.kind) < KINDS.indexOf(inner.kind);
}
