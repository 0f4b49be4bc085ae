import { CFR_TITLES, tocIds, type CfrTitle } from '@avregs/edition/format';
import { isTag, type AnyNode, type Element } from 'domhandler';
import { existsOne } from 'domutils';

import { sectionsOf, type DraftGroup, type DraftSection, type Reporter } from '../draft';
import { checkWords } from '../parsing/checkWords';
import type { Dialect } from '../parsing/dialect';
import { isNamed, lineOf } from '../parsing/dom';
import { readRuns } from '../parsing/readRuns';
import { textOf } from '../parsing/runs';
import { toTitleCase } from '../parsing/titleCase';
import { uniqueIds } from '../parsing/uniqueIds';
import { SourceError } from '../source';
import { ecfrDialect } from './dialect';
import { nameAppendix, nameSection, splitGroupHead } from './headings';
import { liftLevels } from './liftLevels';
import { parseXml } from './parseXml';
import { readBody } from './readBody';

/** The enclosing levels. */
interface Scope {
  id: string;
  chapter?: string;
  part?: string;
}

interface Reading {
  cfrTitle: CfrTitle;
  dialect: Dialect;
  claimId(wanted: string): string;
  rankOf(part: string): number;
}

const ENVELOPES = ['ecfr', 'dlpstextclass', 'text', 'body', 'ecfrbrws', 'div1'];
const FILE_METADATA = ['amddate', 'volume', 'header', 'cfrtoc'];
const KNOWN_LEVEL = /^div[2-9]$/;
const RESERVED = /^\[reserved\]\.?$/i;
const RANKS_PER_TITLE = 100_000;

/** Title 14 goes without saying; a citation of any other names its title. */
const withTitle = (citation: string, { cfrTitle }: Reading) =>
  cfrTitle === 14 ? citation : `${cfrTitle} CFR ${citation}`;

const isNumberedDiv = ({ name }: Element) => /^div\d+$/.test(name);
const holdsLevels = (element: Element) => existsOne(isNumberedDiv, element.children);
const isLevel = (node: AnyNode): node is Element =>
  isTag(node) && !isNamed(node, 'effdnot') && (isNumberedDiv(node) || holdsLevels(node));
const isSection = (level: Element) =>
  isNamed(level, 'div8', 'div9') || (!KNOWN_LEVEL.test(level.name) && !holdsLevels(level));

/** Parts 1203, 1203a and 1203b each get a rank of their own. */
function partRanks(cfrTitle: CfrTitle): Reading['rankOf'] {
  let last = 0;
  return (part) => {
    const [, number = 0, suffix = '`'] = /^(\d{1,4})([a-i])?/.exec(part) ?? [];
    last = Math.max(Number(number) * 10 + suffix.charCodeAt(0) - 96, last + 1);
    return CFR_TITLES.indexOf(cfrTitle) * RANKS_PER_TITLE + last;
  };
}

/** Takes the `HEAD` off the front. One that only repeats the start of the next is a misprint. */
function takeHead(nodes: AnyNode[], dialect: Dialect) {
  const [first, second] = nodes.filter((node) => isNamed(node, 'head'));
  const element = first && second && lineOf(second).startsWith(lineOf(first)) ? second : first;
  const rest = nodes.filter((node) => node !== first && node !== element);
  const head = element ? textOf(readRuns([element], dialect)).replaceAll('\n', ' ') : '';
  return { head, rest, checked: element ? [element, ...rest] : rest };
}

function readSection(level: Element, part: string, reading: Reading): DraftSection {
  const { dialect, cfrTitle } = reading;
  const { head, rest, checked } = takeHead(level.children, dialect);
  const isFreeForm = level.name !== 'div8' && level.attribs.type !== 'SECTION';
  const nameOf = isFreeForm ? nameAppendix : nameSection;
  const { id, citation, lead, heading } = nameOf(level.attribs.n ?? '', head, part, cfrTitle);
  const blocks = readBody(rest, { name: citation, heading, isFreeForm }, dialect);
  checkWords(dialect.url, checked, [{ name: citation, lead: lead + heading, blocks }]);
  return {
    kind: 'section',
    id: reading.claimId(id),
    citation: withTitle(citation, reading),
    heading: heading || head || citation,
    reserved: RESERVED.test(heading),
    blocks,
  };
}

/** A reply for one section or subpart comes without its part, which the numbers still name. */
function readInImpliedPart(level: Element, reading: Reading): DraftGroup {
  const numbers = [level, ...level.children.filter(isLevel)].map(({ attribs }) => attribs.n);
  const [, named, numbered] = /Part (\w+)|(\d+[a-z]?)\.\d/.exec(numbers.join()) ?? [];
  const part = named ?? numbered ?? '0';
  const id = reading.claimId(tocIds.part(part, reading.cfrTitle));
  const rank = reading.rankOf(part);
  const children = [readLevel(level, { id, part }, reading)];
  const label = withTitle(`Part ${part}`, reading);
  return { kind: 'group', id, label, title: '', rank, notes: [], children };
}

function groupId(
  level: Element,
  number: string,
  title: string,
  scope: Scope,
  cfrTitle: CfrTitle,
): string {
  if (level.name === 'div3') return tocIds.ruleChapter(number);
  if (level.name === 'div4') return tocIds.subchapter(scope.chapter ?? '', number);
  if (level.name === 'div5') return tocIds.part(number, cfrTitle);
  if (level.name === 'div6' && scope.part) return tocIds.subpart(scope.part, number, cfrTitle);
  // A subject group's own number is a token that changes from issue to issue.
  return [scope.id, ...(title.match(/\w+/g) ?? [number])].join('-');
}

function readContents(nodes: AnyNode[], reading: Reading) {
  const { dialect } = reading;
  const own = nodes.filter((node) => !isLevel(node));
  const { head, rest, checked } = takeHead(own, dialect);
  const { lead, label, number, title: written } = splitGroupHead(head);
  const title = toTitleCase(written);
  const name = label || title;
  const notes = readBody(rest, { name, heading: '', isFreeForm: true }, dialect);
  checkWords(dialect.url, checked, [{ name, lead: lead + title, blocks: notes }]);
  return { label, number, title, notes, levels: liftLevels(nodes, dialect.report).filter(isLevel) };
}

function readLevel(level: Element, scope: Scope, reading: Reading): DraftGroup | DraftSection {
  if (!KNOWN_LEVEL.test(level.name)) {
    reading.dialect.report(`unknown level <${level.name}>; its text is kept`);
  }
  if (!scope.part && (isSection(level) || (isNamed(level, 'div6', 'div7') && !scope.chapter))) {
    return readInImpliedPart(level, reading);
  }
  if (scope.part && isSection(level)) return readSection(level, scope.part, reading);

  const { levels, number: written, ...group } = readContents(level.children, reading);
  const number = written || (level.attribs.n ?? '').replace(/\s/g, '');
  const id = reading.claimId(groupId(level, number, group.title, scope, reading.cfrTitle));
  const isPart = level.name === 'div5';
  const rank = isPart ? reading.rankOf(number) : undefined;
  const chapter = level.name === 'div3' ? number : scope.chapter;
  const inner = { id, chapter, part: isPart ? number : scope.part };
  const children = levels.map((child) => readLevel(child, inner, reading));
  const label = isPart && group.label ? withTitle(group.label, reading) : group.label;
  return { kind: 'group', id, ...group, label, rank, children };
}

function unwrap(node: AnyNode): AnyNode[] {
  if (isNamed(node, ...FILE_METADATA)) return [];
  return isTag(node) && ENVELOPES.includes(node.name) ? node.children.flatMap(unwrap) : [node];
}

/** Reads a whole title, or the bare part or section that a filtered request returns. */
export function readTitle(
  url: string,
  bytes: Uint8Array,
  report: Reporter,
  cfrTitle: CfrTitle = 14,
): DraftGroup {
  const document = parseXml(url, bytes);
  if (!ENVELOPES.includes(document.name) && !isNumberedDiv(document)) {
    throw new SourceError(url, `the XML is not eCFR's: its root is <${document.name}>`);
  }
  const dialect = ecfrDialect(url, report);
  const reading = {
    cfrTitle,
    dialect,
    claimId: uniqueIds(dialect.report),
    rankOf: partRanks(cfrTitle),
  };
  const { label, title, notes, levels } = readContents(unwrap(document), reading);
  const id = tocIds.title(cfrTitle);
  const expected = `Title ${cfrTitle}`;
  const root: DraftGroup = {
    kind: 'group',
    id,
    label: label || expected,
    title: title || 'Aeronautics and Space',
    notes,
    children: levels.map((level) => readLevel(level, { id }, reading)),
  };
  if (root.label !== expected) dialect.report(`the file holds ${root.label}, not ${expected}`);
  if (sectionsOf(root).length === 0) throw new SourceError(url, 'the XML holds no sections');
  return root;
}
