import { foldDashes } from '@avregs/edition/format';
import type { ExhibitKind } from '@avregs/edition/markup';

import type { Run } from '../../markup/blocks';
import { sliceRuns, textOf, trimRuns } from '../parsing/runs';

const NUMBER = /^(FIG|TBL) ?(\d+(?: ?- ?\d+){0,2})/;

interface CaptionParts {
  kind?: ExhibitKind;
  /** `4-3-2`, or `4-16` in an appendix. */
  number?: string;
  title: Run[];
}

export function splitCaption(caption: Run[]): CaptionParts {
  const [written = '', kind, number] = NUMBER.exec(foldDashes(textOf(caption))) ?? [];
  const title = trimRuns(sliceRuns(caption, written.length));
  return { kind: kind as ExhibitKind | undefined, number: number?.replaceAll(' ', ''), title };
}

/** Equal for two printings of one title, whatever their case, spaces and punctuation. */
export const lettersOf = (text: string) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

const MENTION =
  /\b(?:(FIG|Fig|Figure|FIGURE)|TBL|Tbl|Table|TABLE)[sS]?\.?\s{0,2}(\d{1,2}(?:-\d{1,3}){1,2})(?![\d-]|\.\d)/g;
const NEXT_IN_LIST = /(,? (?:and|or|and\/or|through|thru) |, )(\d{1,2}(?:-\d{1,3}){1,2})(?![\w-])/y;

/** The `4-3` of `4-3-2`: the section or appendix through which an exhibit is counted. */
export const seriesOf = (number: string) => number.replace(/-?\d+$/, '');

export interface ExhibitMention {
  kind: ExhibitKind;
  number: string;
  start: number;
  end: number;
}

/** `FIG 4-3-2` and `Tables 4-2 and 4-3`, in a text whose dashes are folded. */
export function mentionsIn(text: string): ExhibitMention[] {
  return Array.from(text.matchAll(MENTION)).flatMap((match) => {
    const [written, figure, number = ''] = match;
    const kind = figure ? 'FIG' : 'TBL';
    let end = match.index + written.length;
    const mentions: ExhibitMention[] = [{ kind, number, start: match.index, end }];
    for (;;) {
      NEXT_IN_LIST.lastIndex = end;
      const [, joint = '', next] = NEXT_IN_LIST.exec(text) ?? [];
      if (!next || seriesOf(next) !== seriesOf(number)) return mentions;
      const start = end + joint.length;
      end = start + next.length;
      mentions.push({ kind, number: next, start, end });
    }
  });
}
