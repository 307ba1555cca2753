/** Omits 0, 1, I, L and O, which look alike. */
export const INVITE_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const INVITE_CODE_LENGTH = 8;
/** Bytes from this value up are discarded, because they would cause modulo bias. */
const BYTE_LIMIT = 256 - (256 % INVITE_CODE_ALPHABET.length);
const SEPARATOR_PATTERN = /[\s\p{Pd}\p{Cf}."“”]/gu;
const FORMATTED_CODE_PATTERN = new RegExp(
  `\\b[${INVITE_CODE_ALPHABET}]{4}-[${INVITE_CODE_ALPHABET}]{4}\\b`,
  'g',
);

export type ParsedInviteCode = { code: string } | { error: 'wrongLength' | 'invalidCharacter' };

export function generateInviteCode(getRandomBytes: (byteCount: number) => Uint8Array): string {
  const bytes: number[] = [];
  while (bytes.length < INVITE_CODE_LENGTH) {
    const candidates = getRandomBytes(INVITE_CODE_LENGTH - bytes.length);
    bytes.push(...candidates.filter((byte) => byte < BYTE_LIMIT));
  }
  return bytes.map((byte) => INVITE_CODE_ALPHABET[byte % INVITE_CODE_ALPHABET.length]).join('');
}

/** `text` is a code in any letter case and spacing, or a pasted message that contains one code. */
export function parseInviteCode(text: string): ParsedInviteCode {
  const embeddedCodes = text.match(FORMATTED_CODE_PATTERN);
  const codeText = embeddedCodes?.length === 1 ? embeddedCodes[0] : text;
  const code = codeText.normalize('NFKC').replace(SEPARATOR_PATTERN, '').toUpperCase();
  if (code.length !== INVITE_CODE_LENGTH) return { error: 'wrongLength' };
  const isInAlphabet = [...code].every((character) => INVITE_CODE_ALPHABET.includes(character));
  return isInAlphabet ? { code } : { error: 'invalidCharacter' };
}
