import type { LiveDivision } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '../../../constants/tokens';
import { Select, Stack } from '../../ui';

interface DivisionPickerProps {
  divisions: LiveDivision[];
  value: string;
  onChange: (divisionId: string) => void;
}

export function DivisionPicker({
  divisions,
  value,
  onChange,
}: DivisionPickerProps): ReactElement | null {
  const { t } = useTranslation('tournaments');
  if (divisions.length < 2) return null;
  return (
    <Stack style={{ paddingHorizontal: space.lg, paddingTop: space.md }}>
      <Select
        label={t('live.division')}
        hideLabel
        options={divisions.map(({ id, name }) => ({ value: id, label: name }))}
        value={value}
        onChange={onChange}
      />
    </Stack>
  );
}
