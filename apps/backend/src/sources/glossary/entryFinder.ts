import { foldDashes } from '@avregs/edition/format';

import type { DraftSection } from '../draft';

/** An entry, or one of its named items. */
export interface EntryPlace {
  id: string;
  path?: string;
}

const ICAO = /\[ICAO[^\]]*\]/;
const BRACKETS = /\([^()]*\)|\[(?!ICAO)[^\]]*\]/g;

const lettersOf = (term: string) =>
  foldDashes(term)
    .toUpperCase()
    .replace(/[^A-Z0-9[\]]/g, '');

const singular = (term: string) => lettersOf(term.replace(BRACKETS, '').replace(/S\b/gi, ''));

/** The ways that a pointer may name a term, closest first. */
const SPELLINGS = [
  lettersOf,
  (term: string) => lettersOf(term.replace(ICAO, '[ICAO]')),
  (term: string) => lettersOf(term.replace(BRACKETS, '')),
  singular,
  (term: string) => singular(term).replace(/(.)\1/g, '$1'),
];

/** An entry is sometimes renamed by dropping a word, and its pointers are left as they were. */
function shortenings(name: string): string[] {
  const words = name.split(' ');
  return words.slice(2).map((_, at) => words.filter((_, index) => index !== at + 1).join(' '));
}

function placeFinder(named: [name: string, place: EntryPlace][]) {
  const indexes = SPELLINGS.map((spell) => {
    const places = new Map<string, EntryPlace | undefined>();
    // A spelling that two terms share names neither.
    for (const [name, place] of named)
      places.set(spell(name), places.has(spell(name)) ? undefined : place);
    return (name: string) => places.get(spell(name));
  });
  const exact = new Map(named);
  return (name: string) => exact.get(name) ?? indexes.map((find) => find(name)).find(Boolean);
}

const itemsOf = ({ blocks }: DraftSection) => blocks.flatMap(({ path }) => path ?? []);

/** Finds what a pointer names: an entry, or else an item that only one entry has. */
export function entryFinder(entries: DraftSection[]): (written: string) => EntryPlace | undefined {
  const findEntry = placeFinder(entries.map(({ id, heading }) => [heading, { id }]));
  const findItem = placeFinder(
    entries.flatMap((entry) =>
      itemsOf(entry).map((path): [string, EntryPlace] => [
        ICAO.test(entry.heading) ? `${path} [ICAO]` : path,
        { id: entry.id, path },
      ]),
    ),
  );
  // "See AIRMET" names the term that ends in "(AIRMET)".
  const abbreviations = new Map(
    entries.map(({ id, heading }) => [/\(([^()]+)\)$/.exec(heading)?.[1], { id }]),
  );
  return (written) => {
    const name = foldDashes(written)
      .replace(/^ICAO term (?=ICAO)/i, '')
      .replace(/^ICAO term (.*?)(?: \[ICAO\])?$/i, '$1 [ICAO]');
    const found = findEntry(name) ?? abbreviations.get(name) ?? findItem(name);
    return found ?? shortenings(name).map(findEntry).find(Boolean);
  };
}

/**
 * The item of `entry` that defines `term`. An item may go by several names, and may leave out a word
 * of its entry's heading: CLASS B in CONTROLLED AIRSPACE is Class B airspace.
 */
export function itemDefining(term: string, entry: DraftSection): string | undefined {
  if (entry.heading.includes(`(${term})`)) return undefined;
  const endings = ['', ...entry.heading.split(' ')];
  return itemsOf(entry).find((path) =>
    [path, ...path.split(/[/()]/)].some((name) =>
      endings.some((ending) => name && singular(`${name} ${ending}`) === singular(term)),
    ),
  );
}
