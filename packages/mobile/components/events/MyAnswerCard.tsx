import type { ClubEvent } from '@hanekumi/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../store/session';
import { Card, Section } from '../ui';
import { AnswerSheet } from './AnswerSheet';
import { EventFact } from './EventFact';
import { MyAnswer } from './MyAnswer';

export function MyAnswerCard({ event, now }: { event: ClubEvent; now: Date }): ReactElement {
  const { t } = useTranslation('attendance');
  const me = { ...useAccount(), hasAccount: true, stored: event.myAnswer };
  const [editingNote, setEditingNote] = useState(false);
  const note = event.myAnswer?.note ?? '';
  const editNote = {
    label: t(note ? 'note.edit' : 'note.add'),
    onPress: () => setEditingNote(true),
  };
  return (
    <Section title={t('myAnswer')} action={event.myAnswer ? editNote : undefined}>
      <Card padding="md">
        <MyAnswer event={event} now={now} />
        <EventFact icon="comment-text-outline" text={note} />
      </Card>
      <AnswerSheet
        event={event}
        person={editingNote ? me : null}
        onClose={() => setEditingNote(false)}
      />
    </Section>
  );
}
