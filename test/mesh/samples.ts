// Keys from the sample data of Mesh Protocol 1.1, section 8.
import {
  createDeviceKey,
  deriveApplicationKey,
  deriveNetworkKey,
  hexToBytes,
} from '@eavelight/mesh';

export const IV_INDEX = 0x12345678;
export const NETWORK_KEY = deriveNetworkKey(hexToBytes('7dd7364cd842ad18c17c2b820c84c3d6'));
export const OTHER_NETWORK_KEY = deriveNetworkKey(hexToBytes('d1aafb2a1a3c281cbdb0e960edfad852'));
export const APPLICATION_KEY = deriveApplicationKey(hexToBytes('63964771734fbd76e3b40519d1d94a48'));
export const OTHER_APPLICATION_KEY = deriveApplicationKey(
  hexToBytes('3216d1509884b533248541792b877f98'),
);
export const DEVICE_KEY = createDeviceKey(hexToBytes('9d6dd0e96eb25dc19a40ed9914f8f03f'));
