export { Deferred, delay, rejectOnAbort, throwIfAborted } from './async/deferred';
export * from './async/emitter';
export * from './async/serialQueue';
export { applyBeacon, getTransmitIvIndex, type IvState } from './beacon/ivState';
export {
  type DecodedSecureBeacon,
  decodeSecureBeacon,
  encodeSecureBeacon,
  type SecureBeacon,
} from './beacon/secureBeacon';
export * from './bearer/advertisement';
export * from './bearer/bleCentral';
export type { BearerOptions } from './bearer/gattBearer';
export { bytesToHex, concatBytes, equalBytes, hexToBytes } from './bytes';
export type { KeySet, MeshKeys } from './client/keyStore';
export * from './client/localNode';
export * from './client/pduLimiter';
export * from './client/proxyClient';
export type { LeaseRequest, SequenceLease, SequenceReservation } from './client/sequenceAllocator';
export {
  type AccessKey,
  createDeviceKey,
  deriveApplicationKey,
  deriveNetworkKey,
  type NetworkKey,
} from './crypto/keys';
export * from './errors';
export * from './messages';
export * from './network/address';
export * from './network/networkPdu';
export { type ReplayEntry, ReplayList } from './network/replayList';
export * from './provisioning/keyExchange';
export * from './provisioning/provisioner';
export * from './provisioning/provisioningData';
export * from './provisioning/provisioningPdu';
export * from './provisioning/provisioningSecrets';
export * from './proxy/proxyConfiguration';
export { MIN_ATT_MTU, type ProxyPdu, ProxyPduType, segmentProxyPdu } from './proxy/proxyPdu';
export * from './proxy/proxyReassembler';
export { decodeLowerTransportPdu, type LowerTransportPdu } from './transport/lowerTransportPdu';
export { countPdus } from './transport/segmentation';
export * from './transport/transportLayer';
export type { AccessMessage, Transmit } from './transport/types';
export { decryptAccessPayload } from './transport/upperTransportPdu';
