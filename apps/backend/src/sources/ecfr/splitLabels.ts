import { isText, type Block, type Paragraph, type Run } from '../../markup/blocks';
import { hasMark, sliceRuns, textOf, trimRuns } from '../parsing/runs';
import type { Marker } from './inferDepths';
import { readingsOf } from './numbering';

export interface MarkedParagraph {
  block: Paragraph;
  marker?: Marker;
}

export interface Numbering {
  /** Appendices, notes and quoted forms also number with `1.` and `a.`. */
  allowsDotted: boolean;
  /** True once the text has announced definitions. */
  expectsTerms: boolean;
}

const BRACKETED = /^\( ?(\w{1,8}) ?\)(?:(?: ?[-–—] ?| through )\((\w{1,8})\)(?= ?\[))?(?![,;)-])/;
const DOTTED = /^(\w{1,5})(?:\.(?= |\()|(?<=^[IVX]+)—)/;
const DEFINING_VERB =
  /^[^.]{0,120}?\b(?:means?|includes?|refers to|(?:has|have) the (?:same )?meaning)\b/;
const PLAIN_TERM = /^[“"]?([A-Z][^.,:;“”"]{0,70}?)[”"]? means\b/;
/** A short subject, then what may be the first label of its list: `General. (1) Each`. */
const SUBJECT = /^[^.:—]{1,120}(?:[.:—] ?){1,2}(?<!\d\.)(?=\()/;
const MAX_RUN_INS = 8;

function leadingLabel(runs: Run[], allowsDotted: boolean) {
  const text = textOf(runs);
  const bracketed = BRACKETED.exec(text);
  const [written, label = '', through] = bracketed ?? (allowsDotted ? DOTTED.exec(text) : []) ?? [];
  if (!written || readingsOf(label).length === 0) return undefined;
  const isItalic = hasMark(sliceRuns(runs, written.indexOf(label))[0], 'i');
  const form = bracketed ? (isItalic ? 'italic' : undefined) : 'dotted';
  return { marker: { label, form, through } satisfies Marker, length: written.length };
}

/** The length of the italic words that open the runs, with any subscripts among them. */
function italicLength(runs: Run[]): number {
  if (!hasMark(runs[0], 'i')) return 0;
  const end = runs.findIndex(
    (run) => !hasMark(run, 'i') && !hasMark(run, 'sub') && textOf([run]) !== ' ',
  );
  return textOf(end < 0 ? runs : runs.slice(0, end)).trimEnd().length;
}

function opensList(runs: Run[]): boolean {
  const found = leadingLabel(runs, false);
  if (!found || /^ ?(?:of|and|or|through)\b/.test(textOf(runs).slice(found.length))) return false;
  return readingsOf(found.marker.label).some(({ ordinal }) => ordinal === 1);
}

/** `(1) x; (2) y` in one source paragraph is a sentence, not an outline. */
const continuesInline = (text: string) => /[,;.:] (?:and |or )?\((?:2|ii|b|B)\) /.test(text);

/** Where a run-in paragraph starts: straight after the label, or after a subject. */
function runInOffset(runs: Run[]): number | undefined {
  if (leadingLabel(runs, false)) return 0;
  const text = textOf(runs);
  const italic = italicLength(runs);
  if (italic > 0) {
    const offset = italic + (/^[ .:—–-]*/.exec(text.slice(italic))?.[0].length ?? 0);
    if (opensList(sliceRuns(runs, offset))) return offset;
  }
  const offset = SUBJECT.exec(text)?.[0].length;
  if (offset === undefined || continuesInline(text.slice(offset))) return undefined;
  return opensList(sliceRuns(runs, offset)) ? offset : undefined;
}

function definedTerm(runs: Run[], expectsTerms: boolean): string | undefined {
  const text = textOf(runs);
  const italic = text.slice(0, italicLength(runs));
  if (!italic) return expectsTerms ? PLAIN_TERM.exec(text)?.[1] : undefined;
  if (/^(?:Example|Note)s?(?: \d|[.:]| to\b)/.test(italic)) return undefined;
  const isDefined = !/[.:]$/.test(italic) && DEFINING_VERB.test(text.slice(italic.length));
  if (!isDefined && !expectsTerms) return undefined;
  return italic.replace(/(?: means)?[ ,.:—–-]{0,4}$/, '').replaceAll('#', '') || undefined;
}

/** One block for each label in a source paragraph: `(b) Subject. (1) Text` makes two. */
export function splitLabels(paragraph: Paragraph, numbering: Numbering): MarkedParagraph[] {
  const parts: MarkedParagraph[] = [];
  let rest = paragraph.runs;
  while (rest.length > 0) {
    const isRunIn = parts.length > 0;
    const found = leadingLabel(rest, numbering.allowsDotted);
    const term = found ? undefined : definedTerm(rest, numbering.expectsTerms);
    if (!found && !term) return [{ block: paragraph }];

    const label = found && sliceRuns(rest, 0, found.length).filter(isText);
    const body = trimRuns(sliceRuns(rest, found?.length ?? 0));
    const end = (parts.length < MAX_RUN_INS ? runInOffset(body) : undefined) ?? Infinity;
    parts.push({
      block: { ...paragraph, label, runs: trimRuns(sliceRuns(body, 0, end)) },
      marker: { ...(found?.marker ?? { label: term ?? '', form: 'term' }), isRunIn },
    });
    rest = sliceRuns(body, end);
  }
  return parts;
}

/** The label that opens a paragraph or subhead of an appendix. */
export const openingMarker = (block: Block): Marker | undefined =>
  'runs' in block ? leadingLabel(block.runs, true)?.marker : undefined;
