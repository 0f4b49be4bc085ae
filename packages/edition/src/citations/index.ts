export * from './citing';
export { writeOutDictation } from './dictation';
export { findCitations, type Citation } from './findCitations';
export { findOtherDocuments, type OtherDocument } from './otherDocuments';
export { closestPath } from './paragraphPaths';
export type { Reading } from './readings';
