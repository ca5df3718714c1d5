import {
  MAX_TOURNAMENT_NAME_LENGTH,
  playKindSchema,
  prefectureName,
  prefectures,
} from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDrawWords } from '../../hooks/tournaments/useDrawWords';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { listSearchMonths, type SearchFilters } from '../../services/tournaments/searchFilters';
import { ChipGroup, ResponsiveRow, SearchField, Select, Stack } from '../ui';

export interface TournamentFiltersProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

export function TournamentFilters({ filters, onChange }: TournamentFiltersProps): ReactElement {
  const { t } = useTranslation(['tournaments', 'common']);
  const format = useFormat();
  const words = useDrawWords();
  const months = listSearchMonths(useToday());
  const regionOptions = [
    { value: null, label: t('search.anyRegion') },
    ...prefectures.map((value) => ({ value, label: prefectureName(value, format.language) })),
  ];
  const monthOptions = [
    { value: null, label: t('search.upcoming') },
    ...months.map((value) => ({ value, label: format.month(value) })),
  ];
  const kindOptions = [
    { value: null, label: t('common:all') },
    ...playKindSchema.options.map((value) => ({ value, label: words.kinds[value] })),
  ];

  return (
    <Stack>
      <SearchField
        label={t('search.name')}
        maxLength={MAX_TOURNAMENT_NAME_LENGTH}
        value={filters.name}
        onChange={(name) => onChange({ ...filters, name })}
      />
      <ResponsiveRow gap="md" align="flex-start">
        <Select
          grow
          label={t('search.region')}
          options={regionOptions}
          value={filters.region}
          onChange={(region) => onChange({ ...filters, region })}
        />
        <Select
          grow
          label={t('search.when')}
          options={monthOptions}
          value={filters.month}
          onChange={(month) => onChange({ ...filters, month })}
        />
      </ResponsiveRow>
      <ChipGroup
        label={t('search.kind')}
        options={kindOptions}
        value={filters.kind}
        onChange={(kind) => onChange({ ...filters, kind })}
        scroll
      />
    </Stack>
  );
}
