import path from 'node:path';
import { appIdentitySettings, webUrlSchema } from '@hanekumi/shared';
import { z } from 'zod';
import { providerSettingsSchema } from './adapters/identityProvider';

const origin = webUrlSchema.transform((url) => new URL(url).origin);

const secret = z
  .string()
  .refine(
    (value) => value.length >= 32 && new Set(value).size >= 10,
    'too weak; make one with `openssl rand -hex 32`',
  );

const json = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    return context.addIssue('must be JSON');
  }
});

const fingerprints = z
  .string()
  .transform((text) => text.toUpperCase().split(/\s*,\s*/))
  .pipe(
    z.array(z.string().regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'must be a SHA-256 fingerprint')),
  );

export const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  PUBLIC_URL: origin,
  APP_URL: origin.optional(),
  SIGNING_SECRET: secret,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  MEDIA_DIR: z.string(),
  FFMPEG_PATH: z.string().default('ffmpeg'),
  WEB_DIR: z.string().default(path.join(__dirname, '../../mobile/dist')),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
  OIDC_PROVIDERS: json.pipe(z.array(providerSettingsSchema)).default([]),
  WEATHER_URL: webUrlSchema.optional(),
  MAP_TILE_URL: z
    .string()
    .regex(/^https?:\/\/.*\{z\}/, 'must be a tile address with {z}/{x}/{y}')
    .optional(),
  MAP_TILE_ATTRIBUTION: z.string().default(''),
  ...appIdentitySettings,
  ANDROID_CERT_FINGERPRINTS: fingerprints.optional(),
});

/** `APP_URL` is where the browser build is served, which by default is the server itself. */
export type Settings = z.infer<typeof settingsSchema> & { APP_URL: string };

type Environment = Record<string, string | undefined>;

export class SettingsError extends Error {}

/** Reads some of the settings, for a command that does not need them all. */
export function readSomeSettings<T>(schema: z.ZodType<T>, environment: Environment): T {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(given, {
    error: (issue) => (issue.input === undefined ? 'not set' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new SettingsError(['Fix these settings:', ...problems].join('\n  '));
}

export function readSettings(environment: Environment): Settings {
  const settings = readSomeSettings(settingsSchema, environment);
  return { ...settings, APP_URL: settings.APP_URL ?? settings.PUBLIC_URL };
}
