import {existsSync} from 'node:fs';
import {fileURLToPath} from 'node:url';

import ipaddr from 'ipaddr.js';
import {z} from 'zod';

import {OperatorError} from './operatorError.js';

const AI_VARIABLES = ['AI_BASE_URL', 'AI_API_KEY', 'AI_MODEL'] as const;

const httpUrlSchema = z.url({protocol: /^https?$/, error: 'must be an http or https URL'});

function createIntegerSchema(min: number, max: number): z.ZodType<number> {
  return z.coerce
    .number<unknown>({error: `must be an integer from ${min} to ${max}`})
    .int()
    .min(min)
    .max(max);
}

function createListSchema(item: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .transform(value => value.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item))
    .default([]);
}

const databaseConfigSchema = z.object({
  DATABASE_URL: z
    .string({error: 'is required'})
    .regex(/^postgres(ql)?:\/\//, 'must have the form postgres://USER:PASSWORD@HOST:5432/DATABASE'),
});

const importConfigSchema = databaseConfigSchema.extend({
  CATALOG_FEED_URL: httpUrlSchema.optional(),
  CATALOG_FEED_KEY: z.string().optional(),
});

const serverConfigSchema = databaseConfigSchema
  .extend({
    PUBLIC_BASE_URL: z
      .string({error: 'is required: the address at which phones reach this server'})
      .pipe(httpUrlSchema.regex(/^[^?#]*$/, 'must have no query or fragment'))
      .transform(url => url.replace(/\/+$/, '')),
    PORT: createIntegerSchema(0, 65_535).default(3000),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, Number.MAX_SAFE_INTEGER).default(600),
    TRUSTED_PROXIES: createListSchema(
      z
        .string()
        .refine(
          value => ipaddr.isValid(value) || (ipaddr.isValidCIDR(value) && !value.endsWith('/0')),
          'must list IP addresses or CIDR ranges other than /0',
        ),
    ),
    AI_BASE_URL: httpUrlSchema.optional(),
    AI_API_KEY: z.string().optional(),
    AI_MODEL: z.string().optional(),
    AI_DAILY_CALL_LIMIT: createIntegerSchema(0, 2 ** 31 - 1).default(5000),
    ANDROID_CERT_FINGERPRINTS: createListSchema(
      z
        .string()
        .toUpperCase()
        .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must list SHA-256 fingerprints as AB:CD:...'),
    ),
    APPLE_TEAM_ID: z
      .string()
      .regex(/^[0-9A-Z]{10}$/, 'must be 10 upper-case letters and digits')
      .optional(),
    APP_STORE_URL: httpUrlSchema.optional(),
    PLAY_STORE_URL: httpUrlSchema.optional(),
  })
  .superRefine((config, context) => {
    const missingVariables = AI_VARIABLES.filter(name => config[name] === undefined);
    for (const name of missingVariables.length < AI_VARIABLES.length ? missingVariables : []) {
      context.addIssue({
        code: 'custom',
        path: [name],
        message: `is required: set all of ${AI_VARIABLES.join(', ')} or none`,
      });
    }
  });

export type ServerConfig = z.infer<typeof serverConfigSchema>;

/** An empty variable counts as unset. The message never repeats a value, which may be a secret. */
function parseEnvironment<Config>(
  schema: z.ZodType<Config>,
  environment: NodeJS.ProcessEnv,
): Config {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (!result.success) {
    const lines = result.error.issues.map(issue => `  ${String(issue.path[0])} ${issue.message}`);
    throw new OperatorError(
      ['Invalid configuration. Set these in the environment or in server/.env:', ...lines].join(
        '\n',
      ),
    );
  }
  return result.data;
}

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseConfigSchema, environment).DATABASE_URL;
}

export function parseImportConfig(
  environment: NodeJS.ProcessEnv,
): z.infer<typeof importConfigSchema> {
  return parseEnvironment(importConfigSchema, environment);
}

export function parseServerConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  return parseEnvironment(serverConfigSchema, environment);
}

/** Adds the variables of a file in server/ to `process.env`, without overriding any that is set. */
export function loadEnvironmentFile(fileName: string): void {
  const path = fileURLToPath(new URL(`../${fileName}`, import.meta.url));
  if (existsSync(path)) {
    process.loadEnvFile(path);
  }
}
