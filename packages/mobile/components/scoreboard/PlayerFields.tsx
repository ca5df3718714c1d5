import { SIDE_LETTERS, type PartnerIndex, type ScoreSide } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { changeMatch, clearPlayerNames, namePlayer, useScoreboard } from '../../store/scoreboard';
import { Card, Row, Section, Segments, Text, TextField } from '../ui';

const SIDES: ScoreSide[] = [0, 1];
const LONGEST_NAME = 30;

export function PlayerFields(): ReactElement {
  const { t } = useTranslation('scoreboard', { keyPrefix: 'setup' });
  const { log, names } = useScoreboard();
  const players: PartnerIndex[] = log.doubles ? [0, 1] : [0];
  const clear = names.flat().some(Boolean)
    ? { label: t('clearNames'), onPress: clearPlayerNames }
    : undefined;

  return (
    <Section title={t('players')} action={clear}>
      <Card>
        <Segments
          label={t('players')}
          options={[
            { value: 'doubles', label: t('doubles') },
            { value: 'singles', label: t('singles') },
          ]}
          value={log.doubles ? 'doubles' : 'singles'}
          onChange={(kind) => changeMatch(() => ({ ...log, doubles: kind === 'doubles' }))}
        />
        {SIDES.map((side) => (
          <Row key={side} gap="md" align="flex-end">
            {players.map((index) => (
              <TextField
                key={index}
                grow
                label={t('player', {
                  place: `${SIDE_LETTERS[side]}${log.doubles ? index + 1 : ''}`,
                })}
                value={names[side][index]}
                maxLength={LONGEST_NAME}
                autoCapitalize="words"
                onChange={(name) => namePlayer(side, index, name)}
              />
            ))}
          </Row>
        ))}
        <Text variant="small" tone="secondary">
          {t('namesHint')}
        </Text>
      </Card>
    </Section>
  );
}
