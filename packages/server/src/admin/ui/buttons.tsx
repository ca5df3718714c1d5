import { useId, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { commonTexts } from '../texts';
import { Form, Hidden } from './Form';
import { useTexts } from './viewer';

interface Styled {
  variant?: 'filled' | 'outline' | 'quiet' | 'danger';
}

/** Submits the form around it. */
export function Button({
  variant = 'filled',
  ...props
}: Styled & ComponentProps<'button'>): ReactElement {
  return <button className={`button ${variant}`} {...props} />;
}

export function LinkButton({
  variant = 'outline',
  ...props
}: Styled & ComponentProps<'a'>): ReactElement {
  return <a className={`button ${variant}`} {...props} />;
}

export function PrintButton(): ReactElement {
  return (
    <Button type="button" variant="outline" data-print>
      {useTexts(commonTexts).print}
    </Button>
  );
}

interface ActionButtonProps extends Styled {
  action: string;
  values?: Record<string, string | number>;
  /** A question to answer before anything is posted. */
  confirm?: string;
  children: ReactNode;
}

/** A form of one button. It cannot stand inside another form. */
export function ActionButton({
  action,
  values = {},
  confirm,
  variant = 'outline',
  children,
}: ActionButtonProps): ReactElement {
  const id = useId();
  const t = useTexts(commonTexts);
  const form = (
    <Form action={action}>
      <Hidden values={values} />
      <Button variant={variant}>{children}</Button>
    </Form>
  );
  if (!confirm) return form;

  return (
    <>
      <Button type="button" variant={variant} popoverTarget={id}>
        {children}
      </Button>
      <div className="confirm" id={id} popover="auto" role="alertdialog" aria-label={confirm}>
        <p>{confirm}</p>
        <div className="row">
          <Button type="button" variant="quiet" popoverTarget={id} popoverTargetAction="hide">
            {t.cancel}
          </Button>
          {form}
        </div>
      </div>
    </>
  );
}
