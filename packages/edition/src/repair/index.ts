export { libraryConnection, type DatabaseFiles } from './databaseFiles';
export * from './repairDatabase';
export type { Loss } from './salvage';
export * from './spareCopy';
