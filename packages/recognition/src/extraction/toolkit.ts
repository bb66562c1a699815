// What a layout is built from. Layouts import this module, since `index.ts` imports the layouts.
export { checkPlausibility, checkSum } from './cross-checks';
export * from './formats/amount';
export * from './formats/amount-in-words';
export * from './formats/date';
export * from './formats/digits';
export * from './formats/name';
export * from './formats/tax-id';
export * from './formats/value-format';
export type * from './layout';
export * from './locators';
export * from './rects';
export * from './text/text-page';
