export * from './entities';
export * from './leadIns';
export * from './links';
export * from './plainText';
export * from './readBlocks';
export * from './vocabulary';
export * from './readTable';
export * from './paths';
