import { doubleCsrf, type DoubleCsrfUtilities } from 'csrf-csrf';
import type { CookieOptions, Request, Response } from 'express';
import { z } from 'zod';
import type { Settings } from '../settings';

const DAY_MS = 24 * 60 * 60 * 1000;

const lifetimes = { session: 7 * DAY_MS, language: 365 * DAY_MS, notice: 60_000 };
type CookieName = keyof typeof lifetimes;

/** `Max-Age` binds only the browser. The signed `expiresAt` also ends a copy of the cookie. */
const cookieSchema = z.object({ value: z.string(), expiresAt: z.number() });

export interface ConsoleCookies {
  set(response: Response, name: CookieName, value: string): void;
  clear(response: Response, name: CookieName): void;
  csrf: DoubleCsrfUtilities;
}

export function readCookie(request: Request, name: CookieName): string | undefined {
  const signedCookies = request.signedCookies as Record<string, unknown>;
  const { data: cookie } = cookieSchema.safeParse(signedCookies[`console_${name}`]);
  return cookie && cookie.expiresAt > Date.now() ? cookie.value : undefined;
}

/** Cookies are signed, so a token from an operator's phone does not open the console. */
export function consoleCookies({ PUBLIC_URL, SIGNING_SECRET }: Settings): ConsoleCookies {
  const options = {
    path: '/admin',
    httpOnly: true,
    sameSite: 'lax',
    secure: PUBLIC_URL.startsWith('https:'),
  } satisfies CookieOptions;
  return {
    set(response, name, value) {
      const maxAge = lifetimes[name];
      const cookie = { value, expiresAt: Date.now() + maxAge };
      response.cookie(`console_${name}`, cookie, { ...options, signed: true, maxAge });
    },
    clear(response, name) {
      response.clearCookie(`console_${name}`, options);
    },
    csrf: doubleCsrf({
      cookieName: 'console_csrf',
      cookieOptions: options,
      getSecret: () => SIGNING_SECRET,
      getSessionIdentifier: (request) => readCookie(request, 'session') ?? '',
      getCsrfTokenFromRequest: ({ body }) =>
        (body as { csrfToken?: string } | undefined)?.csrfToken,
    }),
  };
}
