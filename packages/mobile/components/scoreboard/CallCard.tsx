import { hasMatchBegun, theOther, umpireCall, type MatchState } from '@hanekumi/shared';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useBreakSecondsLeft } from '../../hooks/useBreakSecondsLeft';
import { useFormat } from '../../hooks/useFormat';
import { changeMatch, useScoreboard } from '../../store/scoreboard';
import { Button, Card, Row, Tag, Text } from '../ui';

/** Room for two lines, so that the targets keep still from one rally to the next. */
const CALL_HEIGHT = 48;
const HEADING_HEIGHT = 30;

export function CallCard({ state }: { state: MatchState }): ReactElement {
  const { t } = useTranslation('scoreboard');
  const { language, clock } = useFormat();
  const { log, names, callLanguage } = useScoreboard();
  const secondsLeft = useBreakSecondsLeft(state);
  const call = umpireCall(log, {
    names,
    language: callLanguage ?? language,
    breakSecondsLeft: secondsLeft ?? 0,
  });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(call);
  }, [call]);

  const toss = (choice: 'firstServingSide' | 'firstLeftSide'): ReactElement => (
    <Button
      variant="tinted"
      compact
      grow
      label={t(`toss.${choice}`)}
      onPress={() => changeMatch(() => ({ ...log, [choice]: theOther(log[choice]) }))}
    />
  );

  return (
    <Card gap="xs" padding="md" tone={secondsLeft === null ? undefined : 'caution'}>
      <Row wrap style={{ minHeight: HEADING_HEIGHT }}>
        <Text variant="label" tone="secondary" grow>
          {t('call')}
        </Text>
        {state.changeEnds && (
          <Tag solid tone="caution" icon="swap-horizontal" label={t('changeEnds')} />
        )}
        {secondsLeft !== null && (
          <Text role="timer" variant="numeral" tone="caution">
            {clock(secondsLeft)}
          </Text>
        )}
      </Row>
      <Text testID="call" variant="subheading" style={{ minHeight: CALL_HEIGHT }}>
        {call}
      </Text>
      {!hasMatchBegun(log) && (
        <Row align="stretch">
          {toss('firstServingSide')}
          {toss('firstLeftSide')}
        </Row>
      )}
    </Card>
  );
}
