import { readFileSync } from 'node:fs';

import { parse } from 'yaml';
import { z } from 'zod';

export function readYaml<Data>(file: string, schema: z.ZodType<Data>): Data {
  try {
    return schema.parse(parse(readFileSync(file, 'utf8')));
  } catch (cause) {
    const reason = cause instanceof z.ZodError ? z.prettifyError(cause) : String(cause);
    throw new Error(`${file}: ${reason}`, { cause });
  }
}
