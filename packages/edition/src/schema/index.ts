export * from './contentTables';
export * from './migrations';
