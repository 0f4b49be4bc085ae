export * from './activate';
export * from './currency';
export { EditionRefused } from './editionFile';
export * from './editions';
export * from './installEdition';
export * from './inTurn';
export { filesFor, replaces, wantsEdition } from './wantsEdition';
