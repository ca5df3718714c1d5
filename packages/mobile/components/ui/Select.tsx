import { matchesSearch } from '@hanekumi/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RadioRow } from './ChoiceRows';
import type { FieldProps } from './Field';
import type { ChoiceProps, OptionValue } from './option';
import { PickerButton } from './PickerButton';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { SearchField } from './TextField';

/** More options than this get a search field. */
const SCANNABLE_OPTIONS = 12;

export function Select<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...field
}: ChoiceProps<Value> & FieldProps & { placeholder?: string }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [search, setSearch] = useState('');
  const searchable = options.length > SCANNABLE_OPTIONS;
  const matching = options.filter((option) => matchesSearch(option.label, search));

  return (
    <>
      <PickerButton
        {...field}
        shown={options.find((option) => option.value === value)?.label}
        icon="chevron-down"
        onPress={() => {
          setSearch('');
          setOpen(true);
        }}
      />
      <Sheet title={field.label} open={open} onClose={() => setOpen(false)} tall={searchable}>
        {searchable && <SearchField label={t('search')} value={search} onChange={setSearch} />}
        {matching.length === 0 && <Text tone="secondary">{t('noResults')}</Text>}
        <View role="radiogroup" aria-label={field.label}>
          {matching.map((option) => (
            <RadioRow
              key={String(option.value)}
              flush
              title={option.label}
              subtitle={option.description}
              icon={option.icon}
              checked={option.value === value}
              onChange={() => {
                setOpen(false);
                onChange(option.value);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
