import type { Book } from '@avregs/edition/format';

import { aimReader } from './aim/aimReader';
import { ecfrReader } from './ecfr/ecfrReader';
import { glossaryReader } from './glossary/glossaryReader';
import type { BookReader } from './source';

export const READERS: Record<Book, BookReader> = {
  REG: ecfrReader,
  AIM: aimReader,
  GLOSSARY: glossaryReader,
};
