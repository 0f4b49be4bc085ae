import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { DATA_DIR } from '../paths';
import { parseIndexTerms, type IndexTerms } from './indexTerms';

const audienceSchema = z.object({
  /** Toc nodes or sections; the nearest one above a section decides. */
  ids: z.array(z.string()),
  words: z.string().default(''),
  niche: z.number().min(0).max(1),
});

export type Audience = z.infer<typeof audienceSchema>;

function linesOf(file: string): string[] {
  return readFileSync(path.join(DATA_DIR, file), 'utf8').split(/\r?\n/);
}

function readJsonLines<Row>(file: string, schema: z.ZodType<Row>): Row[] {
  return linesOf(file).flatMap((line, index) => {
    try {
      return line.trim() === '' ? [] : [schema.parse(JSON.parse(line))];
    } catch (cause) {
      const reason = cause instanceof z.ZodError ? z.prettifyError(cause) : String(cause);
      throw new Error(`data/${file}, line ${index + 1}: ${reason}`, { cause });
    }
  });
}

export function readIndexTerms(): IndexTerms[] {
  return readdirSync(path.join(DATA_DIR, 'index-terms'))
    .sort()
    .map((name) => `index-terms/${name}`)
    .flatMap((file) => parseIndexTerms(file, linesOf(file)));
}

export const readAudiences = () => readJsonLines('audiences.jsonl', audienceSchema);

/** `a, b, c` lets each stand for the others; `a, b > c, d` lets only the left find the right. */
export function readEquivalents(): [source: string, target: string][] {
  return linesOf('equivalents.txt')
    .filter((line) => /^[^#\s]/.test(line))
    .flatMap((line) => {
      const [sources = [], targets = sources] = line.split('>').map((side) => side.split(','));
      return sources.flatMap((source) => targets.map((to): [string, string] => [source, to]));
    });
}
