export * from './file-key';
