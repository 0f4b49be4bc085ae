import { escapeHtml, toHref, type Placement } from '@avregs/edition/markup';

import {
  fileNameOf,
  isText,
  placeholderOf,
  type Block,
  type Cell,
  type RunStyle,
  type Picture,
  type Run,
} from './blocks';

type Attributes = Record<string, string | number | undefined>;

function openTag(name: string, attributes: Attributes): string {
  const written = Object.entries(attributes).map(([key, value]) =>
    value === undefined ? '' : ` ${key}="${escapeHtml(String(value).replaceAll('\n', ' '))}"`,
  );
  return `<${name}${written.join('')}>`;
}

const element = (name: string, attributes: Attributes, inner: string) =>
  `${openTag(name, attributes)}${inner}</${name}>`;

const TAG_MARKS: readonly RunStyle[] = ['b', 'i', 'sub', 'sup'];

const marked = (html: string, mark: RunStyle) =>
  TAG_MARKS.includes(mark) ? element(mark, {}, html) : element('span', { class: mark }, html);

function pictureHtml(picture: Picture): string {
  if (!picture.stored) return runHtml({ text: placeholderOf(picture), marks: ['aside'] });
  const { hash, origin, width, height } = picture.stored;
  const names = { 'data-figure': hash, 'data-origin': origin, 'data-file': fileNameOf(picture) };
  return openTag('img', { ...names, width, height, alt: picture.alt });
}

function runHtml(run: Run): string {
  if (!isText(run)) return pictureHtml(run.picture);
  const html = (run.marks ?? []).reduce(marked, escapeHtml(run.text).replaceAll('\n', '<br>'));
  return run.link ? element('a', { href: toHref(run.link) }, html) : html;
}

const runsHtml = (runs: Run[]) => runs.map(runHtml).join('');

const spanOf = (span = 1) => (span > 1 ? span : undefined);

function cellHtml(cell: Cell): string {
  const attributes = {
    colspan: spanOf(cell.colSpan),
    rowspan: spanOf(cell.rowSpan),
    'data-indent': cell.indent || undefined,
  };
  return element(cell.isHeader ? 'th' : 'td', attributes, runsHtml(cell.runs));
}

function rowGroupHtml(name: string, rows: Cell[][]): string {
  const html = rows.map((cells) => element('tr', {}, cells.map(cellHtml).join(''))).join('');
  return html && element(name, {}, html);
}

function placementAttributes(block: Placement): Attributes {
  return {
    'data-depth': block.depth || undefined,
    'data-path': block.path,
    'data-closes-list': block.closesList ? '' : undefined,
    'data-box': block.box,
    'data-opens-box': block.opensBox ? '' : undefined,
    'data-apparatus': block.apparatus,
  };
}

function blockHtml(block: Block): string {
  const attributes = placementAttributes(block);
  switch (block.kind) {
    case 'heading':
      return element('h3', attributes, runsHtml(block.runs));
    case 'paragraph': {
      const label = block.label
        ? `${element('span', { class: 'label' }, runsHtml(block.label))} `
        : '';
      return element('p', attributes, label + runsHtml(block.runs));
    }
    case 'figure': {
      const caption = runsHtml(block.caption);
      const gap = block.picture.stored ? '' : ' ';
      const captionHtml = caption && element('figcaption', {}, caption + gap);
      return element('figure', attributes, captionHtml + pictureHtml(block.picture));
    }
    case 'table': {
      const caption = runsHtml(block.caption);
      const parts = [
        caption && element('caption', {}, caption),
        rowGroupHtml('thead', block.head),
        rowGroupHtml('tbody', block.body),
        rowGroupHtml('tfoot', block.foot),
      ];
      return element('table', attributes, parts.join(''));
    }
  }
}

/** The only writer of `bodyHtml`: a source's own markup has no way through it. */
export function toBodyHtml(blocks: Block[]): string {
  return blocks.map(blockHtml).join('\n');
}
