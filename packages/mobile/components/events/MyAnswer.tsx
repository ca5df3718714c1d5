import {
  answerObstacle,
  placeAnswer,
  type AttendanceAnswer,
  type ClubEvent,
} from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGiveAnswer } from '../../hooks/events/useGiveAnswer';
import { useFormat } from '../../hooks/useFormat';
import { confirm, Stack, Text, toast } from '../ui';
import { AnswerButtons } from './AnswerButtons';
import { CalendarBanner } from './CalendarBanner';
import { UnsentAnswers } from './UnsentAnswers';

export function MyAnswer({ event, now }: { event: ClubEvent; now: Date }): ReactElement {
  const { t } = useTranslation(['attendance', 'errors']);
  const format = useFormat();
  const giveAnswer = useGiveAnswer(event);
  const { myAnswer, answerBy } = event;
  const isFull = placeAnswer(event, null, { answer: 'yes', note: '' }).waiting;
  const isClosed = answerObstacle({ ...event, myAnswer: null }, 'yes', now.toISOString()) !== null;

  async function choose(answer: AttendanceAnswer): Promise<void> {
    if (answer === myAnswer?.answer) return;
    const obstacle = answerObstacle(event, answer, new Date().toISOString());
    if (obstacle) return toast.error(t(`errors:${obstacle}`));
    const cannotBeUndone = myAnswer?.answer === 'yes' && (isFull || isClosed);
    const question = {
      title: t('giveUp.title'),
      message: t(isClosed ? 'giveUp.closed' : 'giveUp.full'),
      confirmLabel: t('giveUp.confirm'),
    };
    if (cannotBeUndone && !(await confirm(question))) return;
    await giveAnswer({ answer, note: '' });
  }

  function hint(): string | null {
    if (myAnswer?.waiting) return t('hint.waiting');
    if (myAnswer?.answer === 'yes') return null;
    if (isClosed) return t('errors:answers_closed');
    if (isFull) return t('hint.full');
    return answerBy && myAnswer?.answer !== 'no'
      ? t('hint.answerBy', { deadline: format.dayTime(answerBy) })
      : null;
  }

  const hintText = hint();
  return (
    <Stack gap="sm">
      <AnswerButtons
        label={t('myAnswer')}
        value={myAnswer?.answer}
        waiting={myAnswer?.waiting}
        onChange={choose}
      />
      {hintText !== null && (
        <Text variant="small" tone="secondary">
          {hintText}
        </Text>
      )}
      <UnsentAnswers eventId={event.id} />
      <CalendarBanner />
    </Stack>
  );
}
