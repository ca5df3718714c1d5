import type { Gender } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fixedColors } from '../../constants/palettes';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

export function LevelBadge({ level, size = 22 }: { level: number; size?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack
      accessible
      role="img"
      aria-label={t('levelNumber', { level })}
      align="center"
      justify="center"
      rounded="tag"
      style={{ width: size, height: size, backgroundColor: fixedColors.levels[level - 1] }}
    >
      <Text variant="numeral" size={Math.round(size * 0.6)} style={{ color: fixedColors.white }}>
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
  const { t } = useTranslation();
  if (gender === 'unspecified') return null;
  const tone = gender === 'm' ? 'male' : 'female';
  return <Icon name={`gender-${tone}`} tone={tone} size={size} label={t(`gender.${gender}`)} />;
}
