import { writeUint } from '../bytes';

export const NonceType = { network: 0, application: 1, device: 2, proxy: 3 } as const;

/**
 * The layout that the four nonce types share (Mesh Protocol 1.1, section 3.9.5). `flags` is the
 * second byte. Pass 0 for `flags` or `dst` where the type has padding.
 */
export function createNonce(
  type: number,
  flags: number,
  dst: number,
  { seq, src, ivIndex }: { seq: number; src: number; ivIndex: number },
): Uint8Array {
  const nonce = new Uint8Array(13);
  nonce[0] = type;
  nonce[1] = flags;
  writeUint(nonce, 2, 3, seq);
  writeUint(nonce, 5, 2, src);
  writeUint(nonce, 7, 2, dst);
  writeUint(nonce, 9, 4, ivIndex);
  return nonce;
}
