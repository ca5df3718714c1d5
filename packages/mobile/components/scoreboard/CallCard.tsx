import { BREAK_WARNING_SECONDS, umpireCall, type MatchState } from '@hanekumi/shared';
import { notificationAsync } from 'expo-haptics';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';
import { typography } from '../../constants/tokens';
import { useBreakSecondsLeft } from '../../hooks/tools/useBreakSecondsLeft';
import { useFormat } from '../../hooks/useFormat';
import { useScoreboard } from '../../store/scoreboard';
import { Card, Row, Stack, Tag, Text } from '../ui';

const TABLET_SHORT_SIDE = 600;

/** Japanese wraps at any character, which would split a word that the umpire has to read aloud. */
const splitIntoWords = (call: string): string[] => call.match(/[^ 、。・]+[ 、。・]*/g) ?? [];

export function CallCard({ state }: { state: MatchState }): ReactElement {
  const { t } = useTranslation('scoreboard');
  const { language, clock } = useFormat();
  const { width, height } = useWindowDimensions();
  const { log, names, callLanguage } = useScoreboard();
  const secondsLeft = useBreakSecondsLeft(state);
  const call = umpireCall(log, {
    names,
    language: callLanguage ?? language,
    breakSecondsLeft: secondsLeft ?? 0,
  });
  const callVariant = Math.min(width, height) >= TABLET_SHORT_SIDE ? 'display' : 'subheading';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(call);
  }, [call]);
  useEffect(() => {
    if (secondsLeft === BREAK_WARNING_SECONDS || secondsLeft === 0) void notificationAsync();
  }, [secondsLeft]);

  // The minimum heights keep the score targets from resizing between rallies.
  return (
    <Card gap="none" padding="md" tone={secondsLeft === null ? undefined : 'caution'}>
      <Row style={{ minHeight: typography.numeral.lineHeight }}>
        <Stack grow align="flex-start">
          {state.changeEnds ? (
            <Tag solid tone="caution" icon="swap-horizontal" label={t('changeEnds')} />
          ) : (
            <Text variant="label" tone="secondary">
              {t('call')}
            </Text>
          )}
        </Stack>
        {secondsLeft !== null && (
          <Text role="timer" variant="numeral" tone="caution">
            {clock(secondsLeft)}
          </Text>
        )}
      </Row>
      <Row
        accessible
        testID="call"
        wrap
        gap="none"
        style={{ minHeight: 2 * typography[callVariant].lineHeight }}
      >
        {splitIntoWords(call).map((word, index) => (
          <Text key={index} variant={callVariant}>
            {word}
          </Text>
        ))}
      </Row>
    </Card>
  );
}
