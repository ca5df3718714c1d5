import { noticePath, noticeText, type Notice, type NoticeText } from '@hanekumi/shared';
import { router } from 'expo-router';
import { toast } from '../../store/toasts';
import { formats } from '../formats';
import { currentLanguage, i18n } from '../i18n';

export function describeNotice(notice: Notice): NoticeText {
  const language = currentLanguage();
  return noticeText(notice, language, formats[language].dayTime);
}

export function toastNotice(notice: Notice): void {
  toast.info(describeNotice(notice).title, {
    label: i18n.t('notifications:open'),
    onPress: () => router.push(noticePath(notice)),
  });
}
