import { isTag, type Element } from 'domhandler';

import type { Reporter } from '../draft';
import { COMMON_STYLES, reportingOnce, type Dialect, type Style } from '../parsing/dialect';

export const HEADING_TAG = /^(?:hd\d?|head|tcap|bcap)$/;
export const FLUSH_TAG = /^fr?p(?:\d?(?:-\w+)?)$/;
const PARAGRAPH_TAG = /^(?:p-?\d?|p-dash|pspace|li|hed|stars)$/;
const CONTAINER_TAG =
  /^(?:div|math|extract|note|example|ftnt|boxtxt|cita|appro|secauth|auth|source|xref|crossref|ednote|effdnot|revtxt|supersed|table|caption|thead|tbody|tfoot|tr|td|th|colgroup|col)$/;
const BLOCK_TAGS = [PARAGRAPH_TAG, CONTAINER_TAG, HEADING_TAG, FLUSH_TAG];

const STYLES = new Map<string, Style>([
  ...COMMON_STYLES,
  ['su', { marks: ['sup'] }],
  ['fr', { marks: ['fraction'] }],
  ['hed', { marks: ['b'] }],
  ['ftref', {}],
  ['ac', {}],
]);

/** By the `T` of an `<E>`. */
const TYPEFACES = new Map<string, Style>([
  ['02', { marks: ['b'] }],
  ['03', { marks: ['i'] }],
  ['04', { marks: ['caps'] }],
  ['05', { marks: ['caps'] }],
  ['51', { marks: ['sup'] }],
  ['52', { marks: ['sub'] }],
  ['53', { marks: ['i', 'sup'] }],
  ['54', { marks: ['i', 'sub'] }],
  ['0362', { marks: ['sub'] }],
]);

/** By the `T` of an `<AC>`: a bar or a dot over the character before it. */
const ACCENTS = new Map([
  ['8', '\u0304'],
  ['b', '\u0307'],
]);

const standsAmongBlocks = ({ parent }: Element) =>
  parent !== null && isTag(parent) && /^(?:div\d+|extract|note|example)$/.test(parent.name);

export function ecfrDialect(url: string, reportLine: Reporter): Dialect {
  const report = reportingOnce(url, reportLine);
  const accentOf = ({ attribs: { t = '' } }: Element) => {
    if (!ACCENTS.has(t)) report(`unknown accent <AC T="${t}"> is not drawn`);
    return ACCENTS.get(t);
  };
  const styleOf = ({ name, attribs }: Element) =>
    name === 'e' ? (TYPEFACES.get(attribs.t ?? '') ?? {}) : STYLES.get(name);
  return {
    url,
    report,
    styleOf,
    isBlock: (element) => {
      if (BLOCK_TAGS.some((tag) => tag.test(element.name))) return true;
      if (element.name === 'img' || styleOf(element) || !standsAmongBlocks(element)) return false;
      report(`unknown tag <${element.name}>; its text is kept`);
      return true;
    },
    suppliedBy: (element) => (element.name === 'ac' ? accentOf(element) : undefined),
  };
}
