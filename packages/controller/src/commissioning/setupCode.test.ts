import { bytesToHex } from '@eavelight/mesh';

import { parseSetupCode } from './setupCode';

describe('a setup code', () => {
  it.each([' 0A1B-2C3D ', '0a 1b 2c 3d\n', '0x0A1B2C3D', 'OA:1B:2C:3D', '0a1b–2c3d'])(
    'typed as %j is accepted',
    (text) => {
      expect(bytesToHex(parseSetupCode(text))).toBe('0a1b2c3d');
    },
  );

  it.each(['', 'abc', 'not hex!', 'ab'.repeat(33)])('typed as %j is refused', (text) => {
    expect(parseSetupCode(text)).toBeNull();
  });
});
