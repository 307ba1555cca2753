import { parseServerUrl } from './parseServerUrl';

test.each([
  'https://lights.example.com',
  ' lights.example.com ',
  'HTTPS://Lights.Example.com/',
  'https://lights.example.com/console/',
])('reads %j as the origin', (text) => {
  expect(parseServerUrl(text)).toBe('https://lights.example.com');
});

test('allows HTTP only on loopback', () => {
  expect(parseServerUrl('http://localhost:5050')).toBe('http://localhost:5050');
  expect(() => parseServerUrl('http://lights.example.com')).toThrow('must start with https://');
});

test.each(['', 'my lights', 'ftp://lights.example.com'])('rejects %j', (text) => {
  expect(() => parseServerUrl(text)).toThrow('must be a web address');
});
