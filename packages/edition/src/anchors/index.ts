export { anchorAt, type Anchor } from './anchorAt';
export { recogniser } from './relocate';
