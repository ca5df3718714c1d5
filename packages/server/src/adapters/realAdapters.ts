import type { Adapters } from '../dependencies';
import type { Settings } from '../settings';
import { createSmtpMailer } from './mailer';

export function realAdapters(settings: Settings): Adapters {
  return {
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  };
}
