import type { Versions } from './lineUp';
import { normalise, wordingOf } from './normalise';
import { picturesIn, samePictures, type Pictures } from './pictures';
import { styleKey } from './style';

/** What a paragraph or a cell holds. */
export interface Wording {
  text: string;
  pictures: Pictures;
}

/** A `minor` change is one of style, or follows from a change that is shown elsewhere. */
export type Weight = 'none' | 'minor' | 'major';

export interface DiffCell extends Versions<Wording> {
  weight: Weight;
  /** Its column's heading. */
  heading?: string;
  /** It says which row this is. */
  isLabel?: boolean;
}

/** The unit of a diff. Only a table's row has more than one cell. */
export interface DiffEntry {
  shape: 'text' | 'heading' | 'figure' | 'caption' | 'row';
  depth: number;
  weight: Weight;
  cells: DiffCell[];
  /** The rows that a row stands under. */
  groups?: string[];
  /** One of the publisher's notes, and no part of the rule. */
  isNote?: boolean;
  /** Its path, or its number as an exhibit. */
  names?: Versions<string>;
  /** Where it starts in the new `plainText`. Unset if it was removed. */
  start?: number;
}

export const readWording = (html: string): Wording => ({
  text: wordingOf(html).trim(),
  pictures: picturesIn(html),
});

const NOTHING: Wording = { text: '', pictures: [] };

export function weigh(before = NOTHING, after = NOTHING): Weight {
  if (!samePictures(before.pictures, after.pictures)) return 'major';
  if (before.text === after.text || normalise(before.text) === normalise(after.text)) return 'none';
  return styleKey(before.text) === styleKey(after.text) ? 'minor' : 'major';
}

export const heaviest = (parts: { weight: Weight }[]): Weight =>
  (['major', 'minor'] as const).find((weight) => parts.some((part) => part.weight === weight)) ??
  'none';
