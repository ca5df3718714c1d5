import { languageSchema, type Language } from '@hanekumi/shared';
import express from 'express';
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { commonTexts } from '../admin/texts';
import type { Settings } from '../settings';
import { privacyTexts } from './privacyTexts';

interface PrivacyPageProps {
  language: Language;
  contactAddress: string;
}

function PrivacyPage({ language, contactAddress }: PrivacyPageProps): ReactElement {
  const texts = privacyTexts[language];
  const { product, otherLanguage: otherLanguageName } = commonTexts[language];
  const otherLanguage = language === 'ja' ? 'en' : 'ja';
  return (
    <html lang={language}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${texts.title} | ${product}`}</title>
        <link rel="icon" href="/admin/assets/mark.svg" />
        <link rel="stylesheet" href="/admin/assets/console.css" />
      </head>
      <body>
        <main>
          <div className="card-heading">
            <a className="brand" href="/">
              <img src="/admin/assets/mark.svg" alt="" width={36} height={36} />
              <strong>{product}</strong>
            </a>
            <a className="button quiet" lang={otherLanguage} href={`?lang=${otherLanguage}`}>
              {otherLanguageName}
            </a>
          </div>
          <h1>{texts.title}</h1>
          <p>{texts.introduction}</p>
          {texts.sections.map(({ id, title, items }) => (
            <section key={id} id={id} className="card">
              <h2>{title}</h2>
              {items.map((item) => (
                <p key={item}>{item}</p>
              ))}
            </section>
          ))}
          <a className="button" href="/account">
            {texts.accountLink}
          </a>
          <p className="muted">{`${texts.contact}: ${contactAddress}`}</p>
        </main>
      </body>
    </html>
  );
}

/** Serves the public privacy page, which the app and the app stores link to. */
export function createPrivacyPageRoutes({ MAIL_FROM }: Settings): express.Router {
  return express.Router().get('/privacy', (request, response) => {
    const requestedLanguage = request.query.lang ?? request.acceptsLanguages('ja', 'en');
    const language = languageSchema.catch('ja').parse(requestedLanguage);
    const page = <PrivacyPage language={language} contactAddress={MAIL_FROM} />;
    response.vary('Accept-Language').send(`<!doctype html>${renderToStaticMarkup(page)}`);
  });
}
