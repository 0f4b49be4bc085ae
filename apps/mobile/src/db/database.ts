import { libraryConnection } from '@avregs/edition/repair';
import { queuedDatabase, type SqlValue } from '@avregs/edition/sql';

import { databaseFiles } from '../device/sqlite';
import { noteDamage } from './damage';

const connection = libraryConnection(databaseFiles);

/** The fault may then lie with an edition file, which only the install can tell. */
const READS_EDITION_FILE = /\bincoming\b/;

const watched = <Result>(sql: string, call: Promise<Result>) =>
  call.catch((error: unknown) =>
    READS_EDITION_FILE.test(sql) ? Promise.reject(error) : noteDamage(error),
  );

export const database = queuedDatabase({
  all: <Row>(sql: string, params: readonly SqlValue[]) =>
    watched(sql, connection.all<Row>(sql, params)),
  exec: (script) => watched(script, connection.exec(script)),
  close: connection.close,
});
