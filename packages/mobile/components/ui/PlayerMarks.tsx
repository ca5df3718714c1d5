import type { Gender } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { fixedColors } from '../../constants/palettes';
import { useCommonTranslation } from '../../hooks/useCommonTranslation';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { getSquareStyle } from './tokenStyles';

const styles = StyleSheet.create({ numeral: { color: fixedColors.white } });

export function LevelBadge({ level, size = 22 }: { level: number; size?: number }): ReactElement {
  const t = useCommonTranslation();
  return (
    <Stack
      accessible
      role="img"
      aria-label={t('levelNumber', { level })}
      align="center"
      justify="center"
      rounded="tag"
      style={[getSquareStyle(size), { backgroundColor: fixedColors.levels[level - 1] }]}
    >
      <Text variant="numeral" size={Math.round(size * 0.6)} style={styles.numeral}>
        {level}
      </Text>
    </Stack>
  );
}

interface GenderMarkerProps {
  gender: Gender;
  size?: number;
}

export function GenderMarker({ gender, size = 17 }: GenderMarkerProps): ReactElement | null {
  const t = useCommonTranslation();
  if (gender === 'unspecified') return null;
  const tone = gender === 'm' ? 'male' : 'female';
  return <Icon name={`gender-${tone}`} tone={tone} size={size} label={t(`gender.${gender}`)} />;
}
