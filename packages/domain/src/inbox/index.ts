export * from './endpoints';
export * from './inbox-message';
