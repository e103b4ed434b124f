const {parseConfig} = require('../src/config/parseConfig');

const parseWith = overrides => parseConfig({...process.env, ...overrides});

test('names every missing variable', () => {
  expect(() => parseConfig({})).toThrow(/DATABASE_URL.*SMTP_URL.*MAIL_FROM.*PUBLIC_URL.*PORT/);
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/cueline'],
  ['SMTP_URL', 'localhost:25'],
  ['MAIL_FROM', 'Cueline'],
  ['PUBLIC_URL', 'cueline.example'],
  ['PORT', '70000'],
  ['REDIS_URL', 'localhost'],
  ['HASH_SECRET', 'short'],
])('refuses %s=%s', (name, value) => {
  expect(() => parseWith({[name]: value})).toThrow(name);
});

test('drops a trailing slash from PUBLIC_URL', () => {
  expect(parseWith({PUBLIC_URL: 'https://a.example/'}).publicUrl).toBe('https://a.example');
});

test.each([
  ['', 0],
  ['2', 2],
  ['true', 1],
  ['false', false],
  ['10.0.0.0/8', '10.0.0.0/8'],
])('reads TRUST_PROXY="%s" as %j', (value, expected) => {
  expect(parseWith({TRUST_PROXY: value}).trustProxy).toBe(expected);
});
