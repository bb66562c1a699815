export * from './dates';
export * from './money';
export * from './tax-id';
export * from './text';
