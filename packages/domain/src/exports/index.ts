export * from './email';
export * from './endpoints';
export * from './exclusions';
export * from './export-selection';
export * from './generated-file';
export * from './passenger-deduction';
