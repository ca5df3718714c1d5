import { z } from 'zod';

const TOKEN = '[\\w-]{1,64}';
const JOIN_LINK = new RegExp(`://(?:[^/\\s]*/)?(invite|friend)/(${TOKEN})`);

export const linkParamsSchema = z.strictObject({
  token: z.string().regex(new RegExp(`^${TOKEN}$`)),
});

export function joinLinkUrl(appUrl: string, kind: 'invite' | 'friend', token: string): string {
  return `${appUrl}/${kind}/${token}`;
}

/** The app's own route for a link in scanned or pasted text. The link's host is never visited. */
export function joinLinkRoute(text: string): string | null {
  const match = JOIN_LINK.exec(text);
  return match && `/${match[1]}/${match[2]}`;
}
