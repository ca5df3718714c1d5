import { venueKinds, type VenueKind } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { contentWidth, space } from '../../constants/tokens';
import { ChipGroup, SearchField, Stack } from '../ui';

interface VenueFiltersProps {
  search: string;
  /** Undefined selects every kind. */
  kind: VenueKind | undefined;
  onSearchChange: (search: string) => void;
  onKindChange: (kind: VenueKind | undefined) => void;
}

const styles = StyleSheet.create({
  filters: { maxWidth: contentWidth.reading, paddingHorizontal: space.lg, paddingBottom: space.xs },
});

export function VenueFilters({
  search,
  kind,
  onSearchChange,
  onKindChange,
}: VenueFiltersProps): ReactElement {
  const { t } = useTranslation(['venues', 'common']);
  return (
    <Stack gap="xs" style={styles.filters}>
      <SearchField label={t('search')} value={search} maxLength={100} onChange={onSearchChange} />
      <ChipGroup<VenueKind | 'all'>
        scroll
        label={t('kind')}
        value={kind ?? 'all'}
        onChange={(value) => onKindChange(value === 'all' ? undefined : value)}
        options={[
          { value: 'all', label: t('common:all') },
          ...venueKinds.map((value) => ({ value, label: t(`filters.${value}`) })),
        ]}
      />
    </Stack>
  );
}
