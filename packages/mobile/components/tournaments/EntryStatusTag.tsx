import { entryStanding, type EntryStatus } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../ui';

const TONES = { entered: 'good', unpaid: 'caution', paid: 'good', cancelled: 'neutral' } as const;

interface EntryStatusTagProps {
  status: EntryStatus;
  feeYen: number | null;
}

export function EntryStatusTag({ status, feeYen }: EntryStatusTagProps): ReactElement {
  const { t } = useTranslation('tournaments');
  const standing = entryStanding(status, feeYen);
  return <Tag label={t(`entry.standings.${standing}`)} tone={TONES[standing]} />;
}
