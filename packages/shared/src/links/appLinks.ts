import { z } from 'zod';

export const APP_SCHEME = 'hanekumi';

/** Path prefixes that the installed app claims. Every other path stays in the browser. */
export const APP_LINK_PATH_PREFIXES = ['/invite/', '/friend', '/events/', '/groups/', '/videos/'];

/** Settings that a phone build and the server must agree on for links to open the app. */
export const appIdentitySettings = {
  APP_ID: z
    .string()
    .regex(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/, 'must be a reverse domain, such as jp.example.club')
    .default('app.hanekumi.club'),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, 'must be 10 capital letters or digits')
    .optional(),
};

/** The URL that opens the route at `path`, which starts with a slash, in the installed app. */
export function buildDeepLink(path: string): string {
  return `${APP_SCHEME}:/${path}`;
}

/**
 * `url`, which has no query, as it is sent to other people. Without this parameter, LINE opens a
 * link in its embedded browser, which has no session and does not pass it to the installed app.
 */
export function buildShareUrl(url: string): string {
  return `${url}?openExternalBrowser=1`;
}
