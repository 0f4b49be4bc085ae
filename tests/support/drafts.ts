import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { BOOK_TRAITS, sectionIds, tocIds } from '@avregs/edition/format';

import { buildStore } from '../../apps/backend/src/publish/buildStore';
import { withFolderLock } from '../../apps/backend/src/publish/lock';
import { utcToday } from '../../apps/backend/src/publish/store';
import { SourceError } from '../../apps/backend/src/sources/source';

/** A leading label such as `(a) ` becomes the paragraph's label and path. */
export function paragraph(text, placement = {}) {
  const [, label, rest] = /^(\(\w+\)) (.*)$/s.exec(text) ?? [];
  const labelled = label && { label: [{ text: label }], path: label };
  return { kind: 'paragraph', depth: 0, ...labelled, runs: [{ text: rest ?? text }], ...placement };
}

/** `body` is strings (a paragraph each) or blocks. The heading `[Reserved]` reserves a section. */
const section = (id, citation, heading, body) => ({
  kind: 'section',
  id,
  citation,
  heading,
  reserved: heading === '[Reserved]',
  blocks: body.map((block) => (typeof block === 'string' ? paragraph(block) : block)),
});

/** `rule('901.1', 'Kites.', '(a) First.', '(b) Second.')` */
export const rule = (number, heading, ...body) =>
  section(sectionIds.rule(number), `§ ${number}`, heading, body);

/** `topic('1-1-1', 'Kites', 'Text.')` */
export const topic = (number, heading, ...body) =>
  section(sectionIds.manual(number), `AIM ${number}`, heading, body);

/** `term('KITE', 'A tethered sail.')` */
export const term = (name, ...body) => section(sectionIds.glossary(name), 'P/CG', name, body);

export const group = (id, label, children, rank = undefined) => ({
  kind: 'group',
  id,
  label,
  title: `Title of ${label}`,
  rank,
  notes: [],
  children,
});

function groupsBy(sections, keyOf, toGroup) {
  const byKey = new Map();
  for (const one of sections) byKey.set(keyOf(one), [...(byKey.get(keyOf(one)) ?? []), one]);
  return [...byKey].map(([key, members]) => toGroup(key, members));
}

export const bookDraft = (book, effectiveDate, children) => ({
  book,
  effectiveDate,
  root: group(BOOK_TRAITS[book].rootTocId, book, children),
});

const numberAt = (place) => (one) => one.id.split(/[-.]/)[place];

/** Title 14, with the rules sorted into parts by their numbers. */
export function regulations(date, rules) {
  const toPart = (part, members) => group(tocIds.part(part), `Part ${part}`, members, Number(part));
  return bookDraft('REG', date, groupsBy(rules, numberAt(1), toPart));
}

/** The AIM, with the topics sorted into chapters and sections by their numbers. */
export function manual(date, topics) {
  const toChapter = (chapter, inChapter) => {
    const sections = groupsBy(inChapter, numberAt(2), (number, members) =>
      group(tocIds.manualSection(chapter, number), `Section ${number}`, members),
    );
    return group(tocIds.manualChapter(chapter), `Chapter ${chapter}`, sections, Number(chapter));
  };
  return bookDraft('AIM', date, groupsBy(topics, numberAt(1), toChapter));
}

/** The glossary, with the terms sorted into letters. */
export function glossary(date, terms) {
  const toLetter = (letter, members) =>
    group(tocIds.glossaryLetter(letter), letter, members, letter.charCodeAt(0));
  return bookDraft(
    'GLOSSARY',
    date,
    groupsBy(terms, ({ heading }) => heading[0].toUpperCase(), toLetter),
  );
}

const readerOf = (draft) => ({
  findIssue: async () => ({
    effectiveDate: draft.effectiveDate,
    currentThrough: draft.currentThrough,
  }),
  // A copy, since linking writes into the draft.
  read: async () => JSON.parse(JSON.stringify(draft)),
});

/**
 * Runs drafts through the real build and returns an outcome a book. `files` maps a picture's url
 * to its bytes; other options go to the build's plan. Books here are tiny, so mass removal is
 * allowed unless turned off.
 */
export function tryDrafts(storeDir, drafts, { sourceId = 'test', files = {}, ...plan } = {}) {
  const read = async (url) => files[url] ?? Promise.reject(new SourceError(url, 'not found'));
  return withFolderLock(storeDir, () =>
    buildStore({
      storeDir,
      source: { id: sourceId, read },
      readers: Object.fromEntries(drafts.map((draft) => [draft.book, readerOf(draft)])),
      today: utcToday(),
      builder: 'test',
      allowMassRemoval: true,
      onProgress() {},
      onReport() {},
      ...plan,
    }),
  );
}

/** As `tryDrafts`, but throws on a refusal and returns each book's newest manifest entry. */
export async function publishDrafts(storeDir, drafts, options = {}) {
  const outcomes = await tryDrafts(storeDir, drafts, options);
  return outcomes.map((outcome) => {
    if (outcome.status === 'failed') throw new Error(`${outcome.book}: ${outcome.error}`);
    return outcome.edition;
  });
}

/** Call at the top of a test file. The function it returns makes folders that go after the run. */
export function scratchFolders() {
  const parent = mkdtempSync(path.join(tmpdir(), 'avregs-'));
  afterAll(() => rmSync(parent, { recursive: true, force: true }));
  return () => mkdtempSync(path.join(parent, 'test-'));
}
