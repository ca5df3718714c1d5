import { noticePath, noticeText, type Language, type Notice } from '@hanekumi/shared';
import type { Mail } from '../../adapters/mailer';

const wording = {
  en: {
    subject: (first: string, more: number): string =>
      `[Hanekumi] ${first}${more ? ` and ${more} more` : ''}`,
    footer: 'Times are Japan time. Choose what is mailed to you:',
  },
  ja: {
    subject: (first: string, more: number): string =>
      `【羽組】${first}${more ? `（ほか${more}件）` : ''}`,
    footer: 'メール通知の設定はこちらから変更できます。',
  },
};

export function noticeMail(
  notices: Notice[],
  language: Language,
  appUrl: string,
): Omit<Mail, 'to'> {
  const clock = new Intl.DateTimeFormat(language, {
    timeZone: 'Asia/Tokyo',
    month: 'short',
    day: 'numeric',
    weekday: 'short',
    hour: 'numeric',
    minute: '2-digit',
  });
  const items = notices.map((notice) => ({
    ...noticeText(notice, language, (instant) => clock.format(new Date(instant))),
    link: appUrl + noticePath(notice),
  }));
  const { subject, footer } = wording[language];
  return {
    subject: subject(items[0]?.title ?? '', items.length - 1),
    text: [
      ...items.map(({ title, body, link }) => `■ ${title}\n${body}\n${link}`),
      `${footer}\n${appUrl}/notification-settings`,
    ].join('\n\n'),
  };
}
