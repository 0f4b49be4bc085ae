export * from './bodyHash';
export * from './books';
export * from './ids';
export * from './manifest';
export * from './searchTables';
export * from './tableSpec';
export * from './tables';
export * from './tracks';
