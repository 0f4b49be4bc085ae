import { foldDashes } from '@avregs/edition/format';

import { isText, type Block, type Run } from '../../markup/blocks';
import type { DraftSection } from '../draft';
import { sliceRuns, textOf, tidyRuns } from '../parsing/runs';

const POINTER = /^(\((?:See|Refer to) )(.+?)\.?\)\.?$/;

const keyOf = (term: string) =>
  foldDashes(term)
    .toUpperCase()
    .replace(/[^A-Z0-9[\]]/g, '');

const withoutBrackets = (term: string) => term.replace(/\([^()]*\)/g, '');

/** The ways that a pointer may name a term, closest first. */
const SPELLINGS = [
  keyOf,
  (term: string) => keyOf(term.replace(/\[ICAO [^\]]*\]/, '[ICAO]')),
  (term: string) => keyOf(withoutBrackets(term)),
  (term: string) => keyOf(withoutBrackets(term).replace(/S\b/gi, '')),
];

function termFinder(entries: DraftSection[]): (name: string) => string | undefined {
  const indexes = SPELLINGS.map((spell) => {
    const ids = new Map<string, string | undefined>();
    for (const { id, heading } of entries) {
      // A spelling that two terms share names neither.
      ids.set(spell(heading), ids.has(spell(heading)) ? undefined : id);
    }
    return (name: string) => ids.get(spell(name));
  });
  const exact = new Map(entries.map(({ id, heading }) => [heading, id]));
  // "See AIRMET" names the term that ends in "(AIRMET)".
  const abbreviations = new Map(
    entries.map(({ id, heading }) => [/\(([^()]+)\)$/.exec(heading)?.[1], id]),
  );
  return (written) => {
    const name = foldDashes(written).replace(/^ICAO term (.*?)(?: \[ICAO\])?$/i, '$1 [ICAO]');
    const close = indexes.map((find) => find(name)).find(Boolean);
    return exact.get(name) ?? close ?? abbreviations.get(name);
  };
}

const linked = (runs: Run[], id: string): Run[] =>
  runs.map((run) => (isText(run) ? { ...run, link: { kind: 'section', id } } : run));

/**
 * Links each "(See TERM.)" to its entry. The words decide before the site's own link does, because
 * the site gives a term and its ICAO twin one anchor. A misspelt name stays text.
 */
export function linkPointers(entries: DraftSection[]): void {
  const findTerm = termFinder(entries);
  const link = (block: Block, ownId: string): Block => {
    if (block.kind !== 'paragraph') return block;
    const [, verb = '', name = ''] = POINTER.exec(textOf(block.runs)) ?? [];
    if (!name) return block;
    const end = verb.length + name.length;
    const target = sliceRuns(block.runs, verb.length, end);
    const anchor = target.find(isText)?.link?.id?.replace(/^PCG:/, '');
    // "Refer to AIM" names the manual, not the glossary's entry for that abbreviation.
    const isDocument = verb.includes('Refer') && !name.includes(' ');
    const id = isDocument ? undefined : (findTerm(name) ?? (anchor && findTerm(anchor)));
    if (!id || id === ownId) return block;
    const before = sliceRuns(block.runs, 0, verb.length);
    const after = sliceRuns(block.runs, end);
    return { ...block, runs: [...before, ...linked(tidyRuns(target), id), ...after] };
  };
  for (const entry of entries) entry.blocks = entry.blocks.map((block) => link(block, entry.id));
}
