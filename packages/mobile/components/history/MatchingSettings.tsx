import type { MyResult } from '@hanekumi/shared';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../store/session';
import { List, ListRow, Sheet } from '../ui';
import { NameMatchCard } from './NameMatchCard';

interface MatchingSettingsProps {
  rejected: MyResult[];
  onConfirm: (result: MyResult) => void;
}

/** The names that results are matched on, and the way back from a mistaken "Not me". */
export function MatchingSettings({ rejected, onConfirm }: MatchingSettingsProps): ReactElement {
  const { t } = useTranslation('history');
  const { displayName, resultName } = useAccount();
  const [showsRejected, setShowsRejected] = useState(false);
  return (
    <>
      <List>
        <ListRow
          icon="card-account-details-outline"
          tone="neutral"
          title={t('names')}
          subtitle={[...new Set([displayName, resultName])].filter(Boolean).join(' / ')}
          onPress={() => router.push('/profile')}
        />
        {rejected.length > 0 && (
          <ListRow
            icon="account-off-outline"
            tone="neutral"
            title={t('rejectedResults')}
            value={String(rejected.length)}
            onPress={() => setShowsRejected(true)}
          />
        )}
      </List>
      <Sheet
        title={t('rejectedResults')}
        open={showsRejected}
        onClose={() => setShowsRejected(false)}
      >
        {rejected.map((result) => (
          <NameMatchCard
            key={result.id}
            result={result}
            onAnswer={() => {
              setShowsRejected(false);
              onConfirm(result);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
