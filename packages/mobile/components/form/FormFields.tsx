import type { ComponentProps, ComponentType, ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { fieldErrorText } from '../../services/validationText';
import { DateField, TextField, TimeField } from '../ui';
import type { BoundField } from './boundField';

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundField<ComponentProps<typeof TextField>, Input, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value ?? ''}
      onChange={field.onChange}
      error={fieldErrorText(fieldState.error)}
    />
  );
}

function bindPicker<Props>(Picker: ComponentType<Props>) {
  return function FormPicker<Input extends FieldValues, Output>({
    control,
    name,
    ...props
  }: BoundField<Props, Input, Output>): ReactElement {
    const { field, fieldState } = useController({ control, name });
    return (
      <Picker
        {...(props as Props)}
        value={field.value}
        onChange={field.onChange}
        error={fieldErrorText(fieldState.error)}
      />
    );
  };
}

export const FormDateField = bindPicker(DateField);
export const FormTimeField = bindPicker(TimeField);
