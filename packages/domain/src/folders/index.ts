export * from './endpoints';
export * from './folder';
