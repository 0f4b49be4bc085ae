export * from './messageOf';
export * from './storageError';
