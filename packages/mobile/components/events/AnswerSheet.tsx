import { ANSWER_NOTE_LENGTH, type Attendee, type ClubEvent } from '@hanekumi/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGiveAnswer } from '../../hooks/events/useGiveAnswer';
import { Button, Chip, Row, Sheet, Stack, TextField } from '../ui';
import { AnswerButtons } from './AnswerButtons';

const USUAL_NOTES = ['late30', 'late60', 'leavingEarly'] as const;

interface AnswerSheetProps {
  event: ClubEvent;
  person: Attendee | null;
  onClose: () => void;
}

function AnswerForm({
  event,
  person,
  onClose,
}: AnswerSheetProps & { person: Attendee }): ReactElement {
  const { t } = useTranslation(['attendance', 'common']);
  const giveAnswer = useGiveAnswer(event);
  const [answer, setAnswer] = useState(person.stored?.answer ?? 'yes');
  const [note, setNote] = useState(person.stored?.note ?? '');

  async function save(): Promise<void> {
    if (await giveAnswer({ answer, note: note.trim() }, person)) onClose();
  }

  return (
    <Stack gap="lg">
      {event.canEdit && <AnswerButtons label={t('answer')} value={answer} onChange={setAnswer} />}
      <Stack gap="xs">
        <TextField
          label={t('note.label')}
          optional
          value={note}
          onChange={setNote}
          maxLength={ANSWER_NOTE_LENGTH}
          returnKeyType="done"
          onSubmitEditing={() => void save()}
        />
        {answer === 'yes' && (
          <Row wrap style={{ rowGap: 0 }}>
            {USUAL_NOTES.map((name) => (
              <Chip
                key={name}
                label={t(`note.${name}`)}
                onPress={() => setNote(t(`note.${name}`))}
              />
            ))}
          </Row>
        )}
      </Stack>
      <Button label={t('common:save')} onPress={save} />
    </Stack>
  );
}

/** Edits one person's note, and for an admin their answer too. */
export function AnswerSheet({ event, person, onClose }: AnswerSheetProps): ReactElement {
  const { t } = useTranslation('attendance');
  const title = event.canEdit ? t('answerOf', { name: person?.displayName }) : t('note.title');
  return (
    <Sheet open={person !== null} onClose={onClose} title={title}>
      {person && <AnswerForm key={person.id} event={event} person={person} onClose={onClose} />}
    </Sheet>
  );
}
