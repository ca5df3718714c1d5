import { timingSafeEqual } from 'node:crypto';
import { API_PREFIX, ApiError } from '@hanekumi/shared';
import { z } from 'zod';
import type { Settings } from '../../settings';
import { keyedHash } from '../../utils/secrets';

export const VIDEO_FILES_PATH = `${API_PREFIX}/video-files`;

const grantSchema = z.object({
  jobId: z.string(),
  file: z.string(),
  expires: z.coerce.number(),
  signature: z.string().regex(/^[\w-]{43}$/),
});

/** Access to one file of one job until a time, in milliseconds. */
type Grant = Omit<z.infer<typeof grantSchema>, 'signature'>;

const sign = (settings: Settings, { jobId, file, expires }: Grant): string =>
  keyedHash(settings.SIGNING_SECRET, JSON.stringify(['video-file', jobId, file, expires]));

export function signedUrl(settings: Settings, grant: Grant): string {
  const query = `expires=${grant.expires}&signature=${sign(settings, grant)}`;
  return `${settings.PUBLIC_URL}${VIDEO_FILES_PATH}/${grant.jobId}/${grant.file}?${query}`;
}

/** Refuses an address's parts unless this server signed them and they are still good. */
export function verifyGrant(settings: Settings, parts: unknown): Grant {
  const grant = grantSchema.safeParse(parts).data;
  const valid =
    grant &&
    grant.expires > Date.now() &&
    timingSafeEqual(Buffer.from(grant.signature), Buffer.from(sign(settings, grant)));
  if (!valid) throw new ApiError('forbidden');
  return grant;
}
