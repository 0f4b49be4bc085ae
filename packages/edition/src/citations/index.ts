export * from './parseCitation';
export * from './paragraphPaths';
