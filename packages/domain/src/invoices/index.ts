export * from './confidence';
export * from './duplicates';
export * from './endpoints';
export * from './fields';
export * from './invoice';
export * from './invoice-update';
export * from './totals';
export * from './validation';
