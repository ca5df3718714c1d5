import { isErrorCode } from '@hanekumi/shared';
import type { z } from 'zod';
import { i18n } from './i18n';

/** A four-digit `limit` has no thousands separator, because it can be a year. */
function formatLimit(limit: number | bigint): string {
  return limit < 10_000 ? String(limit) : limit.toLocaleString('en-US');
}

/** Words a schema's complaint for the person who filled in the form. */
export function issueText(issue: z.core.$ZodRawIssue): string {
  const t = i18n.getFixedT(null, 'system', 'validation');
  if (issue.input == null || issue.input === '') return t('required');
  switch (issue.code) {
    case 'too_big':
      return t(issue.origin === 'string' ? 'tooLong' : 'tooBig', {
        limit: formatLimit(issue.maximum),
      });
    case 'too_small':
      return issue.origin === 'number'
        ? t('tooSmall', { limit: formatLimit(issue.minimum) })
        : t('required');
    case 'invalid_type':
      if (issue.expected === 'int') return t('wholeNumber');
      return t(issue.expected === 'number' ? 'number' : 'invalid');
    case 'invalid_format':
      return t(issue.format === 'email' ? 'email' : 'invalid');
    default:
      return t('invalid');
  }
}

/** A field's error, whose message is a sentence already or the code that a refinement named. */
export function fieldErrorText(error?: { message?: string }): string | undefined {
  const message = error?.message;
  return isErrorCode(message) ? i18n.t(`errors:${message}`) : message;
}
