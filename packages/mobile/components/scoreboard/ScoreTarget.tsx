import {
  enteredNames,
  gamesToWin,
  hasMatchBegun,
  SIDE_LETTERS,
  type MatchState,
  type ScoreSide,
} from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, space } from '../../constants/tokens';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useTheme } from '../../hooks/useTheme';
import { scoreRally, useScoreboard } from '../../store/scoreboard';
import { Icon, Row, Stack, Text, Touchable, type IconName } from '../ui';

/** Two digits are 1.3 times as wide as their size, and a line is 1.2 times as tall. */
const DIGITS_WIDTH = 1.36;
const DIGITS_HEIGHT = 1.25;
/** The score keeps most of the target, however large the system's text is. */
const MAX_FONT_SCALE = 1.2;

const styles = StyleSheet.create({
  target: { flex: 1, gap: space.xs, padding: space.sm, borderRadius: radius.card, borderWidth: 2 },
  names: { minHeight: 48 },
  banner: { minHeight: 36, paddingHorizontal: space.xs },
});

/** Keeps its place when it has nothing to say, so that the score never moves. */
function Banner({
  label,
  tone,
  icon,
}: {
  label: string | null;
  tone: 'brand' | 'caution';
  icon?: IconName;
}): ReactElement {
  if (!label) return <Row style={styles.banner} />;
  return (
    <Row gap="xs" justify="center" rounded="tag" background={tone} style={styles.banner}>
      {icon && <Icon name={icon} size={18} tone="onSolid" />}
      <Text variant="strong" tone="onSolid" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
    </Row>
  );
}

function GamesWon({ count, total }: { count: number; total: number }): ReactElement {
  const { t } = useTranslation('scoreboard');
  return (
    <Row
      gap="xs"
      justify="center"
      accessible
      role="img"
      aria-label={t('gamesWon', { games: count })}
    >
      {Array.from({ length: total }, (_, index) => (
        <Icon
          key={index}
          name={index < count ? 'circle' : 'circle-outline'}
          size={14}
          tone={index < count ? 'brand' : 'outline'}
        />
      ))}
    </Row>
  );
}

export function ScoreTarget({ side, state }: { side: ScoreSide; state: MatchState }): ReactElement {
  const { t } = useTranslation('scoreboard');
  const { colors } = useTheme();
  const { log, names } = useScoreboard();
  const room = useMeasuredSize();

  const letter = SIDE_LETTERS[side];
  const players = enteredNames(names, side, log.doubles);
  const stake = state.stakes[side];
  const serving = state.serve.side === side;
  const standing = state.gameOver
    ? t(state.phase === 'matchOver' ? 'won.match' : 'won.game')
    : t(`serve.${state.serve.court}`);
  const style = [
    styles.target,
    {
      backgroundColor: colors[serving ? 'brandTint' : 'card'],
      borderColor: colors[serving ? 'brand' : 'line'],
    },
  ];

  const face = (
    <>
      <Stack gap="none" justify="center" style={styles.names}>
        {(players.length > 0 ? players : [t('side', { letter })]).map((name, index) => (
          <Text
            key={index}
            variant="subheading"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {name}
          </Text>
        ))}
      </Stack>
      {log.rule.bestOf > 1 && (
        <GamesWon count={state.gamesWon[side]} total={gamesToWin(log.rule)} />
      )}
      {hasMatchBegun(log) ? (
        <Banner label={stake && t(`stake.${stake}`)} tone="caution" />
      ) : (
        <Row gap="xs" justify="center" style={styles.banner}>
          <Icon name="gesture-tap" size={18} />
          <Text variant="small" tone="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('tapHint')}
          </Text>
        </Row>
      )}
      <Stack grow onLayout={room.onLayout}>
        <Stack justify="center" style={StyleSheet.absoluteFill}>
          <Text
            testID={`score-${letter}`}
            variant="numeralHuge"
            align="center"
            selectable={false}
            size={Math.floor(Math.min(room.width / DIGITS_WIDTH, room.height / DIGITS_HEIGHT))}
          >
            {state.score[side]}
          </Text>
        </Stack>
      </Stack>
      <Banner
        label={serving ? standing : null}
        tone="brand"
        icon={state.gameOver ? 'trophy-outline' : 'badminton'}
      />
    </>
  );

  return state.gameOver ? (
    <Stack testID={`side-${letter}`} style={style}>
      {face}
    </Stack>
  ) : (
    <Touchable
      testID={`side-${letter}`}
      accessibilityHint={t('addsPoint')}
      onPress={() => scoreRally(side)}
      style={style}
    >
      {face}
    </Touchable>
  );
}
