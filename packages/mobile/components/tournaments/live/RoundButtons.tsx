import type { DrawRound } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../constants/tokens';
import { IconButton, Stack } from '../../ui';

export const ROUND_HEADER_HEIGHT = 56;

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, height: ROUND_HEADER_HEIGHT, justifyContent: 'center' },
  left: { left: 0, paddingLeft: space.lg },
  right: { right: 0, paddingRight: space.lg },
});

interface RoundButtonsProps {
  rounds: DrawRound[];
  value: DrawRound;
  onChange: (round: DrawRound | undefined) => void;
}

/** Fixed over both ends of the bracket's round headings, which scroll beneath them. */
export function RoundButtons({ rounds, value, onChange }: RoundButtonsProps): ReactElement {
  const { t } = useTranslation('tournaments');
  const index = rounds.indexOf(value);
  return (
    <>
      <Stack background="page" style={[styles.corner, styles.left]}>
        <IconButton
          icon="chevron-left"
          variant="tinted"
          label={t('live.previousRound')}
          disabled={index === 0}
          onPress={() => onChange(rounds[index - 1])}
        />
      </Stack>
      <Stack background="page" style={[styles.corner, styles.right]}>
        <IconButton
          icon="chevron-right"
          variant="tinted"
          label={t('live.nextRound')}
          disabled={index === rounds.length - 1}
          onPress={() => onChange(rounds[index + 1])}
        />
      </Stack>
    </>
  );
}
