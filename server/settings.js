import { join } from 'node:path';
import { z } from 'zod';
import { providersSetting } from './features/social/providerSettings.js';
import { SetupError } from './setupError.js';

export const BUNDLED_CITY_FILE = join(import.meta.dirname, 'data/city.json');

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  PORT: z.string().regex(/^\d+$/, 'must be a number').transform(Number).pipe(z.int().max(65535)),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http(s) address' }).overwrite(withoutLastSlash),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' }),
  MAIL_FROM: z.string(),
  SESSION_SECRET: z.string().min(32, 'must have at least 32 characters'),
  CONTACT_EMAIL: z.email({ pattern: z.regexes.html5Email, error: 'must be an e-mail address' }),
  HOST: z.string().default('localhost'),
  APP_URL: z.string().endsWith('/', 'must end with /').default('kinbite://'),
  CITY_FILE: z.string().default(BUNDLED_CITY_FILE),
  DATABASE_CONNECTIONS: z.coerce.number().int().min(2).default(10),
  OIDC_PROVIDERS: providersSetting,
  TRUSTED_PROXIES: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

function withoutLastSlash(url) {
  return url.replace(/\/$/, '');
}

/** Reads every setting, or only the named ones for a command that needs few. */
export function readSettings(env, names = Object.keys(settingsSchema.shape)) {
  const given = Object.fromEntries(names.map((name) => [name, env[name] || undefined]));
  const { data, error } = settingsSchema.pick(Object.fromEntries(names.map((name) => [name, true]))).safeParse(given);
  if (!error) return data;
  const problems = error.issues.map(({ path: [name], message }) => `${name} ${given[name] ? message : 'is missing'}`);
  throw new SetupError(`Check the settings: ${problems.join('; ')}.`);
}
