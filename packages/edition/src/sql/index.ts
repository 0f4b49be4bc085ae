export * from './batches';
export * from './database';
export * from './lazyConnection';
export * from './queue';
