import { mapValues } from 'es-toolkit';
import { expect, test } from 'vitest';

import { ServerConfig } from '../server-config.ts';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'mysql://virage:secret@127.0.0.1:3306/virage',
  MAP_DATA_DIRECTORY: '/var/lib/virage',
  SMTP_URL: 'smtps://127.0.0.1:465',
  MAIL_FROM: 'Virage <no-reply@virage.test>',
  JWT_SECRET: 'x'.repeat(32),
};

const createConfig = (variables) => new ServerConfig({ ...REQUIRED_VARIABLES, ...variables });

test.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is missing or empty', (name) => {
  expect(() => createConfig({ [name]: undefined })).toThrow(`${name} is not set`);
  expect(() => createConfig({ [name]: '' })).toThrow(`${name} is not set`);
});

test.each([
  ['DATABASE_URL', 'postgres://127.0.0.1/virage'],
  ['DATABASE_URL', 'mysql://127.0.0.1:3306'],
  ['MAP_DATA_DIRECTORY', '~/maps'],
  ['SMTP_URL', 'mail.virage.test'],
  ['TRAFFIC_FEED_TOKEN', 'two words'],
  ['JWT_SECRET', 'too-short'],
  ['PORT', 'eighty'],
  ['REDIS_URL', 'http://127.0.0.1'],
  ['TRUST_PROXY', 'nginx'],
  ['CORS_ORIGINS', '*'],
  ['IP_RATE_LIMIT_MULTIPLIER', '-2'],
  ['DISABLED_FEATURES_BY_COUNTRY', 'DE:police'],
  ['CLOSED_BORDERS', 'RU/KZ'],
])('names %s, but not its value, when it is %s', (name, value) => {
  expect(() => createConfig({ [name]: value })).toThrow(`${name} is invalid`);
  expect(() => createConfig({ [name]: value })).not.toThrow(value);
});

test.each([
  ['DATABASE_URL', (password) => `mysql://virage:${password}@127.0.0.1:3306/virage?ssl={}`],
  ['SMTP_URL', (password) => `smtps://no-reply@virage.test:${password}@127.0.0.1:465`],
  ['REDIS_URL', (password) => `redis://default:${password}@127.0.0.1:6379`],
])('%s with a special character in its password asks for percent-encoding', (name, createUrl) => {
  for (const password of [
    '50%off',
    '50%ace',
    'pa#ss',
    'pa/ss',
    'pa?ss',
    '12#4',
    '12/4',
    '12?4',
    'p@s#s',
  ]) {
    expect(() => createConfig({ [name]: createUrl(password) })).toThrow(/percent-encoded/);
    expect(() => createConfig({ [name]: createUrl(encodeURIComponent(password)) })).not.toThrow();
  }
});

test.each(['value ', 'value\r', '"value"', "'value'\r"])(
  'reads %j from an environment file as the bare value',
  (format) => {
    const { JWT_SECRET, ...variables } = {
      ...REQUIRED_VARIABLES,
      MAP_DATA_DIRECTORY: '/var/lib/virage maps',
      TRAFFIC_FEED_TOKEN: 'feed-token',
      TRUST_PROXY: '1',
      PORT: '',
      CLOSED_BORDERS: '',
    };
    const fileVariables = mapValues(variables, (value) => format.replace('value', value));
    expect(createConfig(fileVariables).settings).toEqual(createConfig(variables).settings);
  },
);

test.each([
  ['JWT_SECRET', `"${'x'.repeat(32)}" `],
  ['MAIL_FROM', '"Virage, Paris" <no-reply@virage.test>'],
])('keeps %s as %s', (name, value) => {
  expect(createConfig({ [name]: value }).settings[name]).toBe(value);
});

test('reads lists in any case and with spaces', () => {
  const config = createConfig({
    DISABLED_FEATURES_BY_COUNTRY: 'fr:police, TR:camera,',
    CLOSED_BORDERS: ' kz-ru',
  });
  expect(config.isFeatureDisabled('police', 'FR')).toBe(true);
  expect(config.isFeatureDisabled('camera', 'TR')).toBe(true);
  expect(config.isFeatureDisabled('camera', 'FR')).toBe(false);
  expect(config.isBorderClosed('RU', 'KZ')).toBe(true);
  expect(config.isBorderClosed('RU', 'UA')).toBe(false);
});

test('closes two borders by default, and none when CLOSED_BORDERS is empty', () => {
  expect(createConfig({}).settings.CLOSED_BORDERS).toEqual(['RU-UA', 'BY-UA']);
  expect(createConfig({ CLOSED_BORDERS: '' }).settings.CLOSED_BORDERS).toEqual([]);
});
