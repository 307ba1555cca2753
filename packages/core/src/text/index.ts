export * from './describeActivity';
export * from './getErrorMessage';
export * from './getNameError';
export * from './i18n';
export * from './signIn';
