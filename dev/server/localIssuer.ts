import {
  createOidcProvider,
  type IdentityProvider,
} from '@hanekumi/server/src/adapters/identityProvider';
import { OAuth2Server, type MutableToken } from 'oauth2-mock-server';

interface LocalIssuer {
  provider: IdentityProvider;
  /** What its ID tokens say of whoever signs in next. */
  claims: Record<string, unknown>;
  server: OAuth2Server;
}

/** An OpenID Connect provider on loopback that signs in one person, asking nothing. */
export async function startLocalIssuer(email: string): Promise<LocalIssuer> {
  const server = new OAuth2Server();
  await server.issuer.keys.generate('ES256');
  await server.start(0, '127.0.0.1');
  server.issuer.url = `http://127.0.0.1:${server.address().port}`;
  const issuer: LocalIssuer = {
    provider: createOidcProvider({
      name: 'Local ID',
      issuer: server.issuer.url,
      clientId: 'hanekumi',
    }),
    claims: { sub: email, email, email_verified: true },
    server,
  };
  server.service.on('beforeTokenSigning', ({ payload }: MutableToken) =>
    Object.assign(payload, issuer.claims),
  );
  return issuer;
}
