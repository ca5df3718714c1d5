import { createServer, type Server } from 'node:http';
import type { Mail } from '@hanekumi/server/src/adapters/mailer';
import type { Mailbox } from './mailbox';

export function formatMail({ to, subject, text }: Mail): string {
  return `To: ${to}\nSubject: ${subject}\n\n${text}\n${'─'.repeat(60)}`;
}

/** Shows the mailbox as plain text that refreshes itself. */
export function mailboxPage({ mails }: Mailbox): Server {
  return createServer((_request, response) => {
    response.writeHead(200, { 'Content-Type': 'text/plain; charset=utf-8', Refresh: '5' });
    response.end(mails.map(formatMail).join('\n') || 'No mail yet.');
  });
}
