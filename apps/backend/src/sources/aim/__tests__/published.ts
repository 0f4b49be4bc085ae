import { readBlocks, toPlainText } from '@avregs/edition/markup';

import { storeFigures } from '../../../figures/storeFigures';
import { sha256 } from '../../../hashing';
import { createLinker } from '../../../links';
import { toBodyHtml } from '../../../markup/toBodyHtml';
import { linkableOfDraft } from '../../../publish/linkable';
import { sectionsOf } from '../../draft';
import { aimReader } from '../aimReader';

/** Reads and links the manual, and gives its sections by number. */
export async function readManual(source, issue, { withFigures = false } = {}) {
  const report = [];
  const draft = await aimReader.read(source, issue, (line) => report.push(line));
  if (withFigures) await storeFigures(draft, source, (line) => report.push(line));
  createLinker(linkableOfDraft(draft))(draft, () => {});
  const sections = sectionsOf(draft.root).map(({ id, blocks }) => {
    const html = toBodyHtml(blocks);
    return [id.slice(4), { html, text: toPlainText(html), blocks: readBlocks(html), report }];
  });
  return Object.fromEntries(sections);
}

const page = (main, nav = '') =>
  `<html><body>${nav}<main><h1>Title</h1>${main}</main></body></html>`;

/** Publishes one page, given the markup of each of its paragraphs by number, or of `App4`. */
export function published(bodies) {
  const [chapter, section] = Object.keys(bodies)[0].replace('App', '').split('-');
  const name = section ? `chap${chapter}_section_${section}.html` : `appendix_${chapter}.html`;
  const main = Object.entries(bodies).map(([number, html]) =>
    section ? `<h4>${number}. Topic</h4>${html}` : html,
  );
  const pages = { [name]: main.join(''), 'chap99_section_1.html': '<h4>99-1-1. Other</h4>' };
  const links = Object.keys(pages).map((href) => `<a class="nav-link" href="${href}"></a>`);
  const nav = `<nav class="nav-menu">${links.join('')}</nav>`;
  const drawing = (url) =>
    `<svg xmlns="http://www.w3.org/2000/svg" width="2" height="2"><circle r="9" fill="#${sha256(url).slice(0, 6)}"/></svg>`;
  const read = async (url) =>
    Buffer.from(
      url.endsWith('.html') ? page(pages[url.split('/').pop()] ?? '', nav) : drawing(url),
    );
  return readManual({ id: 'test', read }, { effectiveDate: '2025-01-01' }, { withFigures: true });
}

/** Each labelled block, as its path, or as its box and label. */
export const labelsOf = ({ blocks }) =>
  blocks
    .filter(({ html }) => html.includes('class="label"'))
    .map(({ box, path, text }) => (box ? `${box} ${text.split(' ')[0]}` : path))
    .join(', ');
