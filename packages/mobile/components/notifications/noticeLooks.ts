import type { NoticeKind } from '@hanekumi/shared';
import type { Tone } from '../../constants/palettes';
import type { IconName } from '../ui';

export const noticeLooks: Record<NoticeKind, { icon: IconName; tone: Tone }> = {
  event_created: { icon: 'calendar-plus', tone: 'brand' },
  event_changed: { icon: 'calendar-edit', tone: 'caution' },
  event_cancelled: { icon: 'calendar-remove', tone: 'danger' },
  waitlist_promoted: { icon: 'account-check-outline', tone: 'good' },
  roster_promoted: { icon: 'account-check-outline', tone: 'good' },
  answer_reminder: { icon: 'clock-alert-outline', tone: 'caution' },
  video_done: { icon: 'movie-check-outline', tone: 'good' },
  video_failed: { icon: 'movie-remove-outline', tone: 'danger' },
  friend_request: { icon: 'account-plus-outline', tone: 'brand' },
  added_to_group: { icon: 'account-group-outline', tone: 'brand' },
  chat_message: { icon: 'message-text-outline', tone: 'brand' },
  message_reported: { icon: 'flag-outline', tone: 'danger' },
};
