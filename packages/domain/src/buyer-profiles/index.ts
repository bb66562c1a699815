export * from './buyer-profile';
export * from './endpoints';
