import type { BODY } from './tables';
import type { RowOf } from './tableSpec';

const DIGITS = 32;

/** The text whose SHA-256 names a body. */
export const bodyHashInput = ({ passages, plain, html }: Omit<RowOf<typeof BODY>, 'hash'>) =>
  JSON.stringify({ passages, plain, html });

export const bodyHashFrom = (sha256: string) => sha256.slice(0, DIGITS);
