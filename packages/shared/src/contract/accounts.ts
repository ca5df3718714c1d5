import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import {
  emailSchema,
  genderSchema,
  idSchema,
  languageSchema,
  levelSchema,
  requiredTextSchema,
  textSchema,
} from '../api/fields';
import { prefectureSchema } from '../japan';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_MINUTES = 10;

export const displayNameSchema = requiredTextSchema(40);

/** What other people see of a user. */
export const personSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  gender: genderSchema,
  level: levelSchema,
});
export type Person = z.infer<typeof personSchema>;

export const profileSchema = z.strictObject({
  displayName: displayNameSchema,
  gender: genderSchema,
  level: levelSchema,
  birthYear: z.int().min(1900).max(2100).nullable().default(null),
  region: prefectureSchema.nullable().default(null),
  /** The name as it stands on result sheets, where the display name is a nickname. */
  resultName: textSchema(40).default(''),
});
export type Profile = z.infer<typeof profileSchema>;

/** `displayName` is empty until the first profile is saved. */
const accountSchema = z.object({
  ...profileSchema.shape,
  ...personSchema.shape,
  email: z.string().nullable(),
  language: languageSchema,
});
export type Account = z.infer<typeof accountSchema>;

export const signInCodeSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), { error: 'code_malformed' });

const sessionSchema = z.object({ token: z.string(), account: accountSchema });
export type Session = z.infer<typeof sessionSchema>;

const signInProviderSchema = z.object({
  name: z.string(),
  issuer: z.string(),
  clientId: z.string(),
  authorizationEndpoint: z.string(),
  redirectUri: z.string(),
});
export type SignInProvider = z.infer<typeof signInProviderSchema>;

const emailProofSchema = z.strictObject({
  method: z.literal('email').optional(),
  email: emailSchema,
  code: signInCodeSchema,
});

const socialProofSchema = z.strictObject({
  method: z.literal('social'),
  issuer: z.string().max(2000),
  code: z.string().min(1).max(4000),
  codeVerifier: z.string().min(43).max(128),
  nonce: z.string().min(16).max(128),
});
export type SocialProof = z.infer<typeof socialProofSchema>;

export const accountEndpoints = {
  listSignInProviders: endpoint({
    method: 'GET',
    path: '/auth/providers',
    access: 'public',
    response: z.array(signInProviderSchema),
  }),
  requestSignInCode: endpoint({
    method: 'POST',
    path: '/auth/codes',
    access: 'public',
    body: z.strictObject({ email: emailSchema, language: languageSchema.default('ja') }),
    // Loose, because a whole gym shares one address. The tight limit is per e-mail address.
    limit: { calls: 300, seconds: 900 },
  }),
  createSession: endpoint({
    method: 'POST',
    path: '/auth/session',
    access: 'public',
    body: z.discriminatedUnion('method', [emailProofSchema, socialProofSchema]),
    response: sessionSchema,
    limit: { calls: 600, seconds: 900 },
  }),
  deleteSession: endpoint({ method: 'DELETE', path: '/auth/session', access: 'user' }),
  getAccount: endpoint({ method: 'GET', path: '/me', access: 'user', response: accountSchema }),
  saveProfile: endpoint({
    method: 'PUT',
    path: '/me/profile',
    access: 'user',
    body: profileSchema,
    response: accountSchema,
    queued: true,
  }),
  saveLanguage: endpoint({
    method: 'PUT',
    path: '/me/language',
    access: 'user',
    body: z.strictObject({ language: languageSchema }),
  }),
};

export const accountErrors = {
  code_malformed: { status: 400, message: 'A sign-in code has 6 digits' },
  code_wrong: { status: 400, message: 'That code is not right' },
  code_expired: { status: 400, message: 'That code has expired; ask for a new one' },
  social_sign_in_failed: { status: 400, message: 'The provider did not confirm the sign-in' },
  mail_failed: { status: 503, message: 'The e-mail could not be sent' },
};
