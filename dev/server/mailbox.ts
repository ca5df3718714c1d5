import type { Mail, Mailer } from '@hanekumi/server/src/adapters/mailer';

export interface Mailbox extends Mailer {
  /** Newest first. */
  mails: Mail[];
}

/** Keeps mail instead of sending it. */
export function createMailbox(onMail?: (mail: Mail) => void): Mailbox {
  const mails: Mail[] = [];
  return {
    mails,
    send(mail) {
      mails.unshift(mail);
      onMail?.(mail);
      return Promise.resolve();
    },
  };
}
