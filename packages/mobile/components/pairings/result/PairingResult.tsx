import { pairingHeadline, presentInRound } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoundEditor } from '../../../hooks/pairings/useRoundEditor';
import { useFormat } from '../../../hooks/useFormat';
import type { LoadedSession } from '../../../services/pairings/localSessions';
import { Screen } from '../../ui';
import { SyncStateTag } from '../SyncStateTag';
import { ResultToolbar } from './ResultToolbar';
import { RoundPage } from './RoundPage';
import { RoundTabs } from './RoundTabs';
import { SessionMenu } from './SessionMenu';

export function PairingResult({ loaded }: { loaded: LoadedSession }): ReactElement {
  const { t } = useTranslation('pairings');
  const format = useFormat();
  const editor = useRoundEditor(loaded);
  const { session, syncState, canEdit } = loaded;
  const { title, heldAt } = pairingHeadline(session);
  const playerCount = presentInRound(session, editor.roundIndex).length;
  return (
    <Screen
      fill
      width="board"
      title={title ?? t('title')}
      subtitle={`${format.shortDay(heldAt)} · ${t('playerCount', { count: playerCount })}`}
      actions={
        <>
          {canEdit && <SyncStateTag syncState={syncState} />}
          <SessionMenu loaded={loaded} roundIndex={editor.roundIndex} />
        </>
      }
      top={
        <RoundTabs night={session} selectedIndex={editor.roundIndex} onSelect={editor.showRound} />
      }
      footer={canEdit && <ResultToolbar loaded={loaded} editor={editor} />}
    >
      <RoundPage loaded={loaded} editor={editor} />
    </Screen>
  );
}
