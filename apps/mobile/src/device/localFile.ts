/** A file that SQLite can `ATTACH`. */
export interface LocalFile {
  path: string;
  /** Frees the space that it takes. */
  release(): Promise<void>;
}

export const toSqlitePath = (fileUri: string) => decodeURIComponent(fileUri.replace('file://', ''));
