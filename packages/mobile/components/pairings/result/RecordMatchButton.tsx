import type { CourtView, PairingSession } from '@hanekumi/shared';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../constants/tokens';
import { createMatchPrefill } from '../../../services/pairings/matchPrefill';
import { useAccount } from '../../../store/session';
import { ActionSheet, Icon, Text, Touchable } from '../../ui';

interface RecordMatchButtonProps {
  session: PairingSession;
  court: CourtView;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    marginVertical: -space.xs,
    paddingHorizontal: 6,
  },
});

/**
 * Shown on the user's own court. A user who is not a participant may be listed under a typed name,
 * so they get the button on every court and are asked which player they are.
 */
export function RecordMatchButton({ session, court }: RecordMatchButtonProps): ReactElement | null {
  const { t } = useTranslation('pairings');
  const { id: userId } = useAccount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const players = court.teams.flat();
  const isOnCourt = players.some(({ id }) => id === userId);
  const guests = players.filter(({ guest }) => guest);
  const isParticipant = session.participants.some(({ id }) => id === userId);
  if (isParticipant ? !isOnCourt : guests.length === 0) return null;

  const openMatchForm = (playerId: string): void =>
    router.push({ pathname: '/matches/new', params: createMatchPrefill(session, court, playerId) });

  return (
    <>
      <Touchable
        style={styles.button}
        onPress={() => (isOnCourt ? openMatchForm(userId) : setIsSheetOpen(true))}
      >
        <Icon name="clipboard-edit-outline" size={18} tone="courtLine" />
        <Text variant="label" tone="courtLine">
          {t('record.action')}
        </Text>
      </Touchable>
      <ActionSheet
        title={t('record.whichPlayer')}
        open={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        actions={guests.map(({ id, name }) => ({
          label: name,
          icon: 'account-outline',
          onPress: () => openMatchForm(id),
        }))}
      />
    </>
  );
}
