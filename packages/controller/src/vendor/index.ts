export * from './effectMessages';
export * from './fieldCodec';
export * from './layoutTable';
export * from './rulesTable';
export * from './tableMessages';
export * from './tableTransfer';
export * from './vendorModel';
