import { DomHandler, isTag, type Element } from 'domhandler';
import { SaxesParser } from 'saxes';

import { decodeText, MAX_NESTING } from '../parsing/dom';
import { SourceError } from '../source';

function declaredEncoding(bytes: Uint8Array): string | undefined {
  const prolog = String.fromCharCode(...bytes.subarray(0, 100));
  return /^<\?xml[^>]*encoding=["']([\w-]+)/.exec(prolog)?.[1];
}

/** The root element, with names in lower case as the HTML parser gives them. */
export function parseXml(url: string, bytes: Uint8Array): Element {
  const xml = decodeText(url, bytes, declaredEncoding(bytes)).trimStart();
  if (/^(?:<\?xml[^>]*>\s*)?<(?:!doctype\s+)?html/i.test(xml)) {
    throw new SourceError(url, 'a web page came instead of XML; the site may be blocking requests');
  }
  if (!xml.startsWith('<')) throw new SourceError(url, 'the file is not XML');

  const tree = new DomHandler(null, { xmlMode: true });
  const parser = new SaxesParser();
  let nesting = 0;
  parser.on('opentag', ({ name, attributes }) => {
    if (++nesting > MAX_NESTING) throw new SourceError(url, `tags nest over ${MAX_NESTING} deep`);
    const entries = Object.entries(attributes).map(([key, value]) => [key.toLowerCase(), value]);
    tree.onopentag(name.toLowerCase(), Object.fromEntries(entries));
  });
  parser.on('closetag', () => {
    nesting--;
    tree.onclosetag();
  });
  parser.on('text', (text) => tree.ontext(text));
  parser.on('cdata', (text) => tree.ontext(text));
  parser.on('error', ({ message }) => {
    throw new SourceError(url, `the XML is cut off or malformed (${message})`);
  });
  parser.write(xml).close();

  const root = tree.root.children.find(isTag);
  if (!root) throw new SourceError(url, 'the XML has no root element');
  return root;
}
