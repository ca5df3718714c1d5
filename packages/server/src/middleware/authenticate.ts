import { ApiError } from '@hanekumi/shared';
import type { Request } from 'express';
import type { Database } from '../db/connection';
import type { Caller } from '../http/router';
import { findSession } from '../modules/accounts/sessions.service';

export async function authenticate(db: Database, request: Request): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const caller = token && (await findSession(db, token));
  if (!caller) throw new ApiError('unauthorized');
  return caller;
}
