import type { Control, FieldValues, Path } from 'react-hook-form';

/** A field's props, with its value and error coming from a form. */
export type BoundField<Props, Input extends FieldValues, Output> = Omit<
  Props,
  'value' | 'onChange' | 'error'
> & {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
};
