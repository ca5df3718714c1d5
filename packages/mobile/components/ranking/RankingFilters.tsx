import { ageBracketName, ageBrackets, disciplines, type RankingChoice } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Row, Segments, Select, Stack } from '../ui';

interface RankingFiltersProps {
  seasons: number[];
  choice: RankingChoice;
  onChange: (choice: RankingChoice) => void;
}

export function RankingFilters({ seasons, choice, onChange }: RankingFiltersProps): ReactElement {
  const { t } = useTranslation('ranking');
  const { language } = useFormat();
  return (
    <Stack>
      <Row gap="md" align="flex-end">
        <Select
          grow
          label={t('ageBracket')}
          options={ageBrackets.map((value) => ({ value, label: ageBracketName(value, language) }))}
          value={choice.ageBracket}
          onChange={(ageBracket) => onChange({ ...choice, ageBracket })}
        />
        <Select
          grow
          label={t('season')}
          options={seasons.map((year) => ({ value: year, label: t('seasonName', { year }) }))}
          value={choice.season}
          onChange={(season) => onChange({ ...choice, season })}
        />
      </Row>
      <Segments
        label={t('discipline')}
        options={disciplines.map((value) => ({ value, label: t(`disciplines.${value}`) }))}
        value={choice.discipline}
        onChange={(discipline) => onChange({ ...choice, discipline })}
      />
    </Stack>
  );
}
