import type { CourtView, DoublesKind, PairingParticipant } from '@hanekumi/shared';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../../constants/palettes';
import { space } from '../../../constants/tokens';
import { useTheme } from '../../../hooks/useTheme';
import { Row, Stack, Tag, Text } from '../../ui';

export type RenderPlayer = (player: PairingParticipant) => ReactElement;

interface CourtCardProps {
  court: CourtView;
  renderPlayer: RenderPlayer;
  action?: ReactNode;
}

const KIND_TONES: Record<DoublesKind, Tone> = { men: 'male', women: 'female', mixed: 'note' };
const LINE_WIDTH = 1.5;

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingHorizontal: 5, paddingBottom: space.sm },
  header: { minHeight: 36, paddingLeft: 6 },
  surface: { flexGrow: 1, borderWidth: LINE_WIDTH },
  serviceBox: { flexGrow: 1, padding: space.xs },
  net: { width: 4, marginHorizontal: 1, marginVertical: -6 },
});

function TeamHalf(props: { team: PairingParticipant[]; renderPlayer: RenderPlayer }): ReactElement {
  return (
    <Stack testID="team" gap="none" grow>
      {props.team.map((player) => (
        <View key={player.id} style={styles.serviceBox}>
          {props.renderPlayer(player)}
        </View>
      ))}
    </Stack>
  );
}

/** A court seen from the side, with one team on each side of the net. */
export function CourtCard({ court, renderPlayer, action }: CourtCardProps): ReactElement {
  const { t } = useTranslation('pairings');
  const { colors } = useTheme();
  const { courtNumber, teams, kind } = court;
  return (
    <Stack testID="court" gap="none" rounded="card" background="courtSurround" style={styles.card}>
      <Row style={styles.header}>
        <Text variant="subheading" tone="courtLine" role="heading" aria-level={3}>
          {t('court', { court: courtNumber })}
        </Text>
        <Row grow>{kind && <Tag label={t(`kind.${kind}`)} tone={KIND_TONES[kind]} />}</Row>
        {action}
      </Row>
      <Row
        gap="none"
        align="stretch"
        background="court"
        style={[styles.surface, { borderColor: colors.courtLine }]}
      >
        <TeamHalf team={teams[0]} renderPlayer={renderPlayer} />
        <Stack
          accessible
          role="img"
          aria-label={t('net')}
          background="courtLine"
          rounded="round"
          style={styles.net}
        />
        <TeamHalf team={teams[1]} renderPlayer={renderPlayer} />
      </Row>
    </Stack>
  );
}
