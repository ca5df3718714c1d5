import type { Attendee } from '@hanekumi/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventWithSheet } from '../../hooks/events/useEvent';
import { useGiveAnswer } from '../../hooks/events/useGiveAnswer';
import { Card, Section, Text } from '../ui';
import { AnswerCounts, type AnswerTab } from './AnswerCounts';
import { AnswerSheet } from './AnswerSheet';
import { AttendeeRow } from './AttendeeRow';
import { ShortenedList } from '../data/ShortenedList';

const PEOPLE_SHOWN = 20;
/** The event's summary leaves room for at most this many rows in a phone's viewport. */
const INITIAL_ROW_COUNT = 7;

export function AnswersSection({ event, sheet }: EventWithSheet): ReactElement {
  const { t } = useTranslation('attendance');
  const giveAnswer = useGiveAnswer(event);
  const [tab, setTab] = useState<AnswerTab>('attending');
  const [edited, setEdited] = useState<Attendee | null>(null);
  const markAttending = (person: Attendee): unknown =>
    giveAnswer({ answer: 'yes', note: '' }, person);
  const admin = event.canEdit && !event.cancelled ? { edit: setEdited, markAttending } : undefined;

  return (
    <>
      <Section title={t('answers')} testID="answers">
        <AnswerCounts sheet={sheet} value={tab} onChange={setTab} />
        {sheet[tab].length === 0 ? (
          <Card>
            <Text tone="secondary" align="center">
              {t(`nobody.${tab}`)}
            </Text>
          </Card>
        ) : (
          <ShortenedList
            key={tab}
            items={sheet[tab]}
            pageSize={PEOPLE_SHOWN}
            initialRowCount={INITIAL_ROW_COUNT}
            renderItem={(person) => <AttendeeRow key={person.id} person={person} admin={admin} />}
          />
        )}
      </Section>
      {sheet.waiting.length > 0 && (
        <Section title={t('waitingList', { people: sheet.waiting.length })} testID="waiting-list">
          <ShortenedList
            items={sheet.waiting}
            pageSize={PEOPLE_SHOWN}
            renderItem={(person, index) => (
              <AttendeeRow key={person.id} person={person} position={index + 1} admin={admin} />
            )}
          />
        </Section>
      )}
      <AnswerSheet event={event} person={edited} onClose={() => setEdited(null)} />
    </>
  );
}
