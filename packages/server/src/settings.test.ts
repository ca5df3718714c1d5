import { readSettings } from './settings';
import { randomToken } from './utils/secrets';

const environment = {
  DATABASE_URL: 'postgres://hanekumi:hunter2@database.invalid/hanekumi',
  PUBLIC_URL: 'https://hanekumi.invalid',
  SIGNING_SECRET: randomToken(),
  SMTP_URL: 'smtps://mail.invalid',
  MAIL_FROM: 'hanekumi@example.com',
  MEDIA_DIR: 'media',
};

test('the required settings are enough', () => {
  expect(readSettings(environment)).toMatchObject({ PORT: 3000, APP_URL: environment.PUBLIC_URL });
});

test.each(Object.keys(environment))('a missing %s is refused by name', (name) => {
  expect(() => readSettings({ ...environment, [name]: '' })).toThrow(`${name}: not set`);
});

describe.each([
  ['SIGNING_SECRET', 'hunter2'],
  ['SIGNING_SECRET', 'hunter2'.repeat(10)],
  ['DATABASE_URL', 'mysql://hanekumi:hunter2@database.invalid'],
  ['SMTP_URL', 'https://hanekumi:hunter2@mail.invalid'],
  ['OIDC_PROVIDERS', '[{"clientSecret": "hunter2"'],
  ['PORT', '70000'],
])('%s=%s', (name, value) => {
  const readInvalidSettings = () => readSettings({ ...environment, [name]: value });

  test('is refused by name', () => expect(readInvalidSettings).toThrow(`${name}: `));
  test('is not repeated in the message', () => expect(readInvalidSettings).not.toThrow(value));
});
