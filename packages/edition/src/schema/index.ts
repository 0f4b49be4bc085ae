export * from './contentTables';
export * from './keptTables';
export * from './migrations';
