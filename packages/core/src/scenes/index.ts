export * from './scenes';
