import type { ReactElement } from 'react';
import { NewEventEditor } from '../../../../components/events/editor/NewEventEditor';
import { WithEditableEvent } from '../../../../components/events/editor/WithEditableEvent';

export default function CopyEventScreen(): ReactElement {
  return (
    <WithEditableEvent>
      {(event) => (
        <NewEventEditor
          groupId={event.groupId}
          groupName={event.groupName}
          model={event}
          draft={`event:copy:${event.id}`}
        />
      )}
    </WithEditableEvent>
  );
}
