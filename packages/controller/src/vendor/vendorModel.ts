import { getVendorOpcode } from '@eavelight/mesh';

/** Reserved for tests by the Bluetooth SIG. Replace it with an assigned ID before lights ship. */
export const COMPANY_ID = 0xffff;

/** The model that makes a device a pixel light. It is specified in docs/vendor-model.md. */
export const PIXEL_SERVER_MODEL = { companyId: COMPANY_ID, modelId: 0x0001 } as const;

/** Three segments, the most that common mesh stacks reassemble by default. */
export const MAX_VENDOR_PAYLOAD_LENGTH = 32;

export function getPixelOpcode(code: number): number {
  return getVendorOpcode(code, COMPANY_ID);
}
