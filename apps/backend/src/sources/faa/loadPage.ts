import { selectAll, selectOne } from 'css-select';
import type { AnyNode, Document, Element } from 'domhandler';
import { removeElement } from 'domutils';
import { DomHandler, Parser } from 'htmlparser2';

import { decodeText, MAX_NESTING } from '../parsing/dom';
import { SourceError, type Source } from '../source';

export const findAll = (selector: string, scope: AnyNode) =>
  selectAll<AnyNode, Element>(selector, scope);

export const findOne = (selector: string, scope: AnyNode) =>
  selectOne<AnyNode, Element>(selector, scope) ?? undefined;

/** Injected by the site's network, or said only to screen readers. */
const NOT_CONTENT = 'script, style, noscript, .sr-only';

function parseHtml(url: string, html: string): Document {
  const tree = new (class extends DomHandler {
    override onopentag(name: string, attributes: Record<string, string>) {
      if (this.tagStack.length > MAX_NESTING) {
        throw new SourceError(url, `tags nest over ${MAX_NESTING} deep`);
      }
      super.onopentag(name, attributes);
    }
  })();
  new Parser(tree).end(html);
  return tree.root;
}

export async function loadPage(source: Source, url: string): Promise<Document> {
  const html = decodeText(url, await source.read(url));
  if (!/<html[\s>]/i.test(html)) throw new SourceError(url, 'the file is not an HTML page');
  // An HTML parser closes whatever is left open, so it would accept half a page.
  if (!/<\/html\s*>/i.test(html)) throw new SourceError(url, 'the page is cut off');
  const page = parseHtml(url, html);
  findAll(NOT_CONTENT, page).forEach(removeElement);
  return page;
}

/** The element that holds a page's text. An error page or a bot wall has none. */
export async function loadContent(source: Source, url: string, selector: string): Promise<Element> {
  const page = await loadPage(source, url);
  findAll('main nav, main .toolbar', page).forEach(removeElement);
  const content = findOne(selector, page);
  if (content) return content;
  throw new SourceError(url, `the page has no "${selector}"; it may be an error or block page`);
}

/** The pages in the same folder that the links name, once each, in order. */
export function linkedPages(links: Element[]): string[] {
  const names = links.flatMap(
    ({ attribs }) => /^(?:\.\/)?([\w-]+\.html)(?:[#?]|$)/.exec(attribs.href ?? '')?.[1] ?? [],
  );
  return [...new Set(names)].filter((name) => name !== 'index.html');
}
