import type { Book } from '@avregs/edition/format';

import { ecfrReader } from './ecfr/ecfrReader';
import type { BookReader } from './source';

const unwritten = () => Promise.reject(new Error('This book has no reader yet.'));

export const READERS: Record<Book, BookReader> = {
  REG: ecfrReader,
  AIM: { findIssue: unwritten, read: unwritten },
  GLOSSARY: { findIssue: unwritten, read: unwritten },
};
