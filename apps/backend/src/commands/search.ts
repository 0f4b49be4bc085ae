import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';

import { listEditions } from '@avregs/edition/install';
import { escapeHtml } from '@avregs/edition/markup';
import {
  search,
  snippetRuns,
  type Quotation,
  type SearchOptions,
  type Snippet,
} from '@avregs/edition/search';
import type { Sql } from '@avregs/edition/sql';

import { installStore, openDevice } from '../device';

const toHtml = (snippet: Snippet) =>
  snippetRuns(snippet)
    .map(({ text, bold }) => (bold ? `<b>${escapeHtml(text)}</b>` : escapeHtml(text)))
    .join('');

const printed = ({ path, snippet }: Quotation) => ({ path, snippet: toHtml(snippet) });

async function* answerLines(sql: Sql, options: SearchOptions) {
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    const query = line.replace(/^\uFEFF/, '');
    const started = performance.now();
    const answer = await search(sql, query, options);
    const ms = Number((performance.now() - started).toFixed(2));
    const results = answer.results.map((result) => {
      const { id, book, citation, heading, runnerUp, shares } = result;
      return {
        id,
        book,
        citation,
        heading,
        ...printed(result),
        runnerUp: runnerUp && printed(runnerUp),
        shares,
      };
    });
    yield `${JSON.stringify({ query, ms, ...answer, results })}\n`;
  }
}

export async function runSearch(storeDir: string, { explain }: SearchOptions): Promise<void> {
  const db = await openDevice(':memory:');
  await installStore(db, storeDir);
  if ((await listEditions(db)).length === 0) {
    throw new Error(`${storeDir} holds no editions. Run build first.`);
  }
  await pipeline(answerLines(db, { explain }), process.stdout, { end: false });
  await db.close();
}
