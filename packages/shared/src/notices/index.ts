import type { Language } from '../api/fields';
import type { ChangedField, Notice } from '../contract/notifications';
import { noticeWording } from './wording';

export interface NoticeText {
  title: string;
  body: string;
}

export function formatChangedFields(fields: ChangedField[], language: Language): string {
  const { fieldNames, listSeparator } = noticeWording[language];
  return fields.map((field) => fieldNames[field]).join(listSeparator);
}

/** The one wording of a notice, for the inbox, the phone's alert and the mail. */
export function noticeText(
  notice: Notice,
  language: Language,
  formatInstant: (instant: string) => string,
): NoticeText {
  const words = noticeWording[language];
  const title = words.titles[notice.kind];
  if ('eventId' in notice) {
    const { count = 1, changedFields, promotedNames } = notice;
    const when = formatInstant(notice.start) + (count > 1 ? words.andMore(count - 1) : '');
    const lines = [`${when} · ${notice.title}`, notice.groupName];
    if (changedFields) lines.push(words.listChanges(formatChangedFields(changedFields, language)));
    if (promotedNames) lines.push(promotedNames.join(words.listSeparator));
    return { title, body: lines.join('\n') };
  }
  if ('videoJobId' in notice) return { title, body: words[notice.kind] };
  return { title, body: 'name' in notice ? notice.name : notice.groupName };
}

/** The screen that a notice opens. */
export function noticePath(notice: Notice): string {
  if ('eventId' in notice) return `/events/${notice.eventId}`;
  if ('videoJobId' in notice) return `/videos/${notice.videoJobId}`;
  if (notice.kind === 'friend_request') return '/friends';
  if (notice.kind === 'chat_message') return `/groups/${notice.groupId}?tab=chat`;
  return `/groups/${notice.groupId}${notice.kind === 'message_reported' ? '/reports' : ''}`;
}
