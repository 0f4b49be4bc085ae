export { isIntactRecord } from './checksums';
export type { DiffCell, DiffEntry } from './diffEntry';
export * from './diffSection';
export * from './diffWords';
export { isEditorial, type ChangeExtent, type ChangeKind } from './findChanges';
export { unsealGist } from './gist';
export { samePictures, type StoredPicture } from './pictures';
