import { resolve } from 'node:path';

import { COUNTRY_CODES, type CountryCode } from '@virage/contracts';
import { attempt, mapValues } from 'es-toolkit';
import { z } from 'zod';

import { OperatorError } from '../common/operator-error.ts';

const COUNTRY_FEATURES = ['police', 'camera', 'traffic'] as const;
export type CountryFeature = (typeof COUNTRY_FEATURES)[number];

const COUNTRY_PATTERN = `(${COUNTRY_CODES.join('|')})`;

function createListSchema(itemSchema: z.ZodType<string, string>, defaultText = '') {
  return z
    .string()
    .default(defaultText)
    .transform((text) =>
      text
        .split(',')
        .map((item) => item.trim())
        .filter(Boolean),
    )
    .pipe(z.array(itemSchema));
}

/** An unencoded "/", "?" or "#" in a password ends the URL's authority before its "@". */
function hasEncodedCredentials(url: string): boolean {
  const { username, password, pathname, searchParams, hash } = new URL(url);
  const [decodingError] = attempt(() => decodeURIComponent(`${username}:${password}`));
  return !decodingError && ![pathname, ...searchParams.keys(), hash].join().includes('@');
}

function createUrlSchema(protocol: RegExp, example: string) {
  const error = `expected a URL such as ${example}, with special characters percent-encoded`;
  return z
    .url({ protocol, error, abort: true })
    .refine(hasEncodedCredentials, { error, abort: true });
}

const bearerTokenSchema = z.string().regex(/^\S+$/, 'expected no whitespace').optional();

export const databaseSettingsSchema = z.object({
  DATABASE_URL: createUrlSchema(/^mysql$/, 'mysql://user:password@host:3306/virage').regex(
    /\/\/[^/]+\/[^/?]+/,
    'expected a database name after the host',
  ),
});

export const mapSettingsSchema = databaseSettingsSchema.extend({
  MAP_DATA_DIRECTORY: z
    .string('expected a directory path')
    .regex(/^[^~]/, 'expected a path without "~", which only a shell expands')
    .transform((path) => resolve(path)),
});

const serverSettingsSchema = mapSettingsSchema.extend({
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@host:465'),
  MAIL_FROM: z.string('expected an email address').includes('@', 'expected an email address'),
  JWT_SECRET: z.string('expected 32 characters or more').min(32),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  REDIS_URL: createUrlSchema(/^rediss?$/, 'redis://host:6379').optional(),
  TRAFFIC_FEED_TOKEN: bearerTokenSchema,
  METRICS_TOKEN: bearerTokenSchema,
  TRUST_PROXY: z
    .union(
      [
        z.string().regex(/^\d+$/).transform(Number),
        z.stringbool({ truthy: ['true'], falsy: ['false'] }),
        createListSchema(
          z.union([
            z.enum(['loopback', 'linklocal', 'uniquelocal']),
            z.ipv4(),
            z.ipv6(),
            z.cidrv4(),
            z.cidrv6(),
          ]),
        ),
      ],
      'expected a proxy count, or a list of addresses, subnets or "loopback"',
    )
    .default(false),
  CORS_ORIGINS: createListSchema(
    z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin),
  ),
  IP_RATE_LIMIT_MULTIPLIER: z.coerce.number().positive().default(1),
  DISABLED_FEATURES_BY_COUNTRY: createListSchema(
    z
      .string()
      .toUpperCase()
      .regex(
        new RegExp(`^${COUNTRY_PATTERN}:(${COUNTRY_FEATURES.join('|')})$`, 'i'),
        'expected entries such as FR:police, TR:camera or UA:traffic',
      ),
  ),
  CLOSED_BORDERS: createListSchema(
    z
      .string()
      .toUpperCase()
      .regex(
        new RegExp(`^${COUNTRY_PATTERN}-${COUNTRY_PATTERN}$`),
        'expected entries such as RU-UA',
      ),
    'RU-UA,BY-UA',
  ),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

type Environment = Record<string, string | undefined>;

/** `docker run --env-file` passes quotes and trailing spaces on, and a shell passes on a CR. */
function unquoteValue(value: string | undefined): string | undefined {
  return value?.trim().replace(/^(["'])(.*)\1$/, '$2');
}

/** An empty variable counts as unset, except that an empty `CLOSED_BORDERS` opens every border. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  // Every byte of `JWT_SECRET` is part of the key that has signed the users' tokens.
  const values = mapValues(environment, (value, name) =>
    name === 'JWT_SECRET' ? value : unquoteValue(value),
  );
  const variables = Object.entries(values).filter(
    ([name, value]) => value !== '' || name === 'CLOSED_BORDERS',
  );
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} is ${values[name] ? 'invalid' : 'not set'}: ${message}`;
  });
  throw new OperatorError(problems.join('\n'));
}

/** The validated environment variables of the server, and its injection token. */
export class ServerConfig {
  readonly settings: z.output<typeof serverSettingsSchema>;

  constructor(environment: Environment) {
    this.settings = parseSettings(serverSettingsSchema, environment);
  }

  isFeatureDisabled(feature: CountryFeature, countryCode: CountryCode | undefined): boolean {
    return this.settings.DISABLED_FEATURES_BY_COUNTRY.includes(
      `${countryCode}:${feature}`.toUpperCase(),
    );
  }

  isBorderClosed(first: CountryCode, second: CountryCode): boolean {
    const borders = this.settings.CLOSED_BORDERS;
    return borders.includes(`${first}-${second}`) || borders.includes(`${second}-${first}`);
  }
}
