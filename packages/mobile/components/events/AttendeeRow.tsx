import type { Attendee } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../store/session';
import { GenderMarker, IconButton, LevelBadge, ListRow, Tag } from '../ui';

interface AttendeeRowProps {
  person: Attendee;
  /** Their number on the waiting list. */
  position?: number;
  /** Given to admins, who may answer for anyone. */
  admin?: { edit: (person: Attendee) => unknown; markAttending: (person: Attendee) => unknown };
}

export function AttendeeRow({ person, position, admin }: AttendeeRowProps): ReactElement {
  const { t } = useTranslation(['attendance', 'roster', 'common']);
  const isMe = useAccount().id === person.id;
  const isOpen = !person.stored || person.stored.answer === 'undecided';
  return (
    <ListRow
      leading={<LevelBadge level={person.level} />}
      title={person.displayName}
      subtitle={person.stored?.note}
      value={position ? t('waitingPosition', { position }) : undefined}
      badges={
        <>
          <GenderMarker gender={person.gender} />
          {isMe && <Tag label={t('common:you')} tone="brand" />}
          {!person.hasAccount && <Tag label={t('roster:tag')} />}
        </>
      }
      onPress={admin && (() => admin.edit(person))}
      actions={
        admin &&
        isOpen && (
          <IconButton
            icon="check"
            variant="tinted"
            tone="good"
            label={t('markAttending', { name: person.displayName })}
            onPress={() => admin.markAttending(person)}
          />
        )
      }
    />
  );
}
