export { gatherSaved } from './gatherSaved';
export * from './highlightStyle';
export { importSaved, type Imported } from './importSaved';
export { assertFileFits, readSavedFile, type SavedFile } from './savedFile';
