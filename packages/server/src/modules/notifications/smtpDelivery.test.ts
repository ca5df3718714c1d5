import { addEvent } from '@hanekumi/test/api/addEvent';
import { createSmtpServer } from '@hanekumi/test/api/smtpServer';
import { useTestServer } from '@hanekumi/test/api/testServer';
import { twoClubs } from '@hanekumi/test/api/twoClubs';
import { createSmtpMailer } from '../../adapters/mailer';

const server = useTestServer();
const smtp = createSmtpServer();

beforeAll(async () => {
  await smtp.start();
  server.dependencies.mailer = createSmtpMailer(smtp.getUrl(), 'Hanekumi <club@example.com>');
  // The outage tests log their expected connection errors.
  server.dependencies.logger.silent = true;
});
afterAll(() => smtp.stop());

async function runDuringOutage(action) {
  await smtp.stop();
  try {
    return await action();
  } finally {
    await smtp.start();
  }
}

test('a code delivered over SMTP signs in', async () => {
  const email = 'newcomer@example.com';
  await server.apiAs().requestSignInCode({ body: { email, language: 'en' } });

  const [code] = /\d{6}/.exec(smtp.getMessagesTo(email)[0].body);
  const session = await server.apiAs().createSession({ body: { email, code } });
  expect(session.account.email).toBe(email);
});

test('requesting a code during an SMTP outage fails with mail_failed', async () => {
  const body = { email: 'outage@example.com' };
  const request = runDuringOutage(() => server.apiAs().requestSignInCode({ body }));
  await expect(request).rejects.toMatchObject({ code: 'mail_failed' });
});

test('an event is saved during an SMTP outage, and mailed once afterwards', async () => {
  const { owner, member, group } = await twoClubs(server);
  const event = await runDuringOutage(async () => {
    const savedEvent = await addEvent(owner, group);
    await server.runJobs({ minutes: 10 });
    return savedEvent;
  });
  expect(smtp.getMessagesTo(member.email)).toEqual([]);

  await server.runJobs({ minutes: 10 });
  expect(smtp.getMessagesTo(member.email)).toMatchObject([
    { body: expect.stringContaining(`${server.url}/events/${event.id}`) },
  ]);
});

test('a line break in an event title adds no header or recipient', async () => {
  const { owner, member, group } = await twoClubs(server);
  await addEvent(owner, group, { title: 'Practice\r\nBcc: other@example.com' });
  await server.runJobs({ minutes: 10 });

  expect(smtp.getMessagesTo(member.email)).toEqual([
    {
      recipients: [member.email],
      headers: expect.not.stringContaining('other@example.com'),
      body: expect.stringContaining('Bcc: other@example.com'),
    },
  ]);
});
