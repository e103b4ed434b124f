import {parseEmail} from '../../src/account/parseEmail';

test.each([
  ' Dana@Example.com\n',
  '“dana@example.com”',
  'Dana Reyes <dana@example.com>',
  'mailto:dana@example.com',
  '\u202Adana@example.com\u202C',
])('reads %j as the plain address', text => {
  expect(parseEmail(text)).toBe('dana@example.com');
});

test.each(['', 'dana', 'dana@example', 'dana@example..com', 'a@example.com, b@example.com'])(
  'rejects %j',
  text => {
    expect(parseEmail(text)).toBeNull();
  },
);
