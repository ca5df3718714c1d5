import { createContext, type ReactElement, type ReactNode } from 'react';
import type { FormState } from '../readForm';
import { commonTexts } from '../texts';
import { Notice } from './blocks';
import { useTexts, useViewer } from './viewer';

export const FormStateContext = createContext<FormState>({});

interface FormProps {
  action: string;
  /** The error under the name '' is about the whole form. */
  state?: FormState;
  withFile?: boolean;
  children: ReactNode;
}

export function Hidden({ values }: { values: Record<string, string | number> }): ReactElement[] {
  return Object.entries(values).map(([name, value]) => (
    <input key={name} type="hidden" name={name} value={value} />
  ));
}

/** Posts its fields with the CSRF token. The fields take their values and errors from `state`. */
export function Form({ action, state = {}, withFile, children }: FormProps): ReactElement {
  const { csrfToken } = useViewer();
  const t = useTexts(commonTexts);
  const { errors = {} } = state;
  return (
    <form method="post" action={action} encType={withFile ? 'multipart/form-data' : undefined}>
      <Hidden values={{ csrfToken }} />
      {Object.keys(errors).length > 0 && (
        <Notice tone="failure">{errors[''] ?? t.checkFields}</Notice>
      )}
      <FormStateContext value={state}>{children}</FormStateContext>
    </form>
  );
}
