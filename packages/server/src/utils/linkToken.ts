import { randomBytes } from 'node:crypto';

/** Hexadecimal, because messaging apps leave a closing `-` or `_` out of a link. */
export function linkToken(): string {
  return randomBytes(16).toString('hex');
}
