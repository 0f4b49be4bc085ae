type ColumnType = 'TEXT' | 'INTEGER' | 'REAL' | 'BLOB';
type ValueOf = { TEXT: string; INTEGER: number; REAL: number; BLOB: Uint8Array };

/** One table of an edition file. No column is ever NULL, so rows compare with `=`. */
export interface TableSpec {
  readonly name: string;
  readonly columns: Readonly<Record<string, ColumnType>>;
  readonly key: readonly string[];
}

export type RowOf<Table extends TableSpec> = {
  -readonly [Column in keyof Table['columns']]: ValueOf[Table['columns'][Column]];
};

export function columnNames(table: TableSpec): string[] {
  return Object.keys(table.columns);
}

export function columnDefinitions(table: TableSpec): string {
  return Object.entries(table.columns)
    .map(([name, type]) => `${name} ${type} NOT NULL`)
    .join(', ');
}
