import { appIdentitySettings } from '@hanekumi/shared/src/links/appLinks';
import { z } from 'zod';

const origin = z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin);

const buildSettingsSchema = z.object({
  ...appIdentitySettings,
  SERVER_URL: origin.optional(),
  APP_URL: origin.optional(),
  BUILD_NUMBER: z.coerce.number().int().positive().default(1),
  ANDROID_MAPS_API_KEY: z.string().optional(),
});

export type BuildSettings = z.infer<typeof buildSettingsSchema>;

/** An empty variable counts as unset. */
export function readBuildSettings(environment: Record<string, string | undefined>): BuildSettings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = buildSettingsSchema.safeParse(variables);
  if (!result.success) throw new Error(`Invalid build settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}
