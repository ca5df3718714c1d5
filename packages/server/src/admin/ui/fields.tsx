import { useContext, useId, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import type { FormValues } from '../readForm';
import { commonTexts } from '../texts';
import { FormStateContext } from './Form';
import { useTexts } from './viewer';

interface FieldProps {
  name: string;
  label: string;
  hint?: string;
  optional?: boolean;
}

export interface Option {
  value: string | number;
  label: string;
}

type ControlProps = Pick<
  ComponentProps<'input'>,
  'id' | 'name' | 'required' | 'defaultValue' | 'aria-invalid' | 'aria-describedby'
>;

function useFieldState(name: string): { value: unknown; error: string | undefined } {
  const { values = {}, errors = {} } = useContext(FormStateContext);
  return { value: (values as FormValues)[name], error: errors[name] };
}

/** A control's attributes from the form's state, and the error or hint that goes under it. */
function useControl(name: string, hint?: string): { control: ControlProps; remark: ReactNode } {
  const id = useId();
  const { value, error } = useFieldState(name);
  const text = error ?? hint;
  return {
    control: {
      id,
      name,
      defaultValue: typeof value === 'string' || typeof value === 'number' ? value : '',
      'aria-invalid': error ? true : undefined,
      'aria-describedby': text ? `${id}-remark` : undefined,
    },
    remark: text && (
      <small id={`${id}-remark`} className={error ? 'error' : undefined}>
        {text}
      </small>
    ),
  };
}

function Field({
  name,
  label,
  hint,
  optional,
  children,
}: FieldProps & { children: (control: ControlProps) => ReactNode }): ReactElement {
  const t = useTexts(commonTexts);
  const { control, remark } = useControl(name, hint);
  return (
    <div className="field">
      <div className="label">
        <label htmlFor={control.id}>{label}</label>
        {optional && <small>{t.optional}</small>}
      </div>
      {children({ ...control, required: !optional })}
      {remark}
    </div>
  );
}

/** An optional input in a grid or a table, where its neighbours say what it is for. */
export function BareInput({
  name,
  ...input
}: { name: string; 'aria-label': string } & ComponentProps<'input'>): ReactElement {
  const { control, remark } = useControl(name);
  return (
    <div className="field">
      <input {...control} {...input} />
      {remark}
    </div>
  );
}

/** Any `<input>`: text unless `type` says date, datetime-local, url, email or file. */
export function TextField({
  name,
  label,
  hint,
  optional,
  ...input
}: FieldProps & ComponentProps<'input'>): ReactElement {
  return (
    <Field {...{ name, label, hint, optional }}>
      {(control) => <input {...control} {...input} />}
    </Field>
  );
}

export function TextArea({ rows = 4, ...field }: FieldProps & { rows?: number }): ReactElement {
  return <Field {...field}>{(control) => <textarea {...control} rows={rows} />}</Field>;
}

export function Options({ options }: { options: readonly Option[] }): ReactElement[] {
  return options.map(({ value, label }) => (
    <option key={value} value={value}>
      {label}
    </option>
  ));
}

interface SelectFieldProps extends FieldProps {
  options: readonly Option[];
  /** For a list too long to send whole: an address that answers `?q=` with `<Options>`. */
  search?: { from: string; label: string };
}

export function SelectField({ options, search, ...field }: SelectFieldProps): ReactElement {
  const t = useTexts(commonTexts);
  return (
    <Field {...field}>
      {(control) => (
        <div className="columns tight">
          {search && (
            <input
              type="search"
              aria-label={search.label}
              aria-controls={control.id}
              placeholder={search.label}
              data-options-from={search.from}
            />
          )}
          <select {...control}>
            {(field.optional || control.defaultValue === '') && (
              <option value="">{field.optional ? t.none : t.choose}</option>
            )}
            <Options options={options} />
          </select>
        </div>
      )}
    </Field>
  );
}

export function Checkbox({ name, label }: Pick<FieldProps, 'name' | 'label'>): ReactElement {
  return (
    <label className="check">
      <input type="checkbox" name={name} defaultChecked={Boolean(useFieldState(name).value)} />
      {label}
    </label>
  );
}

export function CheckboxGroup({
  name,
  label,
  options,
}: Pick<SelectFieldProps, 'name' | 'label' | 'options'>): ReactElement {
  const { value, error } = useFieldState(name);
  const chosen = [value].flat().map(String);
  return (
    <fieldset className="field">
      <legend className="label">{label}</legend>
      <div className="row">
        {options.map((option) => (
          <label key={option.value} className="check">
            <input
              type="checkbox"
              name={name}
              value={option.value}
              defaultChecked={chosen.includes(String(option.value))}
            />
            {option.label}
          </label>
        ))}
      </div>
      {error && <small className="error">{error}</small>}
    </fieldset>
  );
}
