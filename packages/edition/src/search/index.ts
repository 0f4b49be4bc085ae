export { findHits } from './findHits';
export { findText } from './findText';
export type { TextRange } from './ranges';
export * from './words';
