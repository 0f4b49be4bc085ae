import path from 'node:path';

import { z } from 'zod';

import { DATA_DIR } from '../../paths';
import { readYaml } from '../../readYaml';

const span = z.int().min(1).default(1);

const headingSchema = z.preprocess(
  (heading) => (typeof heading === 'string' ? { text: heading } : heading),
  z.strictObject({ text: z.string(), columns: span, rows: span }),
);

const tableSchema = z.strictObject({
  title: z.string().min(1),
  firstCell: z.string().optional(),
  headings: z.array(z.array(headingSchema).min(1)).min(1),
});

export type KnownHeading = z.infer<typeof headingSchema>;
export type KnownTable = z.infer<typeof tableSchema>;

export const readKnownTables = (): KnownTable[] =>
  readYaml(path.join(DATA_DIR, 'aim-table-headings.yaml'), z.array(tableSchema));
