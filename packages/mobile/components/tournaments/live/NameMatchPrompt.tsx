import { sideLabel, type EntrantNameMatch } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SaveNameMatchAnswer } from '../../../hooks/tournaments/useNameMatchAnswers';
import { useFormat } from '../../../hooks/useFormat';
import { Button, ResponsiveRow, Stack, Text, toast } from '../../ui';
import { BANNER_MARGINS, BANNER_MAX_FONT_SCALE } from './bannerLayout';

interface NameMatchPromptProps extends EntrantNameMatch {
  onAnswer: SaveNameMatchAnswer;
}

/** Asks whether an entry that has the user's name is theirs or a namesake's. */
export function NameMatchPrompt({
  division,
  entrantId,
  onAnswer,
}: NameMatchPromptProps): ReactElement {
  const { t } = useTranslation(['tournaments', 'history', 'common']);
  const { language } = useFormat();
  const details = [division.entrants[entrantId]?.club, division.name].filter(Boolean);
  const textProps = { maxFontSizeMultiplier: BANNER_MAX_FONT_SCALE, numberOfLines: 2 };

  function submitAnswer(isOwn: boolean): void {
    onAnswer(entrantId, isOwn);
    toast.success(t('common:saved'), {
      label: t('common:undo'),
      onPress: () => onAnswer(entrantId, null),
    });
  }

  return (
    <Stack gap="sm" padding="md" rounded="card" background="brandTint" style={BANNER_MARGINS}>
      <Stack gap="none">
        <Text {...textProps} variant="label">
          {t('live.nameMatch')}
        </Text>
        <Text {...textProps} variant="strong">
          {sideLabel(division, { entrantId }, language)}
        </Text>
        <Text {...textProps} variant="small">
          {details.join(' · ')}
        </Text>
      </Stack>
      <ResponsiveRow>
        <Button
          compact
          grow
          variant="outline"
          label={t('history:reject')}
          onPress={() => submitAnswer(false)}
        />
        <Button compact grow label={t('history:confirm')} onPress={() => submitAnswer(true)} />
      </ResponsiveRow>
    </Stack>
  );
}
