import { bytesField, listField, uint8, uint16, unsignedField } from './fields';
import { defineMessage } from './messageType';
import { modelField, sigModelField, vendorModelField } from './models';

export const ConfigStatusCode = {
  success: 0x00,
  invalidAddress: 0x01,
  invalidModel: 0x02,
  invalidAppKeyIndex: 0x03,
  invalidNetKeyIndex: 0x04,
  insufficientResources: 0x05,
  keyIndexAlreadyStored: 0x06,
  invalidPublishParameters: 0x07,
  notASubscribeModel: 0x08,
  storageFailure: 0x09,
  featureNotSupported: 0x0a,
  cannotUpdate: 0x0b,
  cannotRemove: 0x0c,
  cannotBind: 0x0d,
  temporarilyUnable: 0x0e,
  cannotSet: 0x0f,
  unspecifiedError: 0x10,
  invalidBinding: 0x11,
} as const;

const status = { status: uint8 };
const key = bytesField(16);
const packedKeyIndex = unsignedField(12);
const keyIndex = unsignedField(16, 0, 0xfff);

export const ConfigCompositionDataGet = defineMessage(0x8008, { page: uint8 });
export const ConfigCompositionDataStatus = defineMessage(0x02, { page: uint8, data: bytesField() });

const subnet = { netKeyIndex: keyIndex };
export const ConfigNetKeyAdd = defineMessage(0x8040, { ...subnet, netKey: key });
export const ConfigNetKeyUpdate = defineMessage(0x8045, { ...subnet, netKey: key });
export const ConfigNetKeyStatus = defineMessage(0x8044, { ...status, ...subnet });

const keyIndexPair = { netKeyIndex: packedKeyIndex, appKeyIndex: packedKeyIndex };
export const ConfigAppKeyAdd = defineMessage(0x00, { ...keyIndexPair, appKey: key });
export const ConfigAppKeyUpdate = defineMessage(0x01, { ...keyIndexPair, appKey: key });
export const ConfigAppKeyDelete = defineMessage(0x8000, keyIndexPair);
export const ConfigAppKeyStatus = defineMessage(0x8003, { ...status, ...keyIndexPair });

export const ConfigKeyRefreshPhaseGet = defineMessage(0x8015, subnet);
export const ConfigKeyRefreshPhaseSet = defineMessage(0x8016, {
  ...subnet,
  transition: unsignedField(8, 2, 3),
});
export const ConfigKeyRefreshPhaseStatus = defineMessage(0x8017, {
  ...status,
  ...subnet,
  phase: unsignedField(8, 0, 2),
});

const element = { elementAddress: unsignedField(16, 1, 0x7fff) };
const binding = { ...element, appKeyIndex: keyIndex, model: modelField };
export const ConfigModelAppBind = defineMessage(0x803d, binding);
export const ConfigModelAppUnbind = defineMessage(0x803f, binding);
export const ConfigModelAppStatus = defineMessage(0x803e, { ...status, ...binding });

const subscription = { ...element, address: uint16, model: modelField };
export const ConfigModelSubscriptionAdd = defineMessage(0x801b, subscription);
export const ConfigModelSubscriptionDelete = defineMessage(0x801c, subscription);
export const ConfigModelSubscriptionOverwrite = defineMessage(0x801e, subscription);
export const ConfigModelSubscriptionDeleteAll = defineMessage(0x801d, {
  ...element,
  model: modelField,
});
export const ConfigModelSubscriptionStatus = defineMessage(0x801f, { ...status, ...subscription });

const sigModel = { ...element, model: sigModelField };
const vendorModel = { ...element, model: vendorModelField };
const addresses = listField(uint16);
export const ConfigSigModelSubscriptionGet = defineMessage(0x8029, sigModel);
export const ConfigSigModelSubscriptionList = defineMessage(0x802a, {
  ...status,
  ...sigModel,
  addresses,
});
export const ConfigVendorModelSubscriptionGet = defineMessage(0x802b, vendorModel);
export const ConfigVendorModelSubscriptionList = defineMessage(0x802c, {
  ...status,
  ...vendorModel,
  addresses,
});

const defaultTtl = { ttl: unsignedField(8, 0, 127) };
export const ConfigDefaultTtlGet = defineMessage(0x800c);
export const ConfigDefaultTtlSet = defineMessage(0x800d, defaultTtl);
export const ConfigDefaultTtlStatus = defineMessage(0x800e, defaultTtl);

/** 0 is disabled and 1 enabled. A status may also report 2, unsupported. */
const featureSetting = unsignedField(8, 0, 1);
const featureState = unsignedField(8, 0, 2);

/** `count` + 1 transmissions, spaced (`intervalSteps` + 1) × 10 ms. */
const transmit = { count: unsignedField(3), intervalSteps: unsignedField(5) };
export const ConfigRelayGet = defineMessage(0x8026);
export const ConfigRelaySet = defineMessage(0x8027, { relay: featureSetting, ...transmit });
export const ConfigRelayStatus = defineMessage(0x8028, { relay: featureState, ...transmit });

export const ConfigNodeIdentitySet = defineMessage(0x8047, { ...subnet, identity: featureSetting });
export const ConfigNodeIdentityStatus = defineMessage(0x8048, {
  ...status,
  ...subnet,
  identity: featureState,
});

export const ConfigNodeReset = defineMessage(0x8049);
export const ConfigNodeResetStatus = defineMessage(0x804a);
