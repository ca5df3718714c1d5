import { playKindSchema, type PlayKind } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodPicker } from '../records/PeriodPicker';
import { Segments } from '../ui';

/** `null` lets everything through. */
export interface MatchFilter {
  month: string | null;
  kind: PlayKind | null;
}

interface MatchFiltersProps {
  filter: MatchFilter;
  onChange: (filter: MatchFilter) => void;
}

export function MatchFilters({ filter, onChange }: MatchFiltersProps): ReactElement {
  const { t } = useTranslation(['matches', 'common']);
  const kinds = playKindSchema.options.map((value) => ({ value, label: t(`kinds.${value}`) }));
  return (
    <>
      <PeriodPicker month={filter.month} onChange={(month) => onChange({ ...filter, month })} />
      <Segments
        label={t('kind')}
        options={[{ value: null, label: t('common:all') }, ...kinds]}
        value={filter.kind}
        onChange={(kind) => onChange({ ...filter, kind })}
      />
    </>
  );
}
