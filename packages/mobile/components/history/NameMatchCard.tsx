import { affiliationLabel, type MyResult } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Button, Card, ResponsiveRow, Row, Stack, Text } from '../ui';
import { PlacementTag } from './PlacementTag';

interface NameMatchCardProps {
  result: MyResult;
  disabled?: boolean;
  onAnswer: (result: MyResult, confirmed: boolean) => void;
}

/** A result with what tells namesakes apart: the spelling, the club and the partner. */
export function NameMatchCard({ result, disabled, onAnswer }: NameMatchCardProps): ReactElement {
  const { t } = useTranslation('history');
  const format = useFormat();
  const partners = result.partners.join(' / ');
  const clues = [
    affiliationLabel(result, format.language),
    partners && t('withPartner', { names: partners }),
  ];
  return (
    <Card role="group" aria-label={result.tournamentName}>
      <Stack gap="none">
        <Row align="flex-start">
          <Text variant="strong" grow>
            {result.tournamentName}
          </Text>
          <PlacementTag placement={result.placement} />
        </Row>
        <Text variant="small" tone="secondary">
          {format.date(result.date)} · {result.division}
        </Text>
      </Stack>
      <Stack gap="none" padding="md" background="inset" rounded="field">
        <Text variant="caption" tone="secondary">
          {t('listedAs')}
        </Text>
        <Text variant="strong">{result.matchedName}</Text>
        {clues.some(Boolean) && (
          <Text variant="small" tone="secondary">
            {clues.filter(Boolean).join(' · ')}
          </Text>
        )}
      </Stack>
      <ResponsiveRow>
        {result.confirmed === null && (
          <Button
            label={t('reject')}
            variant="outline"
            grow
            disabled={disabled}
            onPress={() => onAnswer(result, false)}
          />
        )}
        <Button
          label={t('confirm')}
          grow
          disabled={disabled}
          onPress={() => onAnswer(result, true)}
        />
      </ResponsiveRow>
    </Card>
  );
}
