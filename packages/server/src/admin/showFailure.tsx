import { ApiError, type ErrorCode } from '@hanekumi/shared';
import type { ErrorRequestHandler } from 'express';
import { MulterError } from 'multer';
import type { ReactElement } from 'react';
import type { Logger } from 'winston';
import { loggable } from '../logger';
import { toApiError } from '../middleware/answerErrors';
import { fileTooLarge } from '../modules/imports/fileLimits';
import type { ConsoleCookies } from './cookies';
import type { SendReply } from './sendReply';
import { defineTexts } from './texts';
import { BarePage, Button, LinkButton, Muted, Row, useTexts } from './ui';

const englishExplanations: Partial<Record<ErrorCode, string>> = {
  not_found: 'This page does not exist, or what it showed has been removed.',
  forbidden: 'The form is out of date. Go back, reload the page and send it again.',
  too_large: fileTooLarge.en,
  internal: 'Something went wrong on the server. Wait a moment and try again.',
  unavailable: 'The database is not available. Wait a moment and try again.',
};

const failureTexts = defineTexts({
  en: {
    title: 'That did not work',
    back: 'Go back',
    home: 'Open the console',
    refused: 'Nothing was changed. Go back, reload the page and try again.',
    explanations: englishExplanations,
  },
  ja: {
    title: '処理できませんでした',
    back: '前のページに戻る',
    home: 'コンソールを開く',
    refused: '変更は行われていません。前のページを再読み込みして、もう一度お試しください。',
    explanations: {
      not_found: 'このページは存在しないか、すでに削除されています。',
      forbidden:
        'フォームの有効期限が切れました。前のページを再読み込みして、もう一度送信してください。',
      too_large: fileTooLarge.ja,
      unavailable: 'データベースに接続できません。しばらくしてから、もう一度お試しください。',
      internal: 'サーバーでエラーが発生しました。しばらくしてから、もう一度お試しください。',
    },
  },
});

function FailurePage({ code }: { code: ErrorCode }): ReactElement {
  const t = useTexts(failureTexts);
  return (
    <BarePage title={t.title}>
      <Muted>{t.explanations[code] ?? t.refused}</Muted>
      <Row>
        <Button type="button" data-back>
          {t.back}
        </Button>
        <LinkButton href="/admin" variant="quiet">
          {t.home}
        </LinkButton>
      </Row>
    </BarePage>
  );
}

export function showFailure(
  logger: Logger,
  { csrf }: ConsoleCookies,
  send: SendReply,
): ErrorRequestHandler {
  function refusalFor(error: unknown): ApiError {
    if (error === csrf.invalidCsrfTokenError) return new ApiError('forbidden');
    if (!(error instanceof MulterError)) return toApiError(error);
    return new ApiError(error.code === 'LIMIT_FILE_SIZE' ? 'too_large' : 'malformed_request');
  }

  return (error, { method, path }, response, _next) => {
    const { code, status } = refusalFor(error);
    if (status >= 500) logger.error('Console page failed', { method, path, ...loggable(error) });
    send(response.status(status), <FailurePage code={code} />);
  };
}
