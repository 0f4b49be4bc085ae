import path from 'node:path';

import { BOOK_TRAITS, OFFICIAL_SOURCE, type Book } from '@avregs/edition/format';

import { builderVersion } from '../publish/builderVersion';
import { buildStore, type BookOutcome } from '../publish/buildStore';
import { withFolderLock } from '../publish/lock';
import { replaceFile } from '../publish/replaceFile';
import { describeOutcome, summarise } from '../publish/report';
import { heldSource, utcToday } from '../publish/store';
import { releaseDueEditions } from '../publish/storeFiles';
import { openSource } from '../sources/openSource';
import { READERS } from '../sources/readers';

const REPORT_FILE = 'report.txt';

export interface BuildOptions {
  source?: string;
  allowMassRemoval?: boolean;
  ifNew?: boolean;
}

type Notes = Record<Book, string[]>;

function reportText(outcomes: BookOutcome[], notes: Notes, shorten = (lines: string[]) => lines) {
  const lines = outcomes.flatMap((outcome) => [
    describeOutcome(outcome),
    ...shorten(notes[outcome.book]).map((line) => `  ${line}`),
  ]);
  return lines.join('\n');
}

async function buildAndReport(storeDir: string, options: BuildOptions): Promise<BookOutcome[]> {
  const source = openSource(options.source || heldSource(storeDir, [OFFICIAL_SOURCE]));
  const notes: Notes = { REG: [], AIM: [], GLOSSARY: [] };
  const started = performance.now();
  const seconds = () => `${((performance.now() - started) / 1000).toFixed(1)} s`;

  console.error(`Building ${storeDir} (source: ${options.source || source.id})`);
  const outcomes = await buildStore({
    ...options,
    storeDir,
    source,
    readers: READERS,
    today: utcToday(),
    builder: builderVersion(),
    onProgress: (book, step) => console.error(`[${seconds()}] ${BOOK_TRAITS[book].name}: ${step}`),
    onReport: (book, line) => notes[book].push(line),
  });

  console.error(reportText(outcomes, notes, summarise));
  // A check that downloaded nothing leaves the last real build's report in place.
  if (!options.ifNew || outcomes.some(({ status }) => status !== 'unchanged')) {
    const file = path.join(storeDir, REPORT_FILE);
    await replaceFile(file, `${reportText(outcomes, notes)}\n`);
    console.error(`Finished in ${seconds()}. The full report is in ${file}`);
  }
  return outcomes;
}

export async function runBuild(storeDir: string, options: BuildOptions): Promise<void> {
  await releaseDueEditions(storeDir, utcToday());
  const outcomes = await withFolderLock(
    storeDir,
    () => buildAndReport(storeDir, options),
    () => console.error(`Waiting for another build of ${storeDir}`),
  );
  if (outcomes.some(({ status }) => status === 'failed')) process.exitCode = 1;
}
