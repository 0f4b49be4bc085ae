import type { BookDraft, Issue, Reporter } from './draft';

export const ECFR_SITE = 'https://www.ecfr.gov/';
export const FAA_SITE = 'https://www.faa.gov/';

/** Where the texts come from. Callers always ask by the official address. */
export interface Source {
  /** Becomes the edition's `sourceId`. */
  id: string;
  /** Throws a `SourceError` unless the whole file arrived. */
  read(url: string): Promise<Uint8Array>;
}

/** A fault in what a source gave. The message names the file and the cause. */
export class SourceError extends Error {
  constructor(url: string, cause: string) {
    super(`${url}: ${cause}`);
    this.name = 'SourceError';
  }
}

/** The source answered, and has no such file. */
export class MissingFileError extends SourceError {}

export interface BookReader {
  /** Cheap: reads only the listing pages. */
  findIssue(source: Source): Promise<Issue>;
  read(source: Source, issue: Issue, report: Reporter): Promise<BookDraft>;
}
