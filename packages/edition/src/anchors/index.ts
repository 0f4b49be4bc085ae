export { anchorAt, type Anchor } from './anchorAt';
