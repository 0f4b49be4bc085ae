import { isText, type Block, type Run } from '../../markup/blocks';
import type { DraftSection } from '../draft';
import { sliceRuns, textOf, tidyRuns } from '../parsing/runs';
import { entryFinder, itemDefining, type EntryPlace } from './entryFinder';

export const POINTER = /^(\((?:See|Refer to) )(.+?)\.?\)\.?$/;
const AND = ' and ';

const linked = (runs: Run[], place: EntryPlace): Run[] => {
  const link = { kind: 'section', ...place } as const;
  return tidyRuns(runs.map((run) => (isText(run) ? { ...run, link } : run)));
};

const isPointer = (block: Block) => block.kind === 'paragraph' && POINTER.test(textOf(block.runs));

/**
 * Links each "(See TERM.)" to its entry. The words decide before the site's own link does, because
 * the site gives a term and its ICAO twin one anchor. A name that no entry has stays text.
 */
export function linkPointers(entries: DraftSection[]): void {
  const find = entryFinder(entries);
  const byId = new Map(entries.map((entry) => [entry.id, entry]));

  /** An entry that only points is defined at the other end, often by one item there. */
  const narrowed = (place: EntryPlace, from: DraftSection): EntryPlace => {
    const entry = from.blocks.every(isPointer) ? byId.get(place.id) : undefined;
    return { ...place, path: place.path ?? (entry && itemDefining(from.heading, entry)) };
  };

  const linkName = (runs: Run[], from: DraftSection): Run[] => {
    const name = textOf(runs);
    const joint = name.indexOf(AND);
    if (!find(name) && joint > 0 && find(name.slice(0, joint))) {
      return [
        ...linkName(sliceRuns(runs, 0, joint), from),
        { text: AND },
        ...linkName(sliceRuns(runs, joint + AND.length), from),
      ];
    }
    const anchor = runs.find(isText)?.link?.id?.replace(/^PCG:/, '');
    const place = find(name) ?? (anchor ? find(anchor) : undefined);
    return place && place.id !== from.id ? linked(runs, narrowed(place, from)) : runs;
  };

  const link = (block: Block, from: DraftSection): Block => {
    if (block.kind !== 'paragraph') return block;
    const [, verb = '', name = ''] = POINTER.exec(textOf(block.runs)) ?? [];
    // "Refer to AIM" names the manual, not the glossary's entry for that abbreviation.
    if (!name || (verb.includes('Refer') && !name.includes(' '))) return block;
    const end = verb.length + name.length;
    const named = linkName(sliceRuns(block.runs, verb.length, end), from);
    const runs = [
      ...sliceRuns(block.runs, 0, verb.length),
      ...named,
      ...sliceRuns(block.runs, end),
    ];
    return { ...block, runs };
  };
  for (const entry of entries) entry.blocks = entry.blocks.map((block) => link(block, entry));
}
