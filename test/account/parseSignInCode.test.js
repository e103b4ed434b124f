import {parseSignInCode} from '../../src/account/parseSignInCode';

test.each([
  ['a typed digit extends the code', '123', '12', '123'],
  ['a deletion shortens the code', '12345', '123456', '12345'],
  ['a seventh digit is ignored', '1234567', '123456', '123456'],
  ['a pasted code replaces a complete one', '000000123456', '000000', '123456'],
  ['a pasted code replaces a partial one', '12 654-321', '12', '654321'],
  ['other digits in pasted text are ignored', 'Code for cam2@example.com: 123456', '', '123456'],
])('%s', (_name, text, previousCode, expectedCode) => {
  expect(parseSignInCode(text, previousCode)).toBe(expectedCode);
});
