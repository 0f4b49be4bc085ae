export * from './batches';
export * from './database';
export * from './queue';
