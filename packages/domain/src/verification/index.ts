export * from './buyer-check';
export * from './endpoints';
export * from './inputs';
export * from './status';
export * from './summary';
