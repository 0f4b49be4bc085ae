export { isIntactRecord } from './checksums';
export * from './diffLines';
export * from './diffWords';
export type { ChangeExtent, ChangeKind } from './findChanges';
export type { Line } from './lines';
