import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { discardWrite, retryWrite } from '../../services/outbox/outbox';
import type { QueuedWrite } from '../../store/outbox';
import { Button, Card, confirm, Row, Tag, Text } from '../ui';

export function QueuedWriteCard({ write }: { write: QueuedWrite }): ReactElement {
  const { t } = useTranslation(['system', 'common', 'errors']);
  const { id, label, href, refusal } = write;

  async function discard(): Promise<void> {
    const question = {
      title: t('unsent.discardQuestion'),
      message: label,
      confirmLabel: t('common:discard'),
    };
    if (await confirm({ ...question, destructive: true })) await discardWrite(id);
  }

  return (
    <Card gap="sm">
      <Row>
        <Text variant="strong" grow>
          {label}
        </Text>
        <Tag
          label={t(refusal ? 'unsent.refused' : 'unsent.waiting')}
          tone={refusal ? 'danger' : 'caution'}
        />
      </Row>
      <Text variant="small" tone="secondary">
        {refusal ? t(`errors:${refusal.code}`) : t('unsent.waitingHint')}
      </Text>
      {refusal && (
        <Row wrap>
          {href ? (
            <Button compact label={t('unsent.fix')} onPress={() => router.push(href)} />
          ) : null}
          <Button
            compact
            variant="outline"
            label={t('common:retry')}
            onPress={() => retryWrite(id)}
          />
          <Button compact variant="dangerText" label={t('common:discard')} onPress={discard} />
        </Row>
      )}
    </Card>
  );
}
