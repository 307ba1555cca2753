import { createCipheriv } from 'node:crypto';
import fc from 'fast-check';

import { APPLICATION_KEY, NETWORK_KEY } from '../../../../test/mesh/samples';
import { bytesToHex, hexToBytes, utf8ToBytes } from '../bytes';
import { decryptCcm, encryptCcm } from './aes';
import { k1, k2, k3, k4, s1 } from './derivation';
import { deriveNetworkKey } from './keys';

describe('sample data of Mesh Protocol 1.1', () => {
  const appKey = hexToBytes('3216d1509884b533248541792b877f98');
  const netKey = hexToBytes('f7a2a44f8e8a8029064f173ddc1e2b00');

  it('8.1.1: s1', () => {
    expect(bytesToHex(s1(utf8ToBytes('test')))).toBe('b73cefbd641ef2ea598c2b6efb62f79c');
  });

  it('8.1.2: k1', () => {
    const salt = hexToBytes('2ba14ffa0df84a2831938d57d276cab4');
    const p = hexToBytes('5a09d60797eeb4478aada59db3352a0d');
    expect(bytesToHex(k1(appKey, salt, p))).toBe('f6ed15a8934afbe7d83e8dcb57fcf5d7');
  });

  it('8.1.3: k2', () => {
    expect(k2(netKey, Uint8Array.of(0))).toEqual({
      nid: 0x7f,
      encryptionKey: hexToBytes('9f589181a0f50de73c8070c7a6d27f46'),
      privacyKey: hexToBytes('4c715bd4a64b938f99b453351653124f'),
    });
  });

  it('8.1.5: k3', () => {
    expect(bytesToHex(k3(netKey))).toBe('ff046958233db014');
  });

  it('8.1.6: k4', () => {
    expect(k4(appKey)).toBe(0x38);
  });

  it('8.2: derived keys', () => {
    expect(APPLICATION_KEY.aid).toBe(0x26);
    expect(NETWORK_KEY).toMatchObject({
      nid: 0x68,
      networkId: hexToBytes('3ecaff672f673370'),
      identityKey: hexToBytes('84396c435ac48560b5965385253e210c'),
      beaconKey: hexToBytes('5423d967da639a99cb02231a83f7d254'),
    });
  });
});

it('rejects a key of the wrong length', () => {
  expect(() => deriveNetworkKey(new Uint8Array(32))).toThrow('16 bytes; received 32');
});

describe('AES-CCM', () => {
  const plaintexts = fc.uint8Array({ minLength: 1, maxLength: 380, size: 'max' });
  const parameterSets = fc.record({
    key: fc.uint8Array({ minLength: 16, maxLength: 16 }),
    nonce: fc.uint8Array({ minLength: 13, maxLength: 13 }),
    micLength: fc.constantFrom(4, 8),
    additionalData: fc.option(fc.uint8Array({ minLength: 1, maxLength: 20, size: 'max' }), {
      nil: undefined,
    }),
  });

  it('agrees with OpenSSL in both directions', () => {
    const property = fc.property(plaintexts, parameterSets, (plaintext, parameters) => {
      const { key, nonce, micLength, additionalData } = parameters;
      const cipher = createCipheriv('aes-128-ccm', key, nonce, { authTagLength: micLength });
      if (additionalData) cipher.setAAD(additionalData, { plaintextLength: plaintext.length });
      const expected = Uint8Array.of(
        ...cipher.update(plaintext),
        ...cipher.final(),
        ...cipher.getAuthTag(),
      );
      expect(encryptCcm(plaintext, parameters)).toEqual(expected);
      expect(decryptCcm(expected, parameters)).toEqual(plaintext);
    });
    fc.assert(property, { seed: 1 });
  });

  it('rejects any flipped bit', () => {
    const property = fc.property(
      plaintexts,
      parameterSets,
      fc.nat(),
      (plaintext, parameters, bitIndex) => {
        const sealed = encryptCcm(plaintext, parameters);
        sealed[(bitIndex >> 3) % sealed.length] ^= 1 << (bitIndex & 7);
        expect(decryptCcm(sealed, parameters)).toBeNull();
      },
    );
    fc.assert(property, { seed: 2 });
  });
});
