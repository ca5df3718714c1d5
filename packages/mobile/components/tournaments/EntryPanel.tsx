import {
  canCancelEntry,
  entryStanding,
  playersOfEntry,
  type TournamentEntry,
} from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDrawWords } from '../../hooks/tournaments/useDrawWords';
import { useEntryActions } from '../../hooks/tournaments/useEntryActions';
import { useFormat } from '../../hooks/useFormat';
import { Button, Notice, Row, Stack, Text } from '../ui';
import type { DivisionProps } from './divisionProps';
import { EntryStatusTag } from './EntryStatusTag';

interface EntryPanelProps extends DivisionProps {
  entry: TournamentEntry;
}

export function EntryPanel({ tournament, division, entry }: EntryPanelProps): ReactElement {
  const { t } = useTranslation('tournaments');
  const words = useDrawWords();
  const { feeYen, payableInApp, paymentInstructions } = tournament;
  const fee = useFormat().yen(feeYen ?? 0);
  const { payEntry, cancelEntry, isPaying, isCancelling, paymentOutcome } = useEntryActions(
    entry,
    fee,
  );

  const isCancellable = canCancelEntry(tournament.phase, division);

  const paymentControls = (
    <>
      {paymentOutcome === 'cancelled' && (
        <Notice tone="caution" message={t('entry.payment.cancelled')} />
      )}
      {paymentOutcome === 'failed' && <Notice tone="danger" message={t('entry.payment.failed')} />}
      {payableInApp && (
        <Button
          label={t('entry.pay', { fee })}
          busy={isPaying}
          disabled={isCancelling}
          onPress={payEntry}
        />
      )}
      {paymentInstructions !== '' && (
        <Stack gap="xs" padding="md" background="inset" rounded="field">
          <Text variant="label" tone="secondary">
            {payableInApp ? t('entry.otherWayToPay') : t('entry.howToPay', { fee })}
          </Text>
          <Text selectable>{paymentInstructions}</Text>
        </Stack>
      )}
    </>
  );

  return (
    <>
      <Stack gap="none">
        <Row justify="space-between">
          <Text variant="label" tone="secondary">
            {t('entry.mine')}
          </Text>
          <EntryStatusTag status={entry.status} feeYen={feeYen} />
        </Row>
        <Text variant="strong">{playersOfEntry(entry).join(words.pairJoiner)}</Text>
        {entry.club !== '' && (
          <Text variant="small" tone="secondary">
            {entry.club}
          </Text>
        )}
      </Stack>
      {entryStanding(entry.status, feeYen) === 'unpaid' && paymentControls}
      {!isCancellable && tournament.phase !== 'past' && (
        <Text variant="small" tone="secondary">
          {t('entry.cancelWithOrganiser')}
        </Text>
      )}
      {isCancellable && (
        <Button
          label={t('entry.cancel')}
          variant="dangerText"
          compact
          busy={isCancelling}
          disabled={isPaying}
          onPress={cancelEntry}
        />
      )}
    </>
  );
}
