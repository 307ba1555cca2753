export * from './accounts';
export * from './records';
