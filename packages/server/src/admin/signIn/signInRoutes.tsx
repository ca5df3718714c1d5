import { ApiError, contract, emailSchema, signInCodeSchema } from '@hanekumi/shared';
import express, { type Request, type RequestHandler } from 'express';
import { z } from 'zod';
import type { Database } from '../../db/connection';
import type { Dependencies } from '../../dependencies';
import type { Caller } from '../../http/router';
import { findSession, revokeSession } from '../../modules/accounts/sessions.service';
import { sendSignInCode, signInWithCode } from '../../modules/accounts/signInCodes.service';
import { getIpLimitKey, spendLimit } from '../../modules/limits/limits.service';
import { findOperatorEmail } from '../../modules/operators/operators.service';
import { hashToken } from '../../utils/secrets';
import { consoleRequest } from '../consoleRequest';
import { readCookie, type ConsoleCookies } from '../cookies';
import { readForm } from '../readForm';
import { redirect } from '../replies';
import type { SendReply } from '../sendReply';
import { CodePage, EmailPage, SIGN_IN_PATH } from './SignInPages';
import { signInTexts } from './signInTexts';

/** The first step posts no code. A malformed code is simply a wrong one. */
const signInSchema = z.object({ email: emailSchema, code: z.string().optional() });

async function sessionOf(db: Database, request: Request): Promise<Caller | undefined> {
  const token = readCookie(request, 'session');
  return token ? findSession(db, token) : undefined;
}

/** The role is read on every request, so revoking it takes effect at once. */
export function requireOperator(db: Database): RequestHandler {
  return async (request, response, next) => {
    const session = await sessionOf(db, request);
    response.locals.operatorEmail = session && (await findOperatorEmail(db, session.userId));
    if (response.locals.operatorEmail) next();
    else response.redirect(303, SIGN_IN_PATH);
  };
}

/** Only someone who has proved an address learns whether it is an operator's. */
async function openOperatorSession(
  dependencies: Dependencies,
  email: string,
  typedCode: string,
): Promise<string> {
  const code = signInCodeSchema.catch('').parse(typedCode);
  const { token, account } = await signInWithCode(dependencies, email, code);
  if (await findOperatorEmail(dependencies.db, account.id)) return token;
  await revokeSession(dependencies.db, hashToken(token));
  throw new ApiError('forbidden');
}

export function signInRoutes(
  dependencies: Dependencies,
  cookies: ConsoleCookies,
  send: SendReply,
): express.Router {
  const { db } = dependencies;
  const checkCsrf = cookies.csrf.doubleCsrfProtection;
  const router = express.Router();

  router.get(SIGN_IN_PATH, (_request, response) => send(response, <EmailPage />));

  router.post(SIGN_IN_PATH, checkCsrf, async (request, response) => {
    const { body, language } = consoleRequest(dependencies, request);
    const { data, form } = readForm(signInSchema, { body, language });
    if (form) return send(response, <EmailPage form={form} />);

    const { email, code } = data;
    try {
      const limitKey = `console-sign-in:${getIpLimitKey(request.ip)}`;
      await spendLimit(db, limitKey, contract.requestSignInCode.limit);
      if (code) {
        cookies.set(response, 'session', await openOperatorSession(dependencies, email, code));
        return send(response, redirect('/admin'));
      }
      await sendSignInCode(dependencies, email, language);
      send(response, <CodePage email={email} />);
    } catch (error) {
      const refusal = error instanceof ApiError && signInTexts[language].refusals[error.code];
      if (!refusal) throw error;
      const refused = { values: { email }, errors: { '': refusal } };
      send(
        response,
        code ? <CodePage email={email} form={refused} /> : <EmailPage form={refused} />,
      );
    }
  });

  router.post('/admin/sign-out', checkCsrf, async (request, response) => {
    const session = await sessionOf(db, request);
    if (session) await revokeSession(db, session.tokenHash);
    cookies.clear(response, 'session');
    send(response, redirect(SIGN_IN_PATH));
  });

  return router;
}
