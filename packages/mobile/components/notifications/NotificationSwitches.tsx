import { noticeKinds, type NoticeKind, type NotificationSettings } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/useApiMutation';
import { setCached } from '../../services/api/queries';
import { List, Section, SwitchRow, Text } from '../ui';
import { noticeLooks } from './noticeLooks';

export function NotificationSwitches({ saved }: { saved: NotificationSettings }): ReactElement {
  const { t } = useTranslation('notifications');
  const save = useApiMutation('saveNotificationSettings', {
    onSuccess: (_, { body }) => setCached('getNotificationSettings', undefined, body),
  });
  const shown = save.isPending ? save.variables.body : saved;

  function setKind(kind: NoticeKind, on: boolean): void {
    const others = shown.mutedKinds.filter((muted) => muted !== kind);
    save.mutate({ body: { ...shown, mutedKinds: on ? others : [...others, kind] } });
  }

  return (
    <>
      <List>
        <SwitchRow
          icon="email-outline"
          title={t('mail')}
          subtitle={t('mailHint')}
          checked={shown.mail}
          onChange={(mail) => save.mutate({ body: { ...shown, mail } })}
        />
      </List>
      <Section title={t('tellMe')}>
        <List>
          {noticeKinds.map((kind) => (
            <SwitchRow
              key={kind}
              icon={noticeLooks[kind].icon}
              title={t(`kinds.${kind}`)}
              checked={!shown.mutedKinds.includes(kind)}
              onChange={(on) => setKind(kind, on)}
            />
          ))}
        </List>
        <Text variant="small" tone="faint">
          {t('mutedHint')}
        </Text>
      </Section>
    </>
  );
}
