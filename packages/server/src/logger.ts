import { DrizzleQueryError } from 'drizzle-orm';
import winston, { type Logger } from 'winston';

export function createLogger(level: 'info' | 'warn' | 'error' = 'info'): Logger {
  return winston.createLogger({
    level,
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [new winston.transports.Console()],
  });
}

/** An error as it may be logged: a failed query's own message lists its values, so it is left out. */
export function loggable(error: unknown): { error: string; query?: string } {
  if (error instanceof DrizzleQueryError) return { ...loggable(error.cause), query: error.query };
  return { error: (error as Error | undefined)?.stack ?? String(error) };
}
