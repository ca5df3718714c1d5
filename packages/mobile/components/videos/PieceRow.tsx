import type { VideoPiece } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Button, Icon, ListRow, Tag } from '../ui';

interface PieceRowProps {
  piece: VideoPiece;
  title: string;
  locked: boolean;
  onPlay: () => unknown;
  onToggle: () => void;
}

export function PieceRow({ piece, title, locked, onPlay, onToggle }: PieceRowProps): ReactElement {
  const { t } = useTranslation('videos');
  const { clock } = useFormat();
  const { kind, kept, span } = piece;
  const range = span.map((time) => clock(Math.round(time))).join('–');
  const action = t(kept ? 'drop' : 'restore');
  const keptTone = kind === 'rally' ? 'brand' : 'note';
  return (
    <ListRow
      leading={
        <Icon
          name={kept ? 'play-circle' : 'play-circle-outline'}
          size={32}
          tone={kept ? keptTone : 'faint'}
        />
      }
      title={title}
      badges={!kept && <Tag label={t('removed')} />}
      subtitle={range}
      onPress={onPlay}
      actions={
        <Button
          label={action}
          aria-label={`${action}: ${title} ${range}`}
          variant="text"
          compact
          disabled={locked}
          onPress={onToggle}
        />
      }
    />
  );
}
