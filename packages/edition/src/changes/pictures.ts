import { readAttributes } from '../markup';

export interface StoredPicture {
  hash: string;
  /** What it was made from, which stays the same when only our encoding changes. */
  origin: string;
  width: number;
  height: number;
}

/** Undefined stands for a picture that could not be had. */
export type Pictures = (StoredPicture | undefined)[];

export function picturesIn(html: string): Pictures {
  return (html.match(/<img [^>]*>|<span class="aside">\[Figure/g) ?? []).map((tag) => {
    const { 'data-figure': hash, 'data-origin': origin = '', width, height } = readAttributes(tag);
    return hash ? { hash, origin, width: Number(width), height: Number(height) } : undefined;
  });
}

export const samePictures = (old: Pictures, now: Pictures) =>
  old.length === now.length &&
  old.every((picture, at) => !picture || !now[at] || picture.origin === now[at].origin);
