import type { ReactElement, ReactNode } from 'react';
import { commonTexts } from '../texts';
import { useTexts, useViewer } from './viewer';

export function Document({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const { language } = useViewer();
  const t = useTexts(commonTexts);
  return (
    <html lang={language}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>{`${title} | ${t.product} ${t.console}`}</title>
        <link rel="icon" href="/admin/assets/mark.svg" />
        <link rel="stylesheet" href="/admin/assets/console.css" />
        <script src="/admin/assets/console.js" defer />
      </head>
      <body>{children}</body>
    </html>
  );
}

export function Brand(): ReactElement {
  const t = useTexts(commonTexts);
  return (
    <a className="brand" href="/admin">
      <img src="/admin/assets/mark.svg" alt="" width={36} height={36} />
      <span>
        <strong>{t.product}</strong>
        <small>{t.console}</small>
      </span>
    </a>
  );
}

export function LanguageSwitch(): ReactElement {
  const { language, url } = useViewer();
  const other = language === 'ja' ? 'en' : 'ja';
  const query = new URLSearchParams(url.search);
  query.set('language', other);
  return (
    <a className="button quiet" lang={other} href={`${url.pathname}?${query.toString()}`}>
      {commonTexts[language].otherLanguage}
    </a>
  );
}
