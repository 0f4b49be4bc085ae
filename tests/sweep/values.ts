import { labelTable, readBlocks, readTable } from '@avregs/edition/markup';
import fc from 'fast-check';

import { hitIn } from './places';

/** A cell of many lines may pack the labels of several rows. */
const isOneLabel = ({ text }) => text.split('\n').length < 5;
const firstWord = ({ text }) => /[\w.,]*\w/.exec(text)?.[0] ?? [];

/** Up to `count` values of every table, each with the words that must be on screen beside it. */
export function sampleValues(sections, count, seed) {
  return sections.flatMap((section) =>
    readBlocks(section.bodyHtml)
      .filter(({ tag }) => tag === 'table')
      .flatMap((block) => {
        const values = labelTable(readTable(block)).rows.flatMap(({ groups, labels, values }) =>
          values.map(({ cell, headings }) => ({
            cell,
            labels: [
              ...groups,
              ...labels.map((label) => label.cell).filter(isOneLabel),
              ...headings,
            ].flatMap(firstWord),
          })),
        );
        // Not every cell has a word to search for.
        const picks = fc.sample(fc.nat(), { numRuns: 5 * count, seed: seed++, unbiased: true });
        const places = picks.flatMap((pick) => {
          const { cell, labels } = values[pick % values.length] ?? {};
          // A merged cell is a value of several rows, and a hit in it goes to the first.
          const isFirst = values.find((value) => value.cell === cell)?.labels === labels;
          const place = cell && isFirst && hitIn(section, cell, pick);
          return place ? { ...place, labels } : [];
        });
        return places.slice(0, count);
      }),
  );
}
