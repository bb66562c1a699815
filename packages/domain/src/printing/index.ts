export * from './endpoints';
export * from './pagination';
