import type { ReactElement, ReactNode } from 'react';

export type Tone = 'neutral' | 'brand' | 'good' | 'caution' | 'failure' | 'note';

interface Children {
  children?: ReactNode;
}

interface CardProps extends Children {
  title?: string;
  actions?: ReactNode;
  id?: string;
}

export function Card({ title, actions, id, children }: CardProps): ReactElement {
  return (
    <section className="card" id={id}>
      {title && (
        <div className="card-heading">
          <h2>{title}</h2>
          {actions && <div className="row no-print">{actions}</div>}
        </div>
      )}
      {children}
    </section>
  );
}

/** Buttons or tags side by side, wrapping when they must. */
export function Row({ children }: Children): ReactElement {
  return <div className="row">{children}</div>;
}

/** Equal columns, which stack on a phone. */
export function Columns({ children }: Children): ReactElement {
  return <div className="columns">{children}</div>;
}

export function Muted({ children }: Children): ReactElement {
  return <p className="muted">{children}</p>;
}

export function Tag({ tone = 'neutral', children }: Children & { tone?: Tone }): ReactElement {
  return <span className={`tag ${tone}`}>{children}</span>;
}

export function Notice({ tone = 'neutral', children }: Children & { tone?: Tone }): ReactElement {
  return (
    <div className={`notice ${tone}`} role={tone === 'failure' ? 'alert' : 'status'}>
      {children}
    </div>
  );
}

interface EmptyProps extends Children {
  title: string;
  hint: string;
}

export function Empty({ title, hint, children }: EmptyProps): ReactElement {
  return (
    <div className="empty">
      <strong>{title}</strong>
      <Muted>{hint}</Muted>
      {children && <Row>{children}</Row>}
    </div>
  );
}

export function Figures({ items }: { items: { label: string; value: ReactNode }[] }): ReactElement {
  return (
    <dl className="figures">
      {items.map(({ label, value }) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
