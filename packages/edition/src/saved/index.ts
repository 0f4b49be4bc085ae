export { exportSaved } from './exportSaved';
export * from './highlightStyle';
export { importSaved, type Imported } from './importSaved';
export { assertFileFits, readSavedFile, type SavedFile } from './savedFile';
