import { toPlainText } from './plainText';
import { filledCells, isBold, type GridRow, type HtmlSpan } from './readTable';
import { isBanner } from './tableHeadings';

/** A body row, as far as it shows which rows stand under which. */
interface Entry {
  label: HtmlSpan[];
  text: string;
  indent: number;
  hasValues: boolean;
  /** Set across the table, or alone and in bold. */
  standsOut: boolean;
  /** Rows without values that have the same form are siblings. */
  form: string;
}

interface OpenGroup extends Pick<Entry, 'label' | 'form'> {
  holds(entry: Entry): boolean;
}

/** A sentence that leads to nothing is a note between the rows. */
const isRemark = (text: string) =>
  /\b(?:must|may|shall|is|are)\b/.test(text) && !/[:—]$/.test(text);
export const isSum = (text: string) => /^(?:total|average)\b/i.test(text);
/** `2.a.` of "2.a. Engine start". */
const entryNumber = (text: string) => /^(?:[a-z]|\d+)\.(?:(?:[a-z]|\d+)\.?)*$/.exec(text)?.[0];
/** "Day" of "Day, except as provided…". */
const bareLabel = ({ text }: Entry) => text.replace(/ ?[,(^].*/s, '');
/** "Class" of "Class E". */
const seriesOf = (text = '') => /^(\w+) [A-Z\d](?:\n|$)/.exec(text)?.[1];

function entryOf(row: GridRow, usedColumns: number[], isHeaded: boolean): Entry | undefined {
  const cells = filledCells(row);
  const [first] = cells;
  if (!first || first !== row.columns[usedColumns[0] ?? 0] || first.start < row.start) return;
  const label = cells.slice(0, entryNumber(first.text) ? 2 : 1);
  const hasValues = cells.length > label.length;
  const isAcross = isBanner(row, usedColumns);
  // Without headings it may be a form, whose wide cells are fields.
  const standsOut = !hasValues && ((isAcross && isHeaded) || isBold(first));
  const form = [first.indent, isAcross, isBold(first), first.text.endsWith(':')].join();
  return { label, text: first.text, indent: first.indent, hasValues, standsOut, form };
}

/** Which of the rows after `entry` stand under it, or nothing if it heads none. */
function reachOf(entry: Entry, next: Entry, isFirstOfGroup: boolean, repeated: Set<string>) {
  const number = entryNumber(entry.text);
  if (number) return ({ text }: Entry) => text.startsWith(number) && number.endsWith('.');
  if (isRemark(entry.text) || !/[a-z]/i.test(entry.text)) return;
  if (entry.standsOut) return (row: Entry) => !row.standsOut;
  if (next.indent > entry.indent) {
    // "(c)(1)" is followed by an indented "(2)", which is its sibling; a sum is indented too.
    if (/^\(\w+\)\(\w+\)/.test(entry.text)) return;
    return (row: Entry) => row.indent > entry.indent && !isSum(row.text);
  }
  if (entry.hasValues) return;
  // With no indent to show where the group ends, it holds only rows that need it to be told apart.
  return (row: Entry) =>
    row.hasValues
      ? repeated.has(bareLabel(row))
      : row === next && isFirstOfGroup && row.form !== entry.form && row.text.endsWith(':');
}

/** After "Class D", a cell of two lines that starts "Class E" also heads the rows up to the next. */
function seriesGroup(entry: Entry, seriesAbove?: string): OpenGroup | undefined {
  const [cell] = entry.label;
  const [html = '', ...moreLines] = cell?.html.split('<br>') ?? [];
  if (!cell || !seriesAbove || seriesOf(entry.text) !== seriesAbove || !moreLines.length) return;
  return {
    label: [{ html, text: toPlainText(html), start: cell.start }],
    form: 'series',
    holds: ({ text }) => seriesOf(text) !== seriesAbove,
  };
}

/**
 * For each body row, the labels of the rows that it stands under, outermost first. A wrong label
 * misleads, so where the table does not show how far a group reaches, the row gets none.
 */
export function readGroups(
  rows: GridRow[],
  usedColumns: number[],
  isHeaded: boolean,
): HtmlSpan[][] {
  const entries = rows.map((row) => entryOf(row, usedColumns, isHeaded));
  const labelled = entries.filter((entry) => entry !== undefined);
  const names = labelled
    .filter((entry) => entry.hasValues)
    .map(bareLabel)
    .sort();
  const repeated = new Set(names.filter((name, index) => name && name === names[index - 1]));

  const open: OpenGroup[] = [];
  let labels: HtmlSpan[] = [];
  let series: string | undefined;
  let position = 0;
  let hasJustOpened = false;
  return entries.map((entry) => {
    if (!entry || usedColumns.length < 2) return labels;
    const sibling = entry.hasValues ? -1 : open.map(({ form }) => form).lastIndexOf(entry.form);
    if (sibling >= 0 && !hasJustOpened && !entryNumber(entry.text)) open.length = sibling;
    else while (open.at(-1)?.holds(entry) === false) open.pop();
    labels = open.flatMap((group) => group.label.slice(-1));

    const ofSeries = seriesGroup(entry, series);
    if (ofSeries) open.push(ofSeries);
    series = seriesOf(entry.text) ?? series;
    const next = labelled[(position += 1)];
    const holds = next && reachOf(entry, next, hasJustOpened || !!ofSeries, repeated);
    hasJustOpened = !!next && !!holds?.(next);
    if (holds && hasJustOpened) {
      const label = ofSeries ? entry.label.map(withoutFirstLine) : entry.label;
      open.push({ label, form: entry.hasValues ? '' : entry.form, holds });
    }
    return labels;
  });
}

function withoutFirstLine({ html, text, start }: HtmlSpan): HtmlSpan {
  const cut = text.indexOf('\n') + 1;
  return { html: html.replace(/^.*?<br>/, ''), text: text.slice(cut), start: start + cut };
}
