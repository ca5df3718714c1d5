import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import { Button } from './Button';
import type { MomentProps } from './momentProps';
import { PickerButton } from './PickerButton';
import { Sheet } from './Sheet';

const patterns = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Android has its own dialogs; iOS's pickers are views, shown here in a sheet. */
export function MomentField({
  mode,
  value,
  onChange,
  min,
  max,
  ...field
}: MomentProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const { day, language } = useFormat();
  const [open, setOpen] = useState(false);

  const read = (text?: string): Date | undefined =>
    text ? parse(text, patterns[mode], new Date()) : undefined;
  const choose = (date: Date): void => onChange(format(date, patterns[mode]));
  const picker = {
    mode,
    value: read(value) ?? new Date(),
    minimumDate: read(min),
    maximumDate: read(max),
    onValueChange: (_event: unknown, date: Date) => choose(date),
  };
  const finish = (): void => {
    choose(picker.value);
    setOpen(false);
  };
  const shown = value && mode === 'date' ? day(value) : value;

  return (
    <>
      <PickerButton
        {...field}
        shown={shown || undefined}
        icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        onPress={() =>
          Platform.OS === 'android'
            ? DateTimePickerAndroid.open({ ...picker, is24Hour: true })
            : setOpen(true)
        }
      />
      <Sheet
        title={field.label}
        open={open}
        onClose={() => setOpen(false)}
        footer={<Button label={t('done')} onPress={finish} />}
      >
        <DateTimePicker
          {...picker}
          display={mode === 'date' ? 'inline' : 'spinner'}
          locale={language}
          themeVariant={scheme}
          accentColor={colors.brand}
          style={{ alignSelf: 'center' }}
        />
      </Sheet>
    </>
  );
}
