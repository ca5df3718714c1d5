import type { Response } from 'express';
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { languageOf } from './consoleRequest';
import { readCookie, type ConsoleCookies } from './cookies';
import type { ConsoleReply } from './replies';
import { ViewerContext, type MenuItem, type Viewer } from './ui/viewer';

export type SendReply = (response: Response, reply: ConsoleReply) => void;

export function replySender(cookies: ConsoleCookies, menu: MenuItem[], origin: string): SendReply {
  function sendHtml(response: Response, content: ReactElement): void {
    const request = response.req;
    const viewer: Viewer = {
      language: languageOf(request),
      csrfToken: cookies.csrf.generateCsrfToken(request, response),
      url: new URL(request.originalUrl, origin),
      operatorEmail: response.locals.operatorEmail as string | undefined,
      menu,
      notice: readCookie(request, 'notice'),
    };
    if (viewer.notice) cookies.clear(response, 'notice');
    const html = renderToStaticMarkup(<ViewerContext value={viewer}>{content}</ViewerContext>);
    response.send(html.startsWith('<html') ? `<!doctype html>${html}` : html);
  }

  return (response, reply) => {
    if (!('reply' in reply)) {
      sendHtml(response, reply);
    } else if (reply.reply === 'download') {
      response.attachment(reply.fileName).send(reply.content);
    } else {
      if (reply.notice) cookies.set(response, 'notice', reply.notice);
      response.redirect(303, reply.to);
    }
  };
}
