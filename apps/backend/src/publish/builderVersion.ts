import { EDITION_FILE_SCHEMA } from '@avregs/edition/format';

import { CODE_DIR, DATA_DIR } from '../paths';
import { hashFolders, sha256 } from '../hashing';

/** Changes with the parsers, the format and our own data, any of which can make a new revision. */
export const builderVersion = () =>
  sha256(hashFolders([CODE_DIR, DATA_DIR]) + EDITION_FILE_SCHEMA).slice(0, 16);
