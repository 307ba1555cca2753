import { normalizeSignInCode } from './signIn';

test.each(['12345678', ' 1234 5678\n', '1234-5678', '１２３４５６７８'])(
  '%j is read as its digits',
  (text) => {
    expect(normalizeSignInCode(text)).toBe('12345678');
  },
);
