import type { ReactElement, ReactNode } from 'react';
import { commonTexts } from '../texts';
import { Notice } from './blocks';
import { ActionButton } from './buttons';
import { Brand, Document, LanguageSwitch } from './Document';
import { useTexts, useViewer } from './viewer';

interface PageProps {
  title: string;
  subtitle?: ReactNode;
  back?: { href: string; label: string };
  actions?: ReactNode;
  /** Boards and tables take 1100; forms and reading columns stop at 760. */
  wide?: boolean;
  children: ReactNode;
}

function Rail(): ReactElement {
  const { language, menu, url, operatorEmail } = useViewer();
  const t = useTexts(commonTexts);
  return (
    <header className="rail">
      <Brand />
      <nav aria-label={t.menu}>
        {menu.map(({ href, label }) => (
          <a key={href} href={href} aria-current={url.pathname.startsWith(href) || undefined}>
            {label[language]}
          </a>
        ))}
      </nav>
      <div className="account">
        <small>{operatorEmail}</small>
        <LanguageSwitch />
        <ActionButton action="/admin/sign-out" variant="quiet">
          {t.signOut}
        </ActionButton>
      </div>
    </header>
  );
}

export function Page({ title, subtitle, back, actions, wide, children }: PageProps): ReactElement {
  const { notice } = useViewer();
  return (
    <Document title={title}>
      <div className="frame">
        <Rail />
        <main className={wide ? 'wide' : undefined}>
          <div className="heading">
            <div>
              {back && (
                <a className="back" href={back.href}>
                  {back.label}
                </a>
              )}
              <h1>{title}</h1>
              {subtitle && <p className="muted">{subtitle}</p>}
            </div>
            {actions && <div className="row no-print">{actions}</div>}
          </div>
          {notice && <Notice tone="good">{notice}</Notice>}
          {children}
        </main>
      </div>
    </Document>
  );
}

/** A single centred card with no menu, for sign-in and for failures. */
export function BarePage({ title, children }: Pick<PageProps, 'title' | 'children'>): ReactElement {
  return (
    <Document title={title}>
      <main className="bare">
        <Brand />
        <section className="card">
          <h1>{title}</h1>
          {children}
        </section>
        <LanguageSwitch />
      </main>
    </Document>
  );
}
