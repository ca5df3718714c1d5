import {
  DEFAULT_SCORING_RULE,
  newMatchLog,
  replayMatch,
  withRally,
  type CourtPoint,
  type PlayerNames,
  type ScoreSide,
} from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import type { CourtZone } from '../../handbook/article';
import { useTheme } from '../../hooks/useTheme';
import { rallyArea, serviceArea, type CourtArea } from '../court/areas';
import { Court } from '../court/Court';
import { NumberMark } from '../court/NumberMark';
import { arrowPath, fitCourt, toPixel } from '../court/projection';
import { ServeDiagram } from '../court/ServeDiagram';
import { List, Row, Stack, Text } from '../ui';

const ZONES: Record<CourtZone, { area: CourtArea; served: boolean }> = {
  singlesRally: { area: rallyArea(false), served: false },
  doublesRally: { area: rallyArea(true), served: false },
  singlesService: { area: serviceArea(false), served: true },
  doublesService: { area: serviceArea(true), served: true },
};
const SMALL_COURT = fitCourt({ width: 136, height: 300 }, 0.4);
const SERVE = arrowPath(
  toPixel(SMALL_COURT, { x: 3.9, y: 9.4 }),
  toPixel(SMALL_COURT, { x: 1.7, y: 2.9 }),
);

export function ZoneDiagrams({ zones }: { zones: [CourtZone, string][] }): ReactElement {
  const { t } = useTranslation('handbook');
  const { colors } = useTheme();
  return (
    <Stack gap="sm">
      <Row gap="lg" justify="center" align="flex-start">
        {zones.map(([zone, caption]) => (
          <Stack key={zone} gap="xs" style={{ width: SMALL_COURT.width }}>
            <Court projection={SMALL_COURT} highlight={ZONES[zone].area}>
              {ZONES[zone].served && <Path d={SERVE} stroke={colors.courtMark} strokeWidth={3} />}
            </Court>
            <Text variant="label" align="center">
              {caption}
            </Text>
          </Stack>
        ))}
      </Row>
      <Text variant="small" tone="secondary" align="center">
        {t('zoneKey')}
      </Text>
    </Stack>
  );
}

const LARGE_COURT = fitCourt({ width: 220, height: 400 });
/** One on each line, in the order in which the article names them. */
const LINE_SPOTS: CourtPoint[] = [
  { x: 1.7, y: 0 },
  { x: 4.4, y: 0.76 },
  { x: 3.05, y: 2.7 },
  { x: 1.7, y: 4.72 },
  { x: 0.46, y: 10.6 },
  { x: 6.1, y: 10.6 },
];

export function NumberedLines(): ReactElement {
  const { t } = useTranslation('handbook');
  return (
    <View accessible role="img" aria-label={t('linesDiagram')} style={{ alignSelf: 'center' }}>
      <Court projection={LARGE_COURT}>
        {LINE_SPOTS.map((spot, index) => (
          <NumberMark key={index} at={toPixel(LARGE_COURT, spot)} number={index + 1} />
        ))}
      </Court>
    </View>
  );
}

const LETTERS: PlayerNames = [
  ['A', 'B'],
  ['C', 'D'],
];
const EXAMPLE_RALLIES: ScoreSide[] = [0, 1, 0, 1, 1];
const EXAMPLE_STATES = Array.from({ length: EXAMPLE_RALLIES.length + 1 }, (_, played) =>
  replayMatch(
    EXAMPLE_RALLIES.slice(0, played).reduce(withRally, newMatchLog(DEFAULT_SCORING_RULE, true)),
  ),
);

/** Drawn by the scoreboard's own rules, so the two cannot disagree. */
export function ServiceOrder(): ReactElement {
  const { t } = useTranslation('handbook', { keyPrefix: 'serviceOrder' });
  return (
    <List>
      {EXAMPLE_STATES.map((state, played) => {
        const { side, server, court } = state.serve;
        const [first, second] = LETTERS[side];
        const rally = state.serviceOver ? 'regained' : 'held';
        return (
          <Row key={played} gap="md" padding="md">
            <ServeDiagram state={state} names={LETTERS} doubles width={156} />
            <Stack gap="none" grow>
              <Text variant="strong" digits>
                {state.score.join('–')}
              </Text>
              <Text variant="small" tone="secondary">
                {t(played === 0 ? 'start' : rally, {
                  first,
                  second,
                  server: LETTERS[side][server],
                  court: t(court),
                })}
              </Text>
            </Stack>
          </Row>
        );
      })}
    </List>
  );
}
