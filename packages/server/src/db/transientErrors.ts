import { DrizzleQueryError } from 'drizzle-orm';
import type { DatabaseError } from 'pg';

/** Connection exception, deadlock, insufficient resources, shutdown, and read-only standby. */
const TRANSIENT_SQLSTATE = /^(08...|40...|53...|57...|25006)$/;
const SOCKET_ERROR_CODE = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)$/;
/** node-postgres gives these errors no code. */
const DRIVER_MESSAGE =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

/** Whether `error` is due to the database's state, so that the same request may succeed later. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (error instanceof DrizzleQueryError) return isTransientDatabaseError(error.cause);
  const {
    code = '',
    severity,
    syscall,
    message,
  } = (error ?? {}) as NodeJS.ErrnoException & DatabaseError;
  return (
    severity === 'FATAL' ||
    syscall === 'connect' ||
    TRANSIENT_SQLSTATE.test(code) ||
    SOCKET_ERROR_CODE.test(code) ||
    DRIVER_MESSAGE.test(message)
  );
}
