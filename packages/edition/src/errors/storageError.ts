import { messageOf } from './messageOf';

/** Each binding wraps SQLite's words in its own, and only the words reach us from all of them. */
const KINDS = {
  damaged: {
    signs:
      /malformed|corrupt|not a database|file format|vtable constructor failed|no such table: (?!incoming)/i,
    words: 'The library on this device is damaged.',
  },
  full: {
    signs: /disk is full|no space|enough space|quota/i,
    words: 'This device is out of storage space. Free some, then try again.',
  },
  unwritable: {
    signs: /readonly database|disk I\/O error|unable to open database/i,
    words:
      'This device’s storage could not be written to. Free some space or restart the device, then try again.',
  },
};

type Kind = keyof typeof KINDS;

/** The device's storage failed. The message is fit to show. */
export class StorageError extends Error {
  constructor(
    readonly kind: Kind,
    cause?: unknown,
  ) {
    super(KINDS[kind].words, { cause });
    this.name = 'StorageError';
  }
}

export const isStorageError = (error: unknown, kind: Kind) =>
  error instanceof StorageError && error.kind === kind;

/** A `StorageError` where `error` is a failure of storage, and otherwise `error` itself. */
export function explainStorage(error: unknown): unknown {
  if (error instanceof StorageError) return error;
  const message = messageOf(error);
  const kind = (Object.keys(KINDS) as Kind[]).find((each) => KINDS[each].signs.test(message));
  return kind ? new StorageError(kind, error) : error;
}

// eslint-disable-next-line no-control-regex
const NO_TEXT = /[\0-\x08]|\uFFFD{16}/g;

/** A misprint may leave one of these in a book. An erased or scrambled page is full of them. */
export const looksOverwritten = (text: string) => (text.match(NO_TEXT)?.length ?? 0) > 2;
