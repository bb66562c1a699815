export * from './create-styles';
export * from './theme-context';
export * from './themes';
export * from './tokens';
export * from './typography';
export * from './use-layout';
