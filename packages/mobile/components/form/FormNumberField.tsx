import { parseTypedNumber } from '@hanekumi/shared';
import { useCallback, useState, type ComponentProps, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { fieldErrorText } from '../../services/validationText';
import { TextField } from '../ui';
import type { BoundField } from './boundField';

const toNumber = (text: string): number | null => (text.trim() ? parseTypedNumber(text) : null);

/** Holds a number, or null when empty, while showing the text as it was typed. */
export function FormNumberField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundField<ComponentProps<typeof TextField>, Input, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [typed, setTyped] = useState('');
  const value = (field.value ?? null) as number | null;
  const { onChange } = field;
  const updateText = useCallback(
    (text: string) => {
      setTyped(text);
      onChange(toNumber(text));
    },
    [onChange],
  );
  return (
    <TextField
      inputMode="numeric"
      {...props}
      ref={field.ref}
      value={Object.is(toNumber(typed), value) ? typed : String(value ?? '')}
      onChange={updateText}
      error={fieldErrorText(fieldState.error)}
    />
  );
}
