export * from './activate';
export * from './clearContent';
export { EditionRefused } from './editionFile';
export * from './editions';
export * from './installEdition';
export { filesFor, wantsEdition } from './wantsEdition';
