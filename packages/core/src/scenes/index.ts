export * from './scenes';
export * from './usage';
