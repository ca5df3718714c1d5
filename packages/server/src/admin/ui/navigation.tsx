import type { ReactElement, ReactNode } from 'react';
import { commonTexts } from '../texts';
import { Button, LinkButton } from './buttons';
import { useTexts, useViewer } from './viewer';

interface TabsProps {
  label: string;
  tabs: { href: string; label: string; current: boolean }[];
}

export function Tabs({ label, tabs }: TabsProps): ReactElement {
  return (
    <nav className="tabs" aria-label={label}>
      {tabs.map((tab) => (
        <a key={tab.href} href={tab.href} aria-current={tab.current ? 'page' : undefined}>
          {tab.label}
        </a>
      ))}
    </nav>
  );
}

/** Steps through `?page=`, counted from 1, and keeps the rest of the query. */
export function Pager({ page, hasMore }: { page: number; hasMore: boolean }): ReactNode {
  const { url } = useViewer();
  const t = useTexts(commonTexts);
  if (page === 1 && !hasMore) return null;

  const linkTo = (target: number): string => {
    const query = new URLSearchParams(url.search);
    query.set('page', String(target));
    return `?${query.toString()}`;
  };
  return (
    <nav className="row pager" aria-label={t.pages}>
      {page > 1 && <LinkButton href={linkTo(page - 1)}>{t.previous}</LinkButton>}
      {hasMore && <LinkButton href={linkTo(page + 1)}>{t.next}</LinkButton>}
    </nav>
  );
}

/** Reloads the page with `?q=`. */
export function SearchBox({ label }: { label: string }): ReactElement {
  const typed = useViewer().url.searchParams.get('q') ?? '';
  const t = useTexts(commonTexts);
  return (
    <form className="search" role="search">
      <input type="search" name="q" aria-label={label} placeholder={label} defaultValue={typed} />
      <Button variant="outline">{t.search}</Button>
    </form>
  );
}
