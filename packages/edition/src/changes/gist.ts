import { checksumOf, isIntactRecord } from './checksums';
import type { DiffCell, DiffEntry } from './diffEntry';
import { diffWords, type WordRun } from './diffWords';
import { samePictures } from './pictures';
import { styleKey } from './style';

const LEAD_LENGTH = 36;
const RUN_LENGTH = 60;
const GIST_LENGTH = 120;

const oneLine = (text: string) => text.replace(/\s+/g, ' ');
const unchanged = (text: string): WordRun => ({ changed: false, before: text, after: text });

const opening = (text: string, length: number) =>
  text.length > length ? `${text.slice(0, length + 1).replace(/ \S*$|^\S*$/, '')}… ` : text;
const ending = (text: string, length: number) =>
  text.length > length ? `…${text.slice(-length - 1).replace(/^\S* ?/, '')}` : text;

/** Whether the run still differs when it is read between its neighbours, and style is set aside. */
function isSubstance(run: WordRun, at: number, runs: WordRun[]): boolean {
  const inPlace = (words: string) =>
    styleKey((runs[at - 1]?.after ?? '') + words + (runs[at + 1]?.after ?? ''));
  return run.changed && inPlace(run.before) !== inPlace(run.after);
}

/** The first changed words of a cell, with a few on either side, and its labels if it has any. */
export function gistOf(entry: DiffEntry, cell: DiffCell): WordRun[] {
  const { before, after } = cell;
  const runs = diffWords(oneLine(before?.text ?? ''), oneLine(after?.text ?? ''));
  const first = runs.find(isSubstance) ?? runs.find(({ changed }) => changed);
  const at = first ? runs.indexOf(first) : 0;
  const rowLabel = entry.cells.find(({ isLabel }) => isLabel && !cell.isLabel);
  const labels = [
    (rowLabel?.after ?? rowLabel?.before)?.text,
    cell.heading,
    before && after && !samePictures(before.pictures, after.pictures) && 'New picture',
  ].flatMap((label) => (label ? `${opening(oneLine(label), LEAD_LENGTH).trim()}: ` : []));

  const gist = [unchanged(labels.join('') + ending(runs[at - 1]?.after ?? '', LEAD_LENGTH))];
  if (gist[0] && runs[at - 1]?.before.endsWith(' ')) gist[0].before = `${gist[0].after.trimEnd()} `;
  let room = GIST_LENGTH - (at > 0 ? LEAD_LENGTH : 0);
  for (const run of runs.slice(at)) {
    const length = run.changed && run.before && run.after ? RUN_LENGTH : room;
    const cut = { ...run, before: opening(run.before, length), after: opening(run.after, length) };
    gist.push(cut);
    room -= cut.after.length + (run.changed ? cut.before.length : 0);
    if (cut.before !== run.before || cut.after !== run.after) break;
    room = Math.max(room, 0);
  }
  return gist;
}

/** A list can't read whole records to check them, so a gist is sealed like a small record. */
export function sealGist(runs: WordRun[]) {
  const gist = JSON.stringify(runs);
  return { gist, checksum: checksumOf({ oldHtml: null, newHtml: gist }) };
}

/** Undefined if the stored text was altered. */
export function unsealGist(gist: string | null, checksum: number | null): WordRun[] | undefined {
  if (!isIntactRecord({ oldHtml: null, newHtml: gist, checksum })) return undefined;
  return JSON.parse(gist ?? '[]') as WordRun[];
}
