import { webUrlSchema } from '@hanekumi/shared';
import { createRemoteJWKSet, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

export const providerSettingsSchema = z.strictObject({
  name: z.string().min(1),
  issuer: webUrlSchema,
  clientId: z.string().min(1),
  clientSecret: z.string().min(1).optional(),
});
type ProviderSettings = z.infer<typeof providerSettingsSchema>;

interface Authorization {
  code: string;
  codeVerifier: string;
  nonce: string;
  redirectUri: string;
}

export interface Identity {
  subject: string;
  verifiedEmail?: string;
}

export interface IdentityProvider extends Omit<ProviderSettings, 'clientSecret'> {
  authorizationEndpoint(): Promise<string>;
  /** Rejects unless the provider vouches for this very sign-in. */
  identify(authorization: Authorization): Promise<Identity>;
}

const discoverySchema = z.object({
  authorization_endpoint: webUrlSchema,
  token_endpoint: webUrlSchema,
  jwks_uri: webUrlSchema,
});
type Discovery = z.infer<typeof discoverySchema> & { keys: JWTVerifyGetKey };

async function fetchJson<T>(schema: z.ZodType<T>, url: string, init?: RequestInit): Promise<T> {
  const response = await fetch(url, { ...init, signal: AbortSignal.timeout(5000) });
  if (!response.ok) throw new Error(`${url} answered ${response.status}`);
  return schema.parse(await response.json());
}

export function createOidcProvider({
  clientSecret,
  ...provider
}: ProviderSettings): IdentityProvider {
  const { issuer, clientId } = provider;
  let discovered: Discovery | undefined;

  async function discover(): Promise<Discovery> {
    if (discovered) return discovered;
    const found = await fetchJson(
      discoverySchema,
      `${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`,
    );
    return (discovered = { ...found, keys: createRemoteJWKSet(new URL(found.jwks_uri)) });
  }

  return {
    ...provider,
    authorizationEndpoint: async () => (await discover()).authorization_endpoint,

    async identify({ code, codeVerifier, nonce, redirectUri }) {
      const { token_endpoint, keys } = await discover();
      const tokens = await fetchJson(z.object({ id_token: z.string() }), token_endpoint, {
        method: 'POST',
        body: new URLSearchParams({
          grant_type: 'authorization_code',
          code,
          code_verifier: codeVerifier,
          redirect_uri: redirectUri,
          client_id: clientId,
          ...(clientSecret && { client_secret: clientSecret }),
        }),
      });
      // OpenID Connect lets a provider sign with the client secret instead of a published key.
      const key: JWTVerifyGetKey = (header, token) =>
        header.alg === 'HS256' && clientSecret ? Buffer.from(clientSecret) : keys(header, token);
      const { payload } = await jwtVerify<{ sub: string; email?: string }>(tokens.id_token, key, {
        issuer,
        audience: clientId,
        requiredClaims: ['sub', 'exp'],
      });
      if (payload.nonce !== nonce) throw new Error('The ID token belongs to another sign-in');
      return {
        subject: payload.sub,
        verifiedEmail: payload.email_verified === true ? payload.email : undefined,
      };
    },
  };
}
