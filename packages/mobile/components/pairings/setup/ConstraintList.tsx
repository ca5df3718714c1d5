import { getPlayerName, restRoundsOf, withFixedMate } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPair, formatRoundRanges } from '../../../services/pairings/planText';
import { IconButton, List, ListRow, Section } from '../../ui';
import type { SetupProps } from './setupProps';

/** The setup's fixed pairs and requested rests. */
export function ConstraintList({ setup, onChange }: SetupProps): ReactElement | null {
  const { t } = useTranslation(['pairingSetup', 'pairings']);
  if (setup.fixedPairs.length + setup.rests.length === 0) return null;

  const pairRows = setup.fixedPairs.map((pair) => {
    const names = formatPair(pair.map((id) => getPlayerName(setup, id)));
    return (
      <ListRow
        key={pair.join()}
        icon="link-variant"
        title={names}
        subtitle={t('constraints.fixedPair')}
        actions={
          <IconButton
            icon="close"
            label={t('constraints.removePair', { names })}
            onPress={() => onChange(withFixedMate(setup, pair[0], null))}
          />
        }
      />
    );
  });

  const restRows = setup.participants.map(({ id, name }) => {
    const roundIndexes = restRoundsOf(setup, id);
    if (roundIndexes.length === 0) return null;
    const otherRests = setup.rests.filter(({ participantId }) => participantId !== id);
    return (
      <ListRow
        key={id}
        icon="seat-outline"
        tone="caution"
        title={name}
        subtitle={t('constraints.rests', {
          rounds: t('pairings:roundList', {
            count: roundIndexes.length,
            rounds: formatRoundRanges(roundIndexes),
          }),
        })}
        actions={
          <IconButton
            icon="close"
            label={t('constraints.removeRests', { name })}
            onPress={() => onChange({ ...setup, rests: otherRests })}
          />
        }
      />
    );
  });

  return (
    <Section title={t('constraints.title')} testID="constraints">
      <List>
        {pairRows}
        {restRows}
      </List>
    </Section>
  );
}
