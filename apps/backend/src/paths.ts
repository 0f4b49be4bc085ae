import { fileURLToPath } from 'node:url';

// This file and the packed bundle both sit one folder below the package's root.
const inPackage = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const CODE_DIR = fileURLToPath(new URL('.', import.meta.url));
export const DATA_DIR = inPackage('data');
export const SAMPLE_DIR = inPackage('sample');
export const SHARED_CORPUS_DIR = inPackage('../../../shared/corpus/newer');
