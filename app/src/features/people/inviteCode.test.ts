import { countBy } from 'es-toolkit';

import { generateInviteCode, INVITE_CODE_ALPHABET, parseInviteCode } from './inviteCode';

test('uniform bytes give every character the same frequency', () => {
  let nextByte = 0;
  const getCyclingBytes = (byteCount) => Uint8Array.from({ length: byteCount }, () => nextByte++);

  const characters = Array.from({ length: 31 * 4 }, () => [
    ...generateInviteCode(getCyclingBytes),
  ]).flat();

  expect(countBy(characters, (character) => character)).toEqual(
    Object.fromEntries([...INVITE_CODE_ALPHABET].map((character) => [character, 32])),
  );
});

test.each([
  ' abcd-2345 ',
  'ABCD 2345\n',
  'abcd–2345',
  'ＡＢＣＤ２３４５',
  '\u200bABCD2345.',
  'Join “Front House” in the Eavelight app. Sign in and use ABCD-2345. It works once.',
])('%j is accepted', (text) => {
  expect(parseInviteCode(text)).toEqual({ code: 'ABCD2345' });
});

test.each([
  ['', 'wrongLength'],
  ['ABCD-234', 'wrongLength'],
  ['ABCD-2345 or WXYZ-6789', 'wrongLength'],
  ['ABCD-2340', 'invalidCharacter'],
  ['ABC/2345', 'invalidCharacter'],
])('%j is rejected with %s', (text, error) => {
  expect(parseInviteCode(text)).toEqual({ error });
});
